import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { RADII, SIZES } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `role` is `radio` for a single choice, `checkbox` for several, or `button` for an action. */
export function Chip({ label, icon, iconColor, isSelected, role = 'radio', ...props }) {
  const { colors } = useAppTheme();
  const color = isSelected ? colors.onPrimary : colors.text;
  const backgroundColor = isSelected ? colors.primary : colors.surface;
  const borderColor = isSelected ? colors.primary : colors.border;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, { backgroundColor, borderColor }]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.hero,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
