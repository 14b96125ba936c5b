import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../hooks/useAppTheme';
import { GUTTER } from '../../theme/layout';

const VERTICAL_PADDING = 12;

/** The action bar at the bottom of a pushed screen, above the home indicator. */
export function Footer({ style, ...props }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom + VERTICAL_PADDING,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingHorizontal: GUTTER, paddingTop: VERTICAL_PADDING, borderTopWidth: 1 },
});
