import { requireOptionalNativeModule } from 'expo';

import { SyncError } from '../domain/sync/SyncError';

/** The module in modules/cloud-sync. It is null on Android and in Expo Go. */
const cloudSync = requireOptionalNativeModule('CloudSync');

/** A native rejection has no field for the retry delay, so a failure is part of the reply. */
async function unwrapReply(request) {
  const { value, error } = await request;
  if (error !== undefined) throw new SyncError(error.code, error.message, error.retryAfterMs);
  return value ?? null;
}

/**
 * The user's private CloudKit zone. A remote record is `{ id, payload }`, and a manifest is
 * `{ zoneId, revision }`. Requests reject with a `SyncError`.
 */
export const syncStore = {
  /** Resolves to `available` or `unavailable`. The other requests need `available`. */
  getStatus: async () => (cloudSync === null ? 'unavailable' : unwrapReply(cloudSync.getStatus())),

  /** Resolves to null if there is no zone. */
  getManifest: () => unwrapReply(cloudSync.getManifest()),

  /** Resolves to the manifest, or rejects with `conflict` if another device created one first. */
  createZone: () => unwrapReply(cloudSync.createZone()),

  deleteZone: () => unwrapReply(cloudSync.deleteZone()),

  /** Resolves to one page: `{ records, deletedIds, changeToken, hasMore }`. */
  pullChanges: (sinceToken) => unwrapReply(cloudSync.pullChanges(sinceToken)),

  /**
   * Applies all of `{ records, deletedIds, baseRevision }` or nothing. Resolves to the new
   * revision, or rejects with `conflict` if the zone is no longer at `baseRevision`.
   */
  pushChanges: (changes) => unwrapReply(cloudSync.pushChanges(changes)),

  /** Calls `listener` when the account changes or the network returns. */
  addAvailabilityListener(listener) {
    const subscription = cloudSync?.addListener('onAvailabilityChange', listener);
    return () => subscription?.remove();
  },
};
