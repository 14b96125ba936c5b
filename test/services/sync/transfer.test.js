import { SyncError } from '../../../src/domain/sync/SyncError';
import { createFakeICloudAccount } from '../../fakes/iCloudAccount';
import {
  addEvent,
  editRow,
  getRecord,
  getSyncStatus,
  interceptRequest,
  listRemoteRecords,
  listRemoteTitles,
  listTitles,
  restartDevice,
  setICloudState,
  startDevice,
  startSyncedDevices,
  storeRowChanges,
  syncDevices,
} from '../../support/syncDevices';

const TITLES = ['A', 'B', 'C', 'D', 'E'];
const EVENTS = TITLES.map((title) => ({ id: title, title }));

function throwNetworkError() {
  throw new SyncError('offline', 'The connection was lost');
}

test('a pull follows every page', async () => {
  const { tablet } = await startSyncedDevices(EVENTS, { pageSize: 2 });

  expect(listTitles(tablet)).toEqual(TITLES);
});

test('a push over the batch limit is split', async () => {
  const { account } = await startSyncedDevices(EVENTS, { batchLimit: 2 });

  expect(listRemoteTitles(account)).toEqual(TITLES);
});

test('a push that fails between batches leaves only the remaining events unsent', async () => {
  const iCloudAccount = createFakeICloudAccount({ batchLimit: 3 });
  const phone = await startDevice({ iCloudAccount, iCloud: 'offline', events: EVENTS });
  function applyAndDisconnect(applyRequest) {
    phone.services.syncStore.state = 'offline';
    return applyRequest();
  }
  // The first request exceeds the limit, and the second sends three events.
  interceptRequest(phone, 'pushChanges', applyAndDisconnect, 1);

  await setICloudState(phone, 'available');

  expect(TITLES.flatMap((id) => getRecord(phone, id).unsentIds)).toEqual(['D', 'E']);
});

test('a pull interrupted between pages is completed after a restart', async () => {
  const { phone, tablet } = await startSyncedDevices([], { pageSize: 2 });
  for (const title of TITLES) await addEvent(phone, title);
  interceptRequest(tablet, 'pullChanges', throwNetworkError, 1);
  await syncDevices(tablet);

  const restartedTablet = await restartDevice(tablet);

  expect(listTitles(restartedTablet)).toEqual(TITLES);
});

test('a full fetch interrupted between pages removes nothing', async () => {
  const { account, tablet } = await startSyncedDevices(EVENTS, { pageSize: 2 });
  account.expireTokens();
  interceptRequest(tablet, 'pullChanges', throwNetworkError, 2);

  await syncDevices(tablet);

  expect(getSyncStatus(tablet)).toBe('offline');
  expect(listTitles(tablet)).toEqual(TITLES);
});

test('rows that could not be stored are pulled again', async () => {
  const { phone, tablet } = await startSyncedDevices([]);
  await addEvent(phone, 'Lana');
  jest.spyOn(tablet.services.storage, 'setItems').mockRejectedValueOnce(new Error('Disk full'));
  await syncDevices(tablet);

  await syncDevices(tablet);

  expect(listTitles(tablet)).toEqual(['Lana']);
});

test('an expired token leads to a fetch from the start', async () => {
  const { account, phone, tablet } = await startSyncedDevices();
  await addEvent(phone, 'Lana');
  account.expireTokens();

  await syncDevices(tablet);

  expect(listTitles(tablet)).toEqual(['Lana', 'Sam']);
});

test('an edit made during a push is sent too', async () => {
  const { account, phone } = await startSyncedDevices();
  interceptRequest(phone, 'pushChanges', async (applyRequest) => {
    await storeRowChanges(phone, 'sam', { title: 'Second' });
    return applyRequest();
  });

  await editRow(phone, 'sam', { title: 'First' });

  expect(listRemoteTitles(account)).toEqual(['Second']);
});

test('a push that conflicts with another device is merged and repeated', async () => {
  const { account, phone, tablet } = await startSyncedDevices();
  interceptRequest(phone, 'pushChanges', async (applyRequest) => {
    await storeRowChanges(tablet, 'book', { bought: true });
    await tablet.sync.syncNow();
    return applyRequest();
  });

  await editRow(phone, 'sam', { title: 'Samir' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(listRemoteRecords(account)).toMatchObject([
    { event: { title: 'Samir' }, giftIdeas: [{ bought: true }] },
  ]);
});

test('a push whose reply was lost does not overwrite a later edit', async () => {
  const { account, phone, tablet } = await startSyncedDevices();
  interceptRequest(phone, 'pushChanges', (applyRequest) => {
    applyRequest();
    throwNetworkError();
  });
  await editRow(phone, 'sam', { title: 'First' });
  await editRow(tablet, 'sam', { title: 'Second' });

  await syncDevices(phone);

  expect(listRemoteTitles(account)).toEqual(['Second']);
  expect(getRecord(phone, 'sam')).toMatchObject({ event: { title: 'Second' }, unsentIds: [] });
});

test('a run without changes neither pushes nor updates the event store', async () => {
  const { account, phone } = await startSyncedDevices();
  const { revision } = account.getManifest();
  const { records } = phone.stores.events.getState();

  await syncDevices(phone);

  expect(account.getManifest().revision).toBe(revision);
  expect(phone.stores.events.getState().records).toBe(records);
});
