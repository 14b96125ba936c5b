import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { RADII, SIZES } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function Button({ label, icon, variant = 'primary', isCompact, isBusy, style, ...props }) {
  const { colors, isLargeText } = useAppTheme();
  const {
    color,
    backgroundColor,
    borderColor = backgroundColor,
  } = {
    primary: { color: colors.onPrimary, backgroundColor: colors.primary },
    secondary: {
      color: colors.text,
      backgroundColor: colors.surface,
      borderColor: isCompact ? colors.border : colors.outline,
    },
    danger: { color: colors.onPrimary, backgroundColor: colors.danger },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor, borderColor }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && !isLargeText && icon && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <AppText
        variant={isCompact ? 'captionStrong' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.hero,
    borderWidth: 1,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
