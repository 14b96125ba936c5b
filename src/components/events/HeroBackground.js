import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { Gradient } from '../common/Gradient';
import { IconCircle } from '../common/IconCircle';
import { Rings } from '../common/Rings';
import { Confetti } from './Confetti';

const RING_RADII = [62, 96, 130];
const ICON_SIZE = 64;
const ICON_CENTER_FROM_END = 56;

/** The width at the end edge that text beside the icon must leave free. */
export const HERO_ICON_CLEARANCE = 76;

/** Fills its parent with the category's gradient, rings and icon. `style` sets the corner radii. */
export function HeroBackground({ category, hasConfetti, iconCenterY = 56, style }) {
  const { categories, colors } = useAppTheme();
  const { dark, heroEnd, icon } = categories[category];
  const outerRadius = Math.max(...RING_RADII);

  return (
    <View style={[StyleSheet.absoluteFill, styles.background, style]}>
      <Gradient
        isDiagonal
        colors={[colors.heroStart, dark, heroEnd]}
        locations={[0, 0.62, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Rings
        radii={RING_RADII}
        color={colors.heroControl}
        style={[
          styles.rings,
          { top: iconCenterY - outerRadius, end: ICON_CENTER_FROM_END - outerRadius },
        ]}
      >
        {hasConfetti && <Confetti />}
        <IconCircle icon={`${icon}-outline`} size={ICON_SIZE} tone="hero" />
      </Rings>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden', pointerEvents: 'none' },
  rings: { position: 'absolute' },
});
