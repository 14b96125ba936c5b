/** What sync keeps between launches. Only tasks of the sync queue read or write it. */
import * as v from 'valibot';

import { encodeValue, readValues } from '../../store/storageFormat';
import { SYNC_STATE_KEY } from '../../store/storageKeys';

const stateSchema = v.object({
  // `pending` until the first contact with iCloud after the user turns sync on.
  linkStatus: v.picklist(['pending', 'linked', 'lost']),
  // The zone that holds this device's sent rows.
  zoneId: v.nullable(v.string()),
  changeToken: v.nullable(v.string()),
  // Events whose rows have yet to be marked as unsent after a change of `zoneId`.
  unmarkedIds: v.array(v.string()),
  // Events whose remote copy is not merged, and so must not be overwritten.
  skippedIds: v.array(v.string()),
  // The tombstones that were purged while sync was off, oldest purge first.
  purgedDeletions: v.array(
    v.object({ id: v.string(), deletedAt: v.number(), isSent: v.boolean() }),
  ),
});

const INITIAL_STATE = {
  linkStatus: 'pending',
  zoneId: null,
  changeToken: null,
  unmarkedIds: [],
  skippedIds: [],
  purgedDeletions: [],
};

/** An unreadable state cannot rule out a change of account, so it counts as a lost link. */
export async function readSyncState(storage) {
  const { values, unreadableKeys } = await readValues(storage, [SYNC_STATE_KEY], stateSchema);
  if (unreadableKeys.length > 0) return { ...INITIAL_STATE, linkStatus: 'lost' };
  return values.get(SYNC_STATE_KEY) ?? INITIAL_STATE;
}

export async function updateSyncState(storage, changes) {
  const state = { ...(await readSyncState(storage)), ...changes };
  await storage.setItems([[SYNC_STATE_KEY, encodeValue(state)]]);
}

export function removeSyncState(storage) {
  return storage.removeItems([SYNC_STATE_KEY]);
}
