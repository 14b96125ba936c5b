import { StyleSheet } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { RADII, SIZES } from '../../theme/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  variant = 'surface',
  size = SIZES.touchTarget,
  style,
  ...props
}) {
  const { colors } = useAppTheme();
  const { color, ...variantStyle } = {
    surface: {
      color: colors.text,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
    },
    primary: { color: colors.onPrimary, backgroundColor: colors.primary },
    hero: { color: colors.onHero, backgroundColor: colors.heroControl },
    danger: { color: colors.danger, borderColor: colors.danger, borderWidth: 2 },
    plain: { color: colors.secondaryText },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { width: size, height: size }, variantStyle, style]}
      {...props}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
