import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';
import { TRANSITION_MS } from '../../theme/layout';

const SIZE = 128;
const PIECE_COUNT = 22;
const MIN_DISTANCE = 37;
const GOLDEN_ANGLE_DEGREES = 137.5;

/** A burst around the hero's icon. Reanimated skips the entrance under Reduce Motion. */
export function Confetti() {
  const { categories, colors } = useAppTheme();
  const palette = [
    colors.milestone,
    colors.onHero,
    categories.holiday.light,
    categories.work.light,
    colors.heroDot,
  ];

  return (
    <Animated.View
      testID="confetti"
      entering={ZoomIn.duration(TRANSITION_MS)}
      style={styles.confetti}
    >
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {Array.from({ length: PIECE_COUNT }, (_, index) => (
          <Rect
            key={index}
            width={index % 3 === 0 ? 4 : 8}
            height={4}
            rx={2}
            fill={palette[index % palette.length]}
            transform={`rotate(${index * GOLDEN_ANGLE_DEGREES}) translate(${MIN_DISTANCE + ((index * 7) % 16)} 0) rotate(${(index * 40) % 90})`}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  confetti: { position: 'absolute' },
});
