import { reloadAppAsync } from 'expo';
import * as Linking from 'expo-linking';
import * as Updates from 'expo-updates';
import { Appearance, AppState } from 'react-native';

import { system } from '../../src/adapters/system';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-updates', () => ({ reloadAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['debug', true, reloadAppAsync],
  ['release', false, Updates.reloadAsync],
])(
  'a %s build reloads with the function that it supports',
  async (_, isDebug, expectedFunction) => {
    const replacedFlag = jest.replaceProperty(global, '__DEV__', isDebug);

    await system.reloadApp();
    replacedFlag.restore();

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  },
);

test('a reload clears the link that last opened the app', async () => {
  const clearInitialURL = jest.spyOn(Linking, 'clearInitialURL');

  await system.reloadApp();

  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});

test('only the active state counts as the foreground', () => {
  const listener = jest.fn();
  system.addForegroundListener(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('theme %s sets the native colour scheme to %s', async (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await system.applyAppearance(theme, '#121316');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
