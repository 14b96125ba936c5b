import { SYNC_STATE_KEY } from '../../../src/store/storageKeys';
import { createFakeICloudAccount } from '../../fakes/iCloudAccount';
import { flushTasks, startRuntime } from '../../support/startRuntime';
import {
  addEvent,
  editRow,
  getSyncStatus,
  interceptRequest,
  isSyncEnabled,
  listRemoteTitles,
  listTitles,
  restartDevice,
  SAM,
  setICloudState,
  setSyncEnabled,
  startDevice,
  startSyncedDevices,
  syncDevices,
} from '../../support/syncDevices';

async function createOtherAccount() {
  const { account } = await startSyncedDevices([{ title: 'Other' }]);
  return account;
}

function expectDisconnected(device) {
  expect(isSyncEnabled(device)).toBe(false);
  expect(getSyncStatus(device)).toBe('disconnected');
  expect(listTitles(device)).toEqual(['Sam']);
}

test('no request is made while sync is off', async () => {
  const phone = await startRuntime();

  await addEvent(phone, 'Lana');

  expect(phone.services.syncStore.requestCount).toBe(0);
});

test('without an iCloud account, sync stays off', async () => {
  const phone = await startRuntime({ iCloud: 'unavailable' });

  await phone.sync.enableSync();

  expect(isSyncEnabled(phone)).toBe(false);
  expect(getSyncStatus(phone)).toBe('unavailable');
});

test('signing out turns sync off and keeps the local data', async () => {
  const { phone } = await startSyncedDevices();

  await setICloudState(phone, 'unavailable');

  expect(isSyncEnabled(phone)).toBe(false);
  expect(getSyncStatus(phone)).toBe('unavailable');
  expect(listTitles(phone)).toEqual(['Sam']);
});

test.each([
  ['an empty account', createFakeICloudAccount, []],
  ['an account with other data', createOtherAccount, ['Other']],
])('a change to %s turns sync off and uploads nothing', async (_, createAccount, titles) => {
  const { phone } = await startSyncedDevices();
  const otherAccount = await createAccount();

  phone.services.syncStore.switchAccount(otherAccount);
  await editRow(phone, 'sam', { note: 'Private' });

  expectDisconnected(phone);
  expect(listRemoteTitles(otherAccount)).toEqual(titles);
});

test.each(['pullChanges', 'pushChanges'])(
  'a change of account just before %s mixes no data',
  async (requestName) => {
    const { phone } = await startSyncedDevices();
    const otherAccount = await createOtherAccount();
    interceptRequest(phone, requestName, (applyRequest) => {
      phone.services.syncStore.switchAccount(otherAccount);
      return applyRequest();
    });

    await editRow(phone, 'book', { bought: true });

    expectDisconnected(phone);
    expect(listRemoteTitles(otherAccount)).toEqual(['Other']);
  },
);

test('a device backup restored under another account uploads nothing', async () => {
  const { phone } = await startSyncedDevices();
  const otherAccount = createFakeICloudAccount();

  const newPhone = await restartDevice(phone, { iCloudAccount: otherAccount });

  expectDisconnected(newPhone);
  expect(otherAccount.getManifest()).toBeNull();
});

test('an unreadable sync state turns sync off', async () => {
  const { phone } = await startSyncedDevices();
  phone.services.storage.items.set(SYNC_STATE_KEY, 'corrupt');

  expectDisconnected(await restartDevice(phone));
});

describe('after the iCloud data is deleted', () => {
  test('sync turns off and uploads nothing', async () => {
    const { account, phone } = await startSyncedDevices();
    account.deleteZone();

    await syncDevices(phone);

    expectDisconnected(phone);
    expect(account.getManifest()).toBeNull();
  });

  test('turning sync on again uploads everything', async () => {
    const { account, phone } = await startSyncedDevices();
    account.deleteZone();
    await syncDevices(phone);

    await setSyncEnabled(phone, true);

    expect(listRemoteTitles(account)).toEqual(['Sam']);
  });

  test('sync turns off even if another device has created a new zone', async () => {
    const { account, phone } = await startSyncedDevices();
    account.deleteZone();
    await startDevice({ iCloudAccount: account });

    await syncDevices(phone);

    expectDisconnected(phone);
  });
});

test('turning sync off during a slow run takes effect at once and ends the run', async () => {
  const { account, phone } = await startSyncedDevices();
  await setICloudState(phone, 'slow');
  await addEvent(phone, 'Lana');

  await phone.sync.disableSync();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getSyncStatus(phone)).toBe('off');
  expect(listRemoteTitles(account)).toEqual(['Sam']);
});

test('two devices that create the zone at the same time end with the same events', async () => {
  const iCloudAccount = createFakeICloudAccount();
  const phone = await startRuntime({ iCloudAccount, events: [SAM] });
  const tablet = await startRuntime({ iCloudAccount, events: [{ title: 'Lana' }] });

  await Promise.all([phone.sync.enableSync(), tablet.sync.enableSync()]);
  await flushTasks();
  await syncDevices(tablet, phone);

  expect(listTitles(phone)).toEqual(['Lana', 'Sam']);
  expect(listTitles(tablet)).toEqual(['Lana', 'Sam']);
});
