import { eraseAllData } from '../../src/services/eraseData';
import { flushTasks, startRuntime } from '../support/startRuntime';
import {
  addEvent,
  interceptRequest,
  isSyncEnabled,
  listRemoteTitles,
  listTitles,
  SAM,
  setICloudState,
  setSyncEnabled,
  startDevice,
  startSyncedDevices,
  syncDevices,
} from '../support/syncDevices';

const DEVICE_ONLY = { includesICloud: false };
const WITH_ICLOUD = { includesICloud: true };

function listStorageKeys({ services }) {
  return [...services.storage.items.keys()];
}

test('erasing leaves nothing in storage, not even unreadable or unknown values', async () => {
  const phone = await startDevice({
    events: [SAM, { deleted: true, updatedAt: Date.now() }],
    storageEntries: [
      ['event/corrupt', '{'],
      ['setting/unknown', '1'],
    ],
  });

  await eraseAllData(phone, DEVICE_ONLY);
  await flushTasks();

  expect(listStorageKeys(phone)).toEqual([]);
  expect(listTitles(phone)).toEqual([]);
});

test('erasing has cancelled every alert by the time it resolves', async () => {
  const phone = await startRuntime();
  await addEvent(phone, 'Lana');
  expect(phone.services.notifier.scheduledItems).toHaveLength(1);

  await eraseAllData(phone, DEVICE_ONLY);

  expect(phone.services.notifier.scheduledItems).toEqual([]);
});

test('erasing dismisses the notifications that were already delivered', async () => {
  const phone = await startRuntime();

  await eraseAllData(phone, DEVICE_ONLY);

  expect(phone.services.notifier.dismissCount).toBe(1);
});

test('erasing deletes the cached copy of an exported backup', async () => {
  const phone = await startRuntime();
  await phone.services.files.shareTextFile({ name: 'backup.json', text: 'Sam' });

  await eraseAllData(phone, DEVICE_ONLY);

  expect(phone.services.files.sharedFile).toBeNull();
});

test.each([DEVICE_ONLY, WITH_ICLOUD])('erasing with %j turns sync off', async (options) => {
  const { phone } = await startSyncedDevices();

  await eraseAllData(phone, options);

  expect(isSyncEnabled(phone)).toBe(false);
});

test.each([DEVICE_ONLY, WITH_ICLOUD])(
  'erasing with %j empties no other device',
  async (options) => {
    const { phone, tablet } = await startSyncedDevices();

    await eraseAllData(phone, options);
    await syncDevices(phone, tablet);

    expect([phone, tablet].map(listTitles)).toEqual([[], ['Sam']]);
  },
);

test.each([
  [DEVICE_ONLY, true],
  [WITH_ICLOUD, false],
])('after erasing with %j, syncEnabled on another device is %s', async (options, expected) => {
  const { phone, tablet } = await startSyncedDevices();

  await eraseAllData(phone, options);
  await syncDevices(tablet);

  expect(isSyncEnabled(tablet)).toBe(expected);
});

test('after erasing this device only, turning sync on brings the data back', async () => {
  const { phone } = await startSyncedDevices();
  await eraseAllData(phone, DEVICE_ONLY);

  await setSyncEnabled(phone, true);

  expect(listTitles(phone)).toEqual(['Sam']);
});

test('erasing iCloud deletes the zone', async () => {
  const { account, phone, tablet } = await startSyncedDevices();

  await eraseAllData(phone, WITH_ICLOUD);
  await syncDevices(phone, tablet);

  expect(account.getManifest()).toBeNull();
});

test('erasing iCloud while offline fails and changes nothing', async () => {
  const { phone } = await startSyncedDevices();
  await setICloudState(phone, 'offline');

  await expect(eraseAllData(phone, WITH_ICLOUD)).rejects.toMatchObject({ code: 'offline' });

  expect(listTitles(phone)).toEqual(['Sam']);
  expect(isSyncEnabled(phone)).toBe(true);
});

test('erasing iCloud never deletes the data of another account', async () => {
  const { phone } = await startSyncedDevices();
  const { account: otherAccount } = await startSyncedDevices([{ title: 'Other' }]);
  phone.services.syncStore.account = otherAccount;

  await expect(eraseAllData(phone, WITH_ICLOUD)).rejects.toThrow('is not linked');

  expect(listRemoteTitles(otherAccount)).toEqual(['Other']);
});

test('a pull that is in flight during the erase stores nothing', async () => {
  const { phone, tablet } = await startSyncedDevices();
  await addEvent(tablet, 'Lana');
  interceptRequest(phone, 'pullChanges', async (applyRequest) => {
    await eraseAllData(phone, DEVICE_ONLY);
    return applyRequest();
  });

  await syncDevices(phone);

  expect(listStorageKeys(phone)).toEqual([]);
});

test('a push that is in flight during the erase leaves nothing in iCloud', async () => {
  const { account, phone } = await startSyncedDevices();
  interceptRequest(phone, 'pushChanges', async (applyRequest) => {
    await eraseAllData(phone, WITH_ICLOUD);
    return applyRequest();
  });

  await addEvent(phone, 'Lana');

  expect(account.getManifest()).toBeNull();
  expect(listStorageKeys(phone)).toEqual([]);
});
