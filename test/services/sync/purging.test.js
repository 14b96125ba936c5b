import { restoreBackup } from '../../../src/services/backup';
import { captureBackup } from '../../support/backups';
import { startRuntime } from '../../support/startRuntime';
import {
  addEvent,
  advanceDays,
  deleteRow,
  editRow,
  getRecord,
  interceptRequest,
  listRemoteRecords,
  listRemoteTitles,
  listTitles,
  SAM,
  setICloudState,
  setSyncEnabled,
  startSyncedDevices,
  storeRowChanges,
  syncDevices,
} from '../../support/syncDevices';

async function deleteAndPurgeRow(device, rowId) {
  await deleteRow(device, rowId);
  advanceDays(31);
  await syncDevices(device);
}

describe('with sync on', () => {
  test.each([
    [29, 1],
    [31, 0],
  ])('after %i days, the device and iCloud each hold %i tombstones', async (dayCount, count) => {
    const { account, phone } = await startSyncedDevices();
    await deleteRow(phone, 'sam');
    advanceDays(dayCount);

    await syncDevices(phone);

    expect(phone.stores.events.getState().records.size).toBe(count);
    expect(account.listRecords()).toHaveLength(count);
  });

  test('a deleted gift idea is purged from iCloud and from each device', async () => {
    const { account, phone, tablet } = await startSyncedDevices();

    await deleteAndPurgeRow(phone, 'book');
    await syncDevices(tablet);

    expect(listRemoteRecords(account)[0].giftIdeas).toEqual([]);
    expect(getRecord(phone, 'sam').giftIdeas).toEqual([]);
    expect(getRecord(tablet, 'sam').giftIdeas).toEqual([]);
  });

  test('an unsent tombstone is not purged', async () => {
    const { phone } = await startSyncedDevices();
    await setICloudState(phone, 'full');
    await deleteRow(phone, 'sam');
    advanceDays(31);

    await syncDevices(phone);

    expect(getRecord(phone, 'sam')).toMatchObject({ event: { deleted: true }, unsentIds: ['sam'] });
  });

  test.each([
    ['a valid token', () => {}],
    ['an expired token', (account) => account.expireTokens()],
  ])('a device back after the purge with %s drops the event', async (_, prepareAccount) => {
    const { account, phone, tablet } = await startSyncedDevices();
    await setICloudState(tablet, 'offline');
    await addEvent(tablet, 'Lana');
    await editRow(tablet, 'book', { bought: true });
    await deleteAndPurgeRow(phone, 'sam');
    prepareAccount(account);

    await setICloudState(tablet, 'available');

    expect(listTitles(tablet)).toEqual(['Lana']);
    expect(listRemoteTitles(account)).toEqual(['Lana']);
  });

  test('an edit that reaches iCloud just before the purge survives it', async () => {
    const { account, phone, tablet } = await startSyncedDevices();
    await deleteRow(phone, 'sam');
    advanceDays(31);
    interceptRequest(phone, 'pushChanges', async (applyRequest) => {
      await storeRowChanges(tablet, 'sam', { title: 'Samir' });
      await tablet.sync.syncNow();
      return applyRequest();
    });

    await syncDevices(phone, phone);

    expect(listRemoteTitles(account)).toEqual(['Samir']);
    expect(listTitles(phone)).toEqual(['Samir']);
  });

  test('an edit that reaches iCloud after the purge restores the whole event', async () => {
    const { phone, tablet } = await startSyncedDevices();
    await deleteAndPurgeRow(phone, 'sam');

    await editRow(tablet, 'sam', { title: 'Samir' });
    await syncDevices(phone);

    expect(getRecord(phone, 'sam')).toMatchObject({
      event: { title: 'Samir', deleted: false },
      giftIdeas: [{ text: 'Book' }],
    });
  });

  test('an event restored while its purge is in flight survives it', async () => {
    const { account, phone } = await startSyncedDevices();
    await deleteRow(phone, 'sam');
    advanceDays(31);
    interceptRequest(phone, 'pushChanges', async (applyRequest) => {
      await phone.stores.events.getState().restoreEvent('sam');
      return applyRequest();
    });

    await syncDevices(phone);

    expect(listTitles(phone)).toEqual(['Sam']);
    expect(listRemoteTitles(account)).toEqual(['Sam']);
  });

  test('a purged event restored from a backup wins over a stale tombstone', async () => {
    const { phone, tablet } = await startSyncedDevices();
    const backup = await captureBackup(phone);
    await deleteRow(tablet, 'sam');
    advanceDays(31);
    await syncDevices(phone);

    await restoreBackup(phone, backup);
    await syncDevices(phone, tablet, phone);

    expect([phone, tablet].map(listTitles)).toEqual([['Sam'], ['Sam']]);
  });
});

describe('with sync off', () => {
  test('a device that never synced keeps no trace of a purged event', async () => {
    const phone = await startRuntime({ iCloud: 'unavailable', events: [SAM] });

    await deleteAndPurgeRow(phone, 'sam');

    expect([...phone.services.storage.items.keys()]).toEqual([]);
  });

  test.each([
    ['sam', 'Sam'],
    ['book', 'Book'],
  ])('the text of the purged row %s leaves storage', async (rowId, text) => {
    const { phone } = await startSyncedDevices();
    await setSyncEnabled(phone, false);

    await deleteAndPurgeRow(phone, rowId);

    expect([...phone.services.storage.items.values()].join()).not.toContain(text);
  });

  test('a purged event is deleted everywhere once sync is on again', async () => {
    const { phone, tablet } = await startSyncedDevices();
    await setSyncEnabled(phone, false);
    await deleteAndPurgeRow(phone, 'sam');

    await setSyncEnabled(phone, true);
    await syncDevices(tablet);

    expect([phone, tablet].map(listTitles)).toEqual([[], []]);
  });

  test('a purged gift idea does not return once sync is on again', async () => {
    const { phone } = await startSyncedDevices();
    await setSyncEnabled(phone, false);
    await deleteAndPurgeRow(phone, 'book');

    await setSyncEnabled(phone, true);

    expect(getRecord(phone, 'sam').giftIdeas).toEqual([]);
  });

  test('an edit made elsewhere after the deletion wins once sync is on again', async () => {
    const { phone, tablet } = await startSyncedDevices();
    await setSyncEnabled(phone, false);
    await deleteAndPurgeRow(phone, 'sam');
    await editRow(tablet, 'sam', { title: 'Samir' });

    await setSyncEnabled(phone, true);

    expect(listTitles(phone)).toEqual(['Samir']);
  });

  test.each([
    ['sent', 'available'],
    ['unsent', 'offline'],
  ])('a restore from a backup overrides a purged tombstone that was %s', async (_, iCloudState) => {
    const { account, phone } = await startSyncedDevices();
    const backup = await captureBackup(phone);
    await setICloudState(phone, iCloudState);
    await deleteRow(phone, 'sam');
    await setSyncEnabled(phone, false);
    advanceDays(31);
    await setICloudState(phone, 'available');
    await restoreBackup(phone, backup);

    await setSyncEnabled(phone, true);

    expect(listTitles(phone)).toEqual(['Sam']);
    expect(listRemoteRecords(account)).toMatchObject([{ event: { deleted: false } }]);
  });
});
