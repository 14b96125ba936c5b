import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../theme/layout';
import { AppText } from './AppText';

/** The large title of a tab. `children` are its actions. */
export function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="screenTitle" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  title: { flex: 1 },
});
