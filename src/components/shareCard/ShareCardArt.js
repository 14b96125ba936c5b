import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';
import { Gradient } from '../common/Gradient';
import { IconCircle } from '../common/IconCircle';
import { Confetti } from '../events/Confetti';
import { CARD_HEIGHT, CARD_WIDTH } from './cardLayout';

const RING_RADII = [78, 132, 186, 240];
const ICON_SIZE = 66;
const ICON_INSET = 30;
const ICON_CENTER_INSET = ICON_INSET + ICON_SIZE / 2;

/** The hero's gradient, rings and icon, at the scale of `unit`. */
export function ShareCardArt({ category, hasConfetti, unit }) {
  const { categories, colors, isRightToLeft } = useAppTheme();
  const { dark, heroEnd, icon } = categories[category];

  return (
    <Gradient
      isDiagonal
      colors={[colors.heroStart, dark, heroEnd]}
      locations={[0, 0.7, 1]}
      style={StyleSheet.absoluteFill}
    >
      <Svg
        width={CARD_WIDTH * unit}
        height={CARD_HEIGHT * unit}
        viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}
      >
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={isRightToLeft ? ICON_CENTER_INSET : CARD_WIDTH - ICON_CENTER_INSET}
            cy={ICON_CENTER_INSET}
            r={radius}
            stroke={colors.heroControl}
            fill="none"
          />
        ))}
      </Svg>
      <View style={[styles.icon, { top: ICON_INSET * unit, end: ICON_INSET * unit }]}>
        {hasConfetti && (
          <View
            style={[StyleSheet.absoluteFill, styles.confetti, { transform: [{ scale: unit }] }]}
          >
            <Confetti />
          </View>
        )}
        <IconCircle icon={`${icon}-outline`} size={ICON_SIZE * unit} tone="hero" />
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute' },
  confetti: { alignItems: 'center', justifyContent: 'center' },
});
