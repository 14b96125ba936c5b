/**
 * Merges iCloud's copy of a record into the local one. `remoteRows` is that copy:
 * `{ event, reminders, giftIdeas }`. Only an unsent row can prevail over it.
 */
import { listRows } from './records';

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

function indexRows(rows) {
  return new Map(rows.map((row) => [row.id, row]));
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

  const remoteRowsById = indexRows(listRows(remoteRows));
  const winningRows = indexRows(
    listRows(localRecord)
      .filter((row) => localRecord.unsentIds.includes(row.id))
      .filter((row) => !remoteRowsById.has(row.id) || isNewerRow(row, remoteRowsById.get(row.id))),
  );
  const selectRow = (remoteRow) => winningRows.get(remoteRow.id) ?? remoteRow;
  const mergeChildRows = (field) => [
    ...remoteRows[field].map(selectRow),
    ...localRecord[field].filter(({ id }) => winningRows.has(id) && !remoteRowsById.has(id)),
  ];

  const mergedRecord = {
    event: selectRow(remoteRows.event),
    reminders: mergeChildRows('reminders'),
    giftIdeas: mergeChildRows('giftIdeas'),
    unsentIds: [...winningRows.keys()],
  };
  return isSameRecord(localRecord, mergedRecord) ? localRecord : mergedRecord;
}

export function hasUnsentRows(record) {
  return record.unsentIds.length > 0;
}

export function isEventUnsent(record) {
  return record.unsentIds.includes(record.event.id);
}

export function markRecordUnsent(record) {
  return { ...record, unsentIds: listRows(record).map((row) => row.id) };
}
