import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { RADII } from '../../theme/layout';
import { Icon } from './Icon';

export function IconCircle({ icon, size = 36, tone = 'neutral' }) {
  const { colors } = useAppTheme();
  const { color, backgroundColor } = {
    neutral: { color: colors.text, backgroundColor: colors.background },
    accent: { color: colors.accent, backgroundColor: colors.accentTint },
    danger: { color: colors.danger, backgroundColor: colors.dangerTint },
    hero: { color: colors.onHero, backgroundColor: colors.heroControl },
  }[tone];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
