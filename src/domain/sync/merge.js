/**
 * Merges iCloud's copy of a record into the local one. `remoteRows` is that copy:
 * `{ event, reminders, giftIdeas }`. Only an unsent row can override it.
 */
import { indexById, isRowUnsent, listRows } from '../events/records';

function isSameRow(first, second) {
  return Object.keys(first).every((field) => first[field] === second[field]);
}

function serializeRow(row) {
  return JSON.stringify(row, Object.keys(row).sort());
}

/** On equal `updatedAt` a live row wins over a tombstone, and then the greater JSON text wins. */
function isNewerRow(row, otherRow) {
  if (row.updatedAt !== otherRow.updatedAt) return row.updatedAt > otherRow.updatedAt;
  if (row.deleted !== otherRow.deleted) return otherRow.deleted;
  return !isSameRow(row, otherRow) && serializeRow(row) > serializeRow(otherRow);
}

function isSameRecord(first, second) {
  const firstRows = listRows(first);
  const secondRows = listRows(second);
  return (
    first.unsentIds.length === second.unsentIds.length &&
    firstRows.length === secondRows.length &&
    firstRows.every((row, index) => isSameRow(row, secondRows[index]))
  );
}

/**
 * Returns `remoteRows` overlaid with the unsent rows of `localRecord` that are new or newer, or
 * `localRecord` itself if that changes nothing. A sent row that `remoteRows` lacks was purged.
 */
export function mergeRecord(localRecord, remoteRows) {
  if (localRecord === undefined) return { ...remoteRows, unsentIds: [] };

  const remoteRowsById = indexById(listRows(remoteRows));
  const newerRowsById = indexById(
    listRows(localRecord)
      .filter((row) => isRowUnsent(localRecord, row))
      .filter((row) => !remoteRowsById.has(row.id) || isNewerRow(row, remoteRowsById.get(row.id))),
  );
  const selectRow = (remoteRow) => newerRowsById.get(remoteRow.id) ?? remoteRow;
  const mergeChildRows = (field) => [
    ...remoteRows[field].map(selectRow),
    ...localRecord[field].filter(({ id }) => newerRowsById.has(id) && !remoteRowsById.has(id)),
  ];

  const mergedRecord = {
    event: selectRow(remoteRows.event),
    reminders: mergeChildRows('reminders'),
    giftIdeas: mergeChildRows('giftIdeas'),
    unsentIds: [...newerRowsById.keys()],
  };
  return isSameRecord(localRecord, mergedRecord) ? localRecord : mergedRecord;
}
