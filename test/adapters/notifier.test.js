import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifier } from '../../src/adapters/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  IosAuthorizationStatus: { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const RESPONSE = { notification: { request: { content: { data: { eventId: 'sam' } } } } };

const PERMISSION_CASES = {
  ios: [
    ['before the prompt', { status: 'undetermined', ios: { status: 0 } }, null, 'undetermined'],
    ['after a refusal', { status: 'denied', ios: { status: 1 } }, null, 'denied'],
    ['when authorized', { status: 'granted', ios: { status: 2 } }, null, 'granted'],
    ['when provisional', { status: 'undetermined', ios: { status: 3 } }, null, 'granted'],
  ],
  android: [
    [
      'before the prompt',
      { status: 'denied', granted: false, canAskAgain: true },
      null,
      'undetermined',
    ],
    [
      'after a final refusal',
      { status: 'denied', granted: false, canAskAgain: false },
      null,
      'denied',
    ],
    [
      'when granted but disabled',
      { status: 'denied', granted: true, canAskAgain: true },
      null,
      'denied',
    ],
    ['when granted', { status: 'granted', granted: true }, { importance: 6 }, 'granted'],
    ['with a blocked channel', { status: 'granted', granted: true }, { importance: 2 }, 'denied'],
  ],
};

beforeEach(() => {
  jest.resetAllMocks();
});

test.each(PERMISSION_CASES[Platform.OS])(
  'reads the permission %s',
  async (_, reply, channel, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(reply);
    Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

    expect(await notifier.getPermission()).toBe(expected);
  },
);

test('creates a high-importance channel on Android only', async () => {
  await notifier.configureChannel('Reminders');

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['reminders', { name: 'Reminders', importance: 6 }]] }),
  );
});

test('shows an alert while the app is in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test('reports the event of a tapped notification', () => {
  const listener = jest.fn();
  notifier.addResponseListener(listener);
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;

  emitResponse(RESPONSE);

  expect(listener.mock.calls).toEqual([['sam']]);
});

test('reports the notification that launched the app once', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );

  notifier.addResponseListener(listener);
  notifier.addResponseListener(listener);

  expect(listener.mock.calls).toEqual([['sam']]);
});
