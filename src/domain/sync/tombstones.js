/** A tombstone is a row with `deleted: true`. */
import { DAY_MS } from '../dates/calendarDate';
import { applyLocalChanges, isRowUnsent, listRows } from '../events/records';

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

/** Returns `{ id, deletedAt, isSent }` for each tombstone of `record`: a deletion without content. */
export function listDeletions(record) {
  return listRows(record)
    .filter((row) => row.deleted)
    .map((row) => ({ id: row.id, deletedAt: row.updatedAt, isSent: !isRowUnsent(record, row) }));
}

/**
 * Corrects `mergedRecord` for the tombstones that were purged while sync was off, which
 * `deletionsById` describes. `localRecord` is the record before the merge, if there was one.
 */
export function applyPurgedDeletions(mergedRecord, localRecord, deletionsById) {
  if (!listRows(mergedRecord).some(({ id }) => deletionsById.has(id))) return mergedRecord;
  const localRows = localRecord === undefined ? [] : listRows(localRecord);

  function correctRow(row) {
    const deletion = deletionsById.get(row.id);
    if (deletion === undefined) return row;

    const localRow = localRows.find(({ id }) => id === row.id);
    if (localRow === undefined) {
      const isDeletionPending = !deletion.isSent && row.updatedAt < deletion.deletedAt;
      return isDeletionPending ? { ...row, deleted: true, updatedAt: deletion.deletedAt } : row;
    }
    // A row restored from a backup keeps its old `updatedAt`, but supersedes its own deletion.
    const isRestoreOverwritten =
      !localRow.deleted && row.deleted && row.updatedAt <= deletion.deletedAt;
    return isRestoreOverwritten ? { ...localRow, updatedAt: row.updatedAt + 1 } : row;
  }

  return applyLocalChanges(mergedRecord, {
    event: correctRow(mergedRecord.event),
    reminders: mergedRecord.reminders.map(correctRow),
    giftIdeas: mergedRecord.giftIdeas.map(correctRow),
  });
}
