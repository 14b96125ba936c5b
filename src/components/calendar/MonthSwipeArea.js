import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, withSequence, withTiming } from 'react-native-reanimated';

import { useSwipe } from '../../hooks/useSwipe';
import { TRANSITION_MS } from '../../theme/layout';

const MIN_SWIPE_DISTANCE = 60;
const ENTRY_DISTANCE = 120;
const ANIMATION_CONFIG = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };

/** `children` follow the finger, and slide in from the matching edge when `monthStart` changes. */
export function MonthSwipeArea({ monthStart, onShiftMonth, children }) {
  const { gesture, offset, translationStyle } = useSwipe({
    testId: 'month-grid',
    onRelease: handleRelease,
  });
  const previousMonthStartRef = useRef(monthStart);

  useLayoutEffect(() => {
    const previousMonthStart = previousMonthStartRef.current;
    if (monthStart === previousMonthStart) return;
    previousMonthStartRef.current = monthStart;

    const entryOffset = monthStart > previousMonthStart ? -ENTRY_DISTANCE : ENTRY_DISTANCE;
    offset.set(
      withSequence(withTiming(entryOffset, { duration: 0 }), withTiming(0, ANIMATION_CONFIG)),
    );
  }, [monthStart, offset]);

  function handleRelease({ projectedDistance }) {
    offset.set(withTiming(0, ANIMATION_CONFIG));
    if (Math.abs(projectedDistance) >= MIN_SWIPE_DISTANCE) {
      onShiftMonth(Math.sign(projectedDistance));
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View>
        <Animated.View style={translationStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
