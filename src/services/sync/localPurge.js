import { listRows } from '../../domain/events/records';
import { isExpiredTombstone, listDeletions, purgeChildRows } from '../../domain/sync/tombstones';
import { readSyncState, updateSyncState } from './syncState';

/** Purges expired tombstones while sync is off. With sync on, the push purges them. */
export async function purgeLocalTombstones({ storage, events, clock }) {
  const now = clock.getNow();
  const isPurged = (row) => isExpiredTombstone(row, now);
  const listAffectedRecords = (records) =>
    [...records.values()].filter((record) => listRows(record).some(isPurged));

  const affectedRecords = listAffectedRecords(events.getState().records);
  if (affectedRecords.length === 0) return;

  // If this device has ever synced, iCloud may still hold versions of these rows.
  const { zoneId, purgedDeletions } = await readSyncState(storage);
  if (zoneId !== null) {
    await updateSyncState(storage, {
      purgedDeletions: [...purgedDeletions, ...affectedRecords.flatMap(listDeletions)],
    });
  }

  const { removeRecords, updateRecords } = events.getState();
  await removeRecords((records) =>
    [...records.values()].filter(({ event }) => isPurged(event)).map(({ event }) => event.id),
  );
  await updateRecords((records) =>
    listAffectedRecords(records).map((record) => purgeChildRows(record, isPurged)),
  );
}
