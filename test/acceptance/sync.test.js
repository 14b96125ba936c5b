import { act, fireEvent, screen } from '@testing-library/react-native';

import { createEventInput } from '../../src/domain/events/records';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/hooks/useEraseDialog';
import { createFakeICloudAccount } from '../fakes/iCloudAccount';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { listRemoteTitles, listTitles, SAM, startDevice } from '../support/syncDevices';

const SYNC_ON = { settings: { syncEnabled: true } };

function renderSettings(config) {
  return renderApp({ url: '/settings', events: [SAM], ...config });
}

function getSyncSwitch() {
  return screen.getByRole('switch', { name: /^iCloud Sync/ });
}

async function turnSyncOn() {
  fireEvent.press(getSyncSwitch());
  await advanceTime();
}

test('check 12: an event from one device appears on the other once it comes online', async () => {
  const iCloudAccount = createFakeICloudAccount();
  const phone = await startDevice({ iCloudAccount });
  const tablet = await renderApp({ ...SYNC_ON, iCloudAccount, iCloud: 'offline' });
  const input = createEventInput({ title: 'Sam’s birthday', date: '2027-01-10' });
  await phone.stores.events.getState().addEvents([input]);
  await advanceTime();
  expect(screen.getByText('No dates yet')).toBeOnTheScreen();

  act(() => tablet.services.syncStore.setState('available'));
  await advanceTime();

  expect(screen.getByText('Sam’s birthday')).toBeOnTheScreen();
});

describe('the iCloud Sync row', () => {
  test('goes from Off through Syncing to Up to date', async () => {
    await renderSettings({ iCloud: 'slow' });
    expect(screen.getByText('Off')).toBeOnTheScreen();

    await turnSyncOn();
    expect(screen.getByText('Syncing')).toBeOnTheScreen();

    await advanceTime(40_000);
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(getSyncSwitch()).toBeChecked();
  });

  test('stays off when iCloud is unavailable', async () => {
    await renderSettings({ iCloud: 'unavailable' });

    await turnSyncOn();

    expect(screen.getByText('iCloud unavailable')).toBeOnTheScreen();
    expect(getSyncSwitch()).not.toBeChecked();
  });

  test('says when iCloud storage is full', async () => {
    await renderSettings({ ...SYNC_ON, iCloud: 'full' });

    expect(screen.getByText('iCloud storage is full')).toBeOnTheScreen();
  });

  test('stays off and says so when the setting cannot be stored', async () => {
    const { services } = await renderSettings();
    services.storage.isFailing = true;

    await turnSyncOn();

    expect(getSyncSwitch()).not.toBeChecked();
    expect(services.toast.messages).toEqual(['That didn’t work. Please try again.']);
  });
});

describe('Erase all data', () => {
  async function confirmFirstStep() {
    await pressControl('Continue');
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  }

  async function confirmBothSteps() {
    await confirmFirstStep();
    await pressControl('Erase');
  }

  test('erases after two confirmations', async () => {
    const { services } = await renderSettings();
    await pressControl('Erase all data');

    await confirmBothSteps();

    expect(services.storage.items.size).toBe(0);
    expect(services.toast.messages).toEqual(['All data erased']);
    expect(screen.queryByText('Erase permanently?')).toBeNull();
  });

  test('erases nothing and starts over after Cancel in the second step', async () => {
    const runtime = await renderSettings();
    await pressControl('Erase all data');
    await confirmFirstStep();

    await pressControl('Cancel');
    await pressControl('Erase all data');

    expect(listTitles(runtime)).toEqual(['Sam']);
    expect(screen.getByText('Erase all data?')).toBeOnTheScreen();
  });

  test('counts a double tap as one confirmation', async () => {
    const runtime = await renderSettings();
    await pressControl('Erase all data');

    await pressControl('Continue');
    await pressControl('Erase');

    expect(listTitles(runtime)).toEqual(['Sam']);
  });

  test('offers no choice while sync is off', async () => {
    await renderSettings();

    await pressControl('Erase all data');

    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('leaves iCloud as it is by default', async () => {
    const runtime = await renderSettings(SYNC_ON);
    await pressControl('Erase all data');

    await confirmBothSteps();

    expect(listTitles(runtime)).toEqual([]);
    expect(listRemoteTitles(runtime.services.syncStore.account)).toEqual(['Sam']);
    expect(getSyncSwitch()).not.toBeChecked();
  });

  test('erases iCloud too if that is chosen', async () => {
    const { services } = await renderSettings(SYNC_ON);
    await pressControl('Erase all data');
    await pressControl(/This device and iCloud/, 'radio');

    await confirmBothSteps();

    expect(services.syncStore.account.getManifest()).toBeNull();
  });

  test('keeps the data and says why when iCloud cannot be reached', async () => {
    const runtime = await renderSettings({ ...SYNC_ON, iCloud: 'offline' });
    await pressControl('Erase all data');
    await pressControl(/This device and iCloud/, 'radio');

    await confirmBothSteps();

    expect(screen.getByText(/Couldn’t reach iCloud/)).toBeOnTheScreen();
    expect(listTitles(runtime)).toEqual(['Sam']);
  });
});
