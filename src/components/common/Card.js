import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { GUTTER, RADII } from '../../theme/layout';

export function Card({ style, ...props }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...props}
    />
  );
}

/** A card of rows with a separator between each two. */
export function RowGroup({ children }) {
  const { colors } = useAppTheme();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.separator, { borderColor: colors.border }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  group: { paddingVertical: 0 },
  separator: { borderTopWidth: 1 },
});
