import { SyncError } from '../../src/domain/sync/SyncError';
import { createEmitter } from './emitter';
import { createFakeICloudAccount } from './iCloudAccount';

const SLOW_REQUEST_MS = 3000;

/**
 * One device's access to `iCloudAccount`. `iCloud` is the initial `state`: `available`, `slow`,
 * `offline`, `full`, `failing` or `unavailable`.
 */
export function createFakeSyncStore({
  iCloud = 'available',
  iCloudAccount = createFakeICloudAccount(),
} = {}) {
  const availabilityEvents = createEmitter();

  const createRequest = (name) => async (parameter) => {
    const { state } = syncStore;
    syncStore.requestCount += 1;
    if (state === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_REQUEST_MS));
    if (state === 'offline') throw new SyncError('offline', 'The network is unavailable');
    if (state === 'full' && name === 'pushChanges') throw new SyncError('full', 'Quota exceeded');
    if (state === 'failing' || state === 'unavailable') {
      throw new SyncError('failed', `${name} failed in state "${state}"`);
    }
    return syncStore.handleRequest(name, () => syncStore.account[name](parameter));
  };

  const syncStore = {
    state: iCloud,
    account: iCloudAccount,
    requestCount: 0,

    /** A test replaces this to act before or after the server's `applyRequest()`. */
    handleRequest: (name, applyRequest) => applyRequest(),
    setState(state) {
      syncStore.state = state;
      availabilityEvents.emitEvent();
    },
    switchAccount(account) {
      syncStore.account = account;
      availabilityEvents.emitEvent();
    },

    getStatus: async () => (syncStore.state === 'unavailable' ? 'unavailable' : 'available'),
    getManifest: createRequest('getManifest'),
    createZone: createRequest('createZone'),
    deleteZone: createRequest('deleteZone'),
    pullChanges: createRequest('pullChanges'),
    pushChanges: createRequest('pushChanges'),
    addAvailabilityListener: availabilityEvents.addListener,
  };
  return syncStore;
}
