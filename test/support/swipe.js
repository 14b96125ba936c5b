import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TRANSITION_MS } from '../../src/theme/layout';
import { advanceTime } from './renderApp';

export function finishTransition() {
  return advanceTime(TRANSITION_MS + 50);
}

/** Drags the pan gesture with `testId` by `translationX`, and releases or cancels it. */
export async function fireSwipe(testId, { translationX, velocityX = 0, isCancelled = false }) {
  fireGestureHandler(getByGestureTestId(testId), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: isCancelled ? State.CANCELLED : State.END, translationX, velocityX },
  ]);
  await finishTransition();
}
