import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAppTheme } from './useAppTheme';

const TOUCH_SLOP_RANGE = [-12, 12];
const MOMENTUM_SECONDS = 0.1;

/**
 * A horizontal drag that fails on vertical movement. The shared value `offset` grows towards
 * the start edge, so callers need no right-to-left case, and `translationStyle` applies it.
 *
 * `onRelease({ distance, projectedDistance })` receives the final offset, without and with the
 * finger's momentum. Both are 0 if the system cancelled the gesture.
 */
export function useSwipe({ testId, minOffset = -Infinity, onRelease }) {
  const directionSign = useAppTheme().isRightToLeft ? 1 : -1;
  const offset = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId(testId)
    .activeOffsetX(TOUCH_SLOP_RANGE)
    .failOffsetY(TOUCH_SLOP_RANGE)
    .onChange(({ changeX }) => {
      offset.set(Math.max(minOffset, offset.get() + changeX * directionSign));
    })
    .onEnd(({ velocityX }, isCompleted) => {
      const distance = isCompleted ? offset.get() : 0;
      const momentum = isCompleted ? velocityX * directionSign * MOMENTUM_SECONDS : 0;
      scheduleOnRN(onRelease, { distance, projectedDistance: distance + momentum });
    });

  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() * directionSign }],
  }));

  return { gesture, offset, translationStyle };
}
