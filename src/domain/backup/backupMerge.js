/** Merges the records of a backup into the local ones, by the rules in docs/backup.md. */
import { applyLocalChanges, indexById, markRecordUnsent, updateRow } from '../events/records';
import { getActiveReminders, hasSameOffset } from '../events/reminders';
import { MAX_ID_LENGTH, MAX_REMINDER_COUNT } from '../limits';
import { assertGiftIdeaCount } from './backupFile';

const COPY_ID_PREFIX = 'copy-';

/** The event's fields, grouped as the preview names them. */
const FIELDS_BY_PART = {
  title: ['title'],
  date: ['date'],
  time: ['time'],
  category: ['category'],
  repeat: ['repeat', 'intervalN', 'intervalUnit'],
  originYear: ['originYear'],
  note: ['note'],
};

function toCopyId(id) {
  return (COPY_ID_PREFIX + id).slice(0, MAX_ID_LENGTH);
}

/**
 * Returns `backupRecord` with the ids under which it is stored. An unreadable value must not be
 * overwritten, so its event becomes a copy. The copy's ids are derived, not random, so that every
 * later restore finds the same copy.
 */
export function resolveRecordIds(backupRecord, { records, unreadableIds }) {
  const { event, reminders, giftIdeas } = backupRecord;
  if (records.has(event.id)) return backupRecord;

  const eventId = toCopyId(event.id);
  if (!unreadableIds.has(event.id) && !records.has(eventId)) return backupRecord;

  const copyChildRow = (row) => ({ ...row, id: toCopyId(row.id), eventId });
  const copy = {
    event: { ...event, id: eventId },
    reminders: reminders.map(copyChildRow),
    giftIdeas: giftIdeas.map(copyChildRow),
  };
  return resolveRecordIds(copy, { records, unreadableIds });
}

/** The newer row wins, except that a backup row replaces a tombstone and becomes newer than it. */
function mergeRow(localRow, backupRow, now) {
  if (localRow === undefined || backupRow.updatedAt > localRow.updatedAt) return backupRow;
  return localRow.deleted ? updateRow(localRow, backupRow, now) : localRow;
}

function mergeChildRows(localRows, backupRows, now) {
  const rowsById = indexById(localRows);
  for (const row of backupRows) rowsById.set(row.id, mergeRow(rowsById.get(row.id), row, now));
  return [...rowsById.values()];
}

/**
 * Returns the backup's reminders that the merged `event` lacks, as many as fit the limit. Removing
 * a reminder from a live event is an edit, so a removal that is newer than the backup row is kept.
 */
function selectMissingReminders(localRecord, backupReminders, event) {
  function isSuperseded(reminder) {
    const localRows = localRecord.reminders.filter((row) => hasSameOffset(row, reminder));
    if (localRows.some((row) => !row.deleted)) return true;
    const wasRemovedLater = localRows.some((row) => row.updatedAt >= reminder.updatedAt);
    return wasRemovedLater && !localRecord.event.deleted;
  }

  const activeCount = getActiveReminders({ event, reminders: localRecord.reminders }).length;
  const reminders = backupReminders.filter((reminder) => !isSuperseded(reminder));
  return getActiveReminders({ event, reminders }).slice(0, MAX_REMINDER_COUNT - activeCount);
}

function mergeBackupRows(localRecord, backupRecord, now) {
  const event = mergeRow(localRecord.event, backupRecord.event, now);
  const missingReminders = selectMissingReminders(localRecord, backupRecord.reminders, event);
  return {
    event,
    reminders: mergeChildRows(localRecord.reminders, missingReminders, now),
    giftIdeas: mergeChildRows(localRecord.giftIdeas, backupRecord.giftIdeas, now),
  };
}

function listChangedParts(localRecord, mergedRows) {
  const eventParts = Object.keys(FIELDS_BY_PART).filter((part) =>
    FIELDS_BY_PART[part].some((field) => mergedRows.event[field] !== localRecord.event[field]),
  );
  const childParts = ['reminders', 'giftIdeas'].filter((part) =>
    mergedRows[part].some((row, index) => row !== localRecord[part][index]),
  );
  return [...eventParts, ...childParts];
}

function planChange(localRecord, backupRecord, now) {
  if (localRecord === undefined) return { kind: 'added', record: markRecordUnsent(backupRecord) };

  const mergedRows = mergeBackupRows(localRecord, backupRecord, now);
  const changedParts = listChangedParts(localRecord, mergedRows);
  const wasDeleted = localRecord.event.deleted;
  if (!wasDeleted && changedParts.length === 0) return null;

  assertGiftIdeaCount(mergedRows);
  const record = applyLocalChanges(localRecord, mergedRows);
  return wasDeleted ? { kind: 'undeleted', record } : { kind: 'updated', record, changedParts };
}

/**
 * Returns `{ kind, record }` for each record to store. `kind` is `added`, `undeleted` or `updated`,
 * and the last also has `changedParts`. `eventState` is `{ records, unreadableIds }`.
 */
export function planRecordChanges(backupRecords, eventState, now) {
  // A backup can hold both an event and its copy, which may resolve to one id.
  const recordsById = new Map();
  for (const backupRecord of backupRecords) {
    const record = resolveRecordIds(backupRecord, eventState);
    const duplicate = recordsById.get(record.event.id);
    if (duplicate === undefined || record.event.updatedAt > duplicate.event.updatedAt) {
      recordsById.set(record.event.id, record);
    }
  }
  return [...recordsById.values()]
    .map((record) => planChange(eventState.records.get(record.event.id), record, now))
    .filter((change) => change !== null);
}
