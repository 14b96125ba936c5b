import { encodePayload } from '../../../src/services/sync/payload';
import { createTestRecord } from '../../support/factories';
import {
  addEvent,
  editRow,
  getRecord,
  getSyncStatus,
  interceptRequest,
  listRemoteTitles,
  listTitles,
  restartDevice,
  setSyncEnabled,
  startSyncedDevices,
  syncDevices,
} from '../../support/syncDevices';

const NEWER_PAYLOAD = JSON.stringify({ version: 2, rows: createTestRecord({ id: 'sam' }) });

test.each([
  ['is not JSON', '{"version":'],
  ['has no payload', undefined],
  ['has a newer version', NEWER_PAYLOAD],
  ['has an invalid date', encodePayload(createTestRecord({ id: 'sam', date: '2027-02-31' }))],
  ['holds another event', encodePayload(createTestRecord({ id: 'other' }))],
])('a remote record that %s is skipped and never overwritten', async (_, payload) => {
  const { account, phone } = await startSyncedDevices();
  account.writeRecord('sam', payload);
  await syncDevices(phone);

  await editRow(phone, 'sam', { title: 'Samir' });

  expect(account.listRecords()).toEqual([{ id: 'sam', payload }]);
  expect(listTitles(phone)).toEqual(['Samir']);
  expect(getSyncStatus(phone)).toBe('incomplete');
});

test('a skipped record blocks no other event', async () => {
  const { account, phone, tablet } = await startSyncedDevices([]);
  account.writeRecord('sam', NEWER_PAYLOAD);

  await addEvent(phone, 'Lana');
  await syncDevices(tablet);

  expect(listTitles(tablet)).toEqual(['Lana']);
});

test('a record that failed to load is fetched again at the next launch', async () => {
  const { phone, tablet } = await startSyncedDevices();
  await editRow(phone, 'sam', { title: 'Samir' });
  interceptRequest(tablet, 'pullChanges', (applyRequest) => ({
    ...applyRequest(),
    records: [{ id: 'sam' }],
  }));
  await syncDevices(tablet);

  const restartedTablet = await restartDevice(tablet);

  expect(listTitles(restartedTablet)).toEqual(['Samir']);
  expect(getSyncStatus(restartedTablet)).toBe('upToDate');
});

describe('an event whose stored value is unreadable', () => {
  const KEY = 'event/sam';

  function restartWithValue(device, value) {
    device.services.storage.items.set(KEY, value);
    return restartDevice(device);
  }

  test('is not overwritten by a pull, and blocks no other event', async () => {
    const { phone, tablet } = await startSyncedDevices();
    await editRow(phone, 'book', { bought: true });
    await addEvent(phone, 'Lana');

    const corruptTablet = await restartWithValue(tablet, 'corrupt');

    expect(corruptTablet.services.storage.items.get(KEY)).toBe('corrupt');
    expect(listTitles(corruptTablet)).toEqual(['Lana']);
  });

  test('receives the changes that it missed once it is readable', async () => {
    const { phone, tablet } = await startSyncedDevices();
    const storedValue = tablet.services.storage.items.get(KEY);
    await editRow(phone, 'book', { bought: true });
    const corruptTablet = await restartWithValue(tablet, 'corrupt');

    const repairedTablet = await restartWithValue(corruptTablet, storedValue);

    expect(getRecord(repairedTablet, 'sam').giftIdeas).toMatchObject([{ bought: true }]);
  });

  test('is sent to a zone that was linked meanwhile once it is readable', async () => {
    const { account, tablet } = await startSyncedDevices();
    const storedValue = tablet.services.storage.items.get(KEY);
    account.deleteZone();
    const corruptTablet = await restartWithValue(tablet, 'corrupt');
    await setSyncEnabled(corruptTablet, true);

    await restartWithValue(corruptTablet, storedValue);

    expect(listRemoteTitles(account)).toEqual(['Sam']);
  });
});
