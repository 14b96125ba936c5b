import { listRows } from '../../domain/records';
import { isExpiredTombstone, listUnsentDeletions, purgeChildRows } from '../../domain/tombstones';
import { readSyncState, updateSyncState } from './syncState';

/** Purges expired tombstones while sync is off. With sync on, the push purges them. */
export async function purgeLocalTombstones({ storage, events, clock }) {
  const now = clock.getNow();
  const isPurged = (row) => isExpiredTombstone(row, now);
  const listAffectedRecords = (records) =>
    [...records.values()].filter((record) => listRows(record).some(isPurged));

  const affectedRecords = listAffectedRecords(events.getState().records);
  if (affectedRecords.length === 0) return;

  // If this device has ever synced, iCloud may still hold the live rows.
  const { zoneId, unsentDeletions } = await readSyncState(storage);
  if (zoneId !== null) {
    const entries = new Map([...unsentDeletions, ...affectedRecords.flatMap(listUnsentDeletions)]);
    await updateSyncState(storage, { unsentDeletions: [...entries] });
  }

  const { removeRecords, updateRecords } = events.getState();
  await removeRecords((records) =>
    [...records.values()].filter(({ event }) => isPurged(event)).map(({ event }) => event.id),
  );
  await updateRecords((records) =>
    listAffectedRecords(records).map((record) => purgeChildRows(record, isPurged)),
  );
}
