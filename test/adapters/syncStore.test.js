import { requireOptionalNativeModule } from 'expo';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

/** `nativeModule` replies as modules/cloud-sync does: `{ value }`, `{}` or `{ error }`. */
function loadSyncStore(nativeModule) {
  requireOptionalNativeModule.mockReturnValue(nativeModule);
  let syncStore;
  jest.isolateModules(() => {
    ({ syncStore } = require('../../src/adapters/syncStore'));
  });
  return syncStore;
}

describe('without the native module, as on Android', () => {
  test('the status is unavailable', async () => {
    await expect(loadSyncStore(null).getStatus()).resolves.toBe('unavailable');
  });

  test('a listener can be added and removed', () => {
    const removeListener = loadSyncStore(null).addAvailabilityListener(jest.fn());

    expect(removeListener).not.toThrow();
  });
});

test('a request passes its parameter and resolves to the value of the reply', async () => {
  const page = { records: [], deletedIds: ['sam'], changeToken: 'next', hasMore: false };
  const pullChanges = jest.fn().mockResolvedValue({ value: page });

  await expect(loadSyncStore({ pullChanges }).pullChanges('previous')).resolves.toEqual(page);
  expect(pullChanges).toHaveBeenCalledWith('previous');
});

test('a missing zone has a null manifest', async () => {
  const syncStore = loadSyncStore({ getManifest: async () => ({}) });

  await expect(syncStore.getManifest()).resolves.toBeNull();
});

test('an error reply rejects with its code and retry delay', async () => {
  const error = { code: 'full', message: 'Quota exceeded', retryAfterMs: 316_000 };
  const syncStore = loadSyncStore({ createZone: async () => ({ error }) });

  await expect(syncStore.createZone()).rejects.toMatchObject({ name: 'SyncError', ...error });
});

test('a listener is subscribed to the native event until it is removed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  const addListener = jest.fn(() => ({ remove }));

  const removeListener = loadSyncStore({ addListener }).addAvailabilityListener(listener);
  removeListener();

  expect(addListener).toHaveBeenCalledWith('onAvailabilityChange', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
