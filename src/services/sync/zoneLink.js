/**
 * A zone's manifest is `{ zoneId, revision }`. `zoneId` is random, so it differs in another account
 * and in a zone that was deleted and created again. Every push replaces `revision`.
 */
import { AppError } from '../../domain/AppError';
import { markRecordUnsent } from '../../domain/events/records';
import { SyncError } from '../../domain/sync/SyncError';
import { readSyncState, updateSyncState } from './syncState';

async function linkZone({ remote, storage, events }) {
  const manifest = (await remote.getManifest()) ?? (await remote.createZone());
  const { zoneId, unmarkedIds } = await readSyncState(storage);
  const { records, unreadableIds } = events.getState();
  await updateSyncState(storage, {
    linkStatus: 'linked',
    zoneId: manifest.zoneId,
    changeToken: null,
    unmarkedIds: manifest.zoneId === zoneId ? unmarkedIds : [...records.keys(), ...unreadableIds],
  });
  return manifest;
}

/** Without the marks, a pull would treat the rows that were sent to another zone as purged. */
async function markRecordsUnsent({ storage, events }) {
  const { unmarkedIds } = await readSyncState(storage);
  if (unmarkedIds.length === 0) return;

  const { updateRecords, unreadableIds } = events.getState();
  await updateRecords((records) =>
    unmarkedIds.filter((id) => records.has(id)).map((id) => markRecordUnsent(records.get(id))),
  );
  await updateSyncState(storage, {
    unmarkedIds: unmarkedIds.filter((id) => unreadableIds.has(id)),
  });
}

/** Resolves to the manifest of the linked zone, or rejects with `zoneLost`. */
export async function verifyZone({ remote, storage }) {
  const manifest = await remote.getManifest();
  const { zoneId } = await readSyncState(storage);
  if (manifest?.zoneId !== zoneId) {
    throw new SyncError('zoneLost', `Expected zoneId "${zoneId}", found "${manifest?.zoneId}"`);
  }
  return manifest;
}

/** Resolves to the manifest. Only a pending link may create a zone or adopt another one. */
export async function openZone(context) {
  const { linkStatus } = await readSyncState(context.storage);
  const manifest = await (linkStatus === 'pending' ? linkZone(context) : verifyZone(context));
  await markRecordsUnsent(context);
  return manifest;
}

/** Rejects instead of deleting a zone other than the one that this device syncs with. */
export async function deleteLinkedZone({ remote, storage }) {
  const manifest = await remote.getManifest();
  if (manifest === null) return;

  const { linkStatus, zoneId } = await readSyncState(storage);
  if (linkStatus !== 'pending' && manifest.zoneId !== zoneId) {
    throw new AppError(`zoneId "${manifest.zoneId}" is not linked`, 'erase.errors.zoneChanged');
  }
  await remote.deleteZone();
}
