/**
 * A tombstone is a row with `deleted: true`. `unsentDeletions` maps a row id to its deletion time,
 * for the unsent tombstones that were purged while sync was off.
 */
import { DAY_MS } from './calendarDate';
import { applyLocalChanges, listRows } from './records';

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

export function isExpiredTombstone(row, now) {
  return row.deleted && now - row.updatedAt > TOMBSTONE_RETENTION_MS;
}

/** Returns `record` without the child rows for which `isPurged(row)` is true. */
export function purgeChildRows(record, isPurged) {
  const rows = {
    event: record.event,
    reminders: record.reminders.filter((row) => !isPurged(row)),
    giftIdeas: record.giftIdeas.filter((row) => !isPurged(row)),
  };
  const rowIds = listRows(rows).map((row) => row.id);
  return { ...rows, unsentIds: record.unsentIds.filter((id) => rowIds.includes(id)) };
}

/** Returns the `unsentDeletions` entries of `record`. */
export function listUnsentDeletions(record) {
  return listRows(record)
    .filter((row) => row.deleted && record.unsentIds.includes(row.id))
    .map((row) => [row.id, row.updatedAt]);
}

/**
 * Deletes again each row that the merge added to `localRecord`, if it is older than its entry in
 * `unsentDeletions`. A row that `localRecord` already had was restored from a backup, and stays.
 */
export function applyUnsentDeletions(mergedRecord, localRecord, unsentDeletions) {
  const localRows = localRecord === undefined ? [] : listRows(localRecord);
  const wasDeleted = ({ id, updatedAt }) =>
    unsentDeletions.has(id) &&
    updatedAt < unsentDeletions.get(id) &&
    !localRows.some((row) => row.id === id);
  if (!listRows(mergedRecord).some(wasDeleted)) return mergedRecord;

  const applyDeletion = (row) =>
    wasDeleted(row) ? { ...row, deleted: true, updatedAt: unsentDeletions.get(row.id) } : row;
  return applyLocalChanges(mergedRecord, {
    event: applyDeletion(mergedRecord.event),
    reminders: mergedRecord.reminders.map(applyDeletion),
    giftIdeas: mergedRecord.giftIdeas.map(applyDeletion),
  });
}
