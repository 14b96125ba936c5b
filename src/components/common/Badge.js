import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, icon, color, backgroundColor, isLarge = false }) {
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant={isLarge ? 'captionStrong' : 'badge'} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.card,
  },
  large: { paddingHorizontal: 12, paddingVertical: 5 },
  label: { flexShrink: 1 },
});
