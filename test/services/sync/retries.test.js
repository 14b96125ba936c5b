import { SyncError } from '../../../src/domain/sync/SyncError';
import { flushTasks } from '../../support/startRuntime';
import {
  addEvent,
  getSyncStatus,
  interceptRequest,
  listRemoteTitles,
  listTitles,
  restartDevice,
  setICloudState,
  startDevice,
} from '../../support/syncDevices';

test.each([
  ['available', 'upToDate'],
  ['slow', 'syncing'],
  ['offline', 'offline'],
  ['full', 'full'],
  ['failing', 'failed'],
])('when iCloud is %s, a change applies at once and the status is %s', async (iCloud, status) => {
  const phone = await startDevice({ iCloud });

  await addEvent(phone, 'Lana');

  expect(listTitles(phone)).toEqual(['Lana']);
  expect(getSyncStatus(phone)).toBe(status);
});

test.each([
  ['offline', 0],
  ['failing', 1],
])('when iCloud is %s, the logged error count is %i', async (iCloud, errorCount) => {
  const phone = await startDevice({ iCloud });

  expect(phone.services.logger.errors).toHaveLength(errorCount);
});

test('a completed run stores its time', async () => {
  const phone = await startDevice();

  expect(phone.stores.settings.getState().lastSyncAt).toBe(Date.parse('2027-01-09T10:00:00Z'));
});

test.each([
  ['when the network returns', (phone) => setICloudState(phone, 'available')],
  ['on foreground', (phone) => phone.services.system.emitForeground()],
  ['after a restart', (phone) => restartDevice(phone)],
  ['after a minute', () => jest.advanceTimersByTimeAsync(60_000)],
])('an unsent change is sent %s', async (_, triggerRetry) => {
  const phone = await startDevice({ iCloud: 'offline' });
  const { syncStore } = phone.services;
  await addEvent(phone, 'Lana');
  syncStore.state = 'available';

  await triggerRetry(phone);
  await flushTasks();

  expect(listRemoteTitles(syncStore.account)).toEqual(['Lana']);
});

describe('after the server sets a retry delay', () => {
  async function startThrottledDevice() {
    const phone = await startDevice();
    interceptRequest(phone, 'pushChanges', () => {
      throw new SyncError('failed', 'Rate limited', 90_000);
    });
    await addEvent(phone, 'Lana');
    return phone.services;
  }

  test('no request is made before it ends', async () => {
    const { syncStore, system } = await startThrottledDevice();
    const { requestCount } = syncStore;

    system.emitForeground();
    await jest.advanceTimersByTimeAsync(89_000);

    expect(syncStore.requestCount).toBe(requestCount);
  });

  test('the change is sent when it ends', async () => {
    const { syncStore } = await startThrottledDevice();

    await jest.advanceTimersByTimeAsync(90_000);

    expect(listRemoteTitles(syncStore.account)).toEqual(['Lana']);
  });
});
