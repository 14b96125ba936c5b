import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { RuntimeContext } from '../../src/hooks/useRuntime';
import { createRuntime } from '../../src/services/runtime';
import { createFakeServices } from '../fakes/services';

export const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });

/** Advances the fake clock, and renders what follows from it. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app at `url` on `createFakeServices(config)`, and returns its runtime. */
export async function renderApp({ url = '/', ...config } = {}) {
  const runtime = createRuntime(createFakeServices(config));
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  // The first pass loads the data; the second runs the services that then start.
  await advanceTime();
  await advanceTime();
  return runtime;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function toggleSwitch(label) {
  return pressControl(new RegExp(`^${label}`), 'switch');
}

/** Moves a wheel by `stepCount` options, backwards if it is negative. */
export function adjustWheel(name, stepCount) {
  const nativeEvent = { actionName: stepCount > 0 ? 'increment' : 'decrement' };
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent });
  }
}

/** Sets the clock to `timestamp`, as if the app had been in the background until then. */
export async function resumeAppAt(services, timestamp) {
  jest.setSystemTime(timestamp);
  act(() => services.system.emitForeground());
  await advanceTime();
}
