import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  adjustWheel,
  advanceTime,
  pressControl,
  renderApp,
  resumeAppAt,
} from '../support/renderApp';
import { parseLocalTime } from '../support/time';

const REMINDERS = [{ kind: 'sameDay' }];

function renderSettings(config) {
  return renderApp({
    url: '/settings',
    events: [{ date: '2027-01-10', reminders: REMINDERS }],
    ...config,
  });
}

function getNotificationRow() {
  return screen.getByRole('button', { name: /^Notifications/ });
}

describe('appearance', () => {
  test('the option sheet marks the current value', async () => {
    await renderSettings({ settings: { theme: 'light' } });

    await pressControl('Theme, Light');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Light');
  });

  test('choosing an option closes the sheet', async () => {
    await renderSettings();
    await pressControl('Theme, System');

    await pressControl('Dark', 'radio');

    expect(screen.queryAllByRole('radio')).toHaveLength(0);
  });

  test('choosing Dark applies the dark theme', async () => {
    const { services } = await renderSettings();
    await pressControl('Theme, System');

    await pressControl('Dark', 'radio');

    expect(services.system.appearance).toEqual({ theme: 'dark', backgroundColor: '#121316' });
  });

  test('a failed save keeps the previous value and says so', async () => {
    const { services } = await renderSettings();
    await pressControl('Theme, System');
    services.storage.isFailing = true;

    await pressControl('Dark', 'radio');

    expect(screen.getByRole('button', { name: 'Theme, System' })).toBeOnTheScreen();
    expect(services.toast.messages).toEqual(['That didn’t work. Please try again.']);
  });

  test('English can be found by its own name in the Sorani interface', async () => {
    await renderSettings({ settings: { language: 'ckb' } });
    await pressControl(/^زمان,/);

    await pressControl(/^English,/, 'radio');

    expect(screen.getByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
  });
});

test('a new default reminder time moves the alert of an all-day event', async () => {
  const { services } = await renderSettings();
  await pressControl('Default reminder time, 09:00');

  adjustWheel('Hour', -1);
  await pressControl('Done');

  expect(services.notifier.scheduledItems).toMatchObject([
    { fireAt: parseLocalTime('2027-01-10 08:00') },
  ]);
});

describe('the notification row', () => {
  test.each([
    ['granted', 'Notifications, On, Next: Tomorrow, 09:00'],
    ['denied', 'Notifications, Off, Open Settings to turn them on'],
    ['undetermined', 'Notifications, Not set up, Tap to allow reminders'],
  ])('describes the permission %s', async (notifications, expectedName) => {
    await renderSettings({ permissions: { notifications } });

    expect(getNotificationRow()).toHaveAccessibleName(expectedName);
  });

  test('says that no alert is planned', async () => {
    await renderSettings({ events: [] });

    expect(screen.getByText('No reminders coming up')).toBeOnTheScreen();
  });

  test('skips an alert that fires while it is shown', async () => {
    await renderSettings({
      events: ['10:01', '12:00'].map((time) => ({
        date: '2027-01-09',
        time,
        reminders: REMINDERS,
      })),
    });

    await advanceTime(60_000);

    expect(screen.getByText('Next: Today, 12:00')).toBeOnTheScreen();
  });

  test.each(['granted', 'denied'])('opens the system settings when %s', async (notifications) => {
    const { services } = await renderSettings({ permissions: { notifications } });

    await pressControl(/^Notifications/);

    expect(services.system.openSettingsCount).toBe(1);
  });

  test('turns alerts on through the system prompt when undetermined', async () => {
    await renderSettings({ permissions: { notifications: 'undetermined' } });

    await pressControl(/^Notifications/);

    expect(getNotificationRow()).toHaveAccessibleName(/^Notifications, On/);
  });

  test('follows a permission that was revoked in the system settings', async () => {
    const { services } = await renderSettings();
    services.notifier.permission = 'denied';

    await resumeAppAt(services, Date.now());

    expect(getNotificationRow()).toHaveAccessibleName(/^Notifications, Off/);
  });

  test('retries after a scheduling failure', async () => {
    const { services } = await renderSettings();
    jest.spyOn(services.notifier, 'scheduleNotifications').mockRejectedValueOnce(new Error());
    await resumeAppAt(services, Date.now());

    await pressControl(/^Notifications, Problem/);

    expect(getNotificationRow()).toHaveAccessibleName(/^Notifications, On/);
  });
});

test.each([
  ['Import birthdays', '/import/contacts'],
  ['Import from a file', '/import/file'],
  ['Back up or restore', '/settings/backup'],
  ['About and privacy', '/settings/about'],
])('"%s" opens %s', async (label, expectedPathname) => {
  await renderSettings();

  await pressControl(label);

  expect(screen).toHavePathname(expectedPathname);
});

describe('the About page', () => {
  test.each([
    ['the version', /^Version \d+\.\d+\.\d+$/],
    ['that no data is collected', /The developer collects no data/],
    ['who wrote the translations', /Arabic and Sorani texts were written by an AI model/],
  ])('states %s', async (_, expectedText) => {
    await renderApp({ url: '/settings/about' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says whether the backup of this platform includes the dates', async () => {
    await renderApp({ url: '/settings/about' });

    const expectedText = Platform.select({
      ios: /includes your dates/,
      android: /leaves your dates out/,
    });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
