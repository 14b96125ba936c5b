/**
 * A record is `{ event, reminders, giftIdeas, unsentIds }`: one event, its child rows, and the ids
 * of the rows that changed on this device since sync last sent them. Records are immutable.
 *
 * `context` is `{ now, createId }`.
 */
import * as v from 'valibot';

import { AppError } from '../AppError';
import { MAX_EVENT_COUNT } from '../limits';
import { DEFAULT_REMINDER, includesOffset } from './reminders';
import { eventInputSchema } from './schemas';

/** Returns an event input with defaults for everything but `title` and `date`. */
export function createEventInput(fields) {
  return {
    time: null,
    category: 'other',
    repeat: 'once',
    intervalN: null,
    intervalUnit: null,
    note: null,
    originYear: null,
    contactId: null,
    reminders: [DEFAULT_REMINDER],
    ...fields,
  };
}

export function listRows({ event, reminders, giftIdeas }) {
  return [event, ...reminders, ...giftIdeas];
}

export function indexById(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns the values of the `records` map whose event is not deleted. */
export function listLiveRecords(records) {
  return [...records.values()].filter((record) => !record.event.deleted);
}

export function listLiveEvents(records) {
  return listLiveRecords(records).map(({ event }) => event);
}

/** Throws an `AppError` if `addedCount` more events would exceed `MAX_EVENT_COUNT`. */
export function assertEventCapacity(records, addedCount) {
  const eventCount = listLiveRecords(records).length + addedCount;
  if (eventCount > MAX_EVENT_COUNT) {
    throw new AppError(`eventCount ${eventCount} exceeds ${MAX_EVENT_COUNT}`, 'errors.eventLimit', {
      limit: MAX_EVENT_COUNT,
    });
  }
}

export function hasUnsentRows(record) {
  return record.unsentIds.length > 0;
}

export function isRowUnsent(record, row) {
  return record.unsentIds.includes(row.id);
}

export function markRecordUnsent(record) {
  return { ...record, unsentIds: listRows(record).map((row) => row.id) };
}

export function createRow(fields, { now, createId }) {
  return { id: createId(), ...fields, updatedAt: now, deleted: false };
}

/**
 * Returns `row` itself if `changes` alter nothing. Otherwise `updatedAt` advances, even if the
 * clock went back, so that sync never prefers the previous version.
 */
export function updateRow(row, changes, now) {
  const isUnchanged = Object.entries(changes).every(([field, value]) => row[field] === value);
  if (isUnchanged) return row;
  return { ...row, ...changes, updatedAt: Math.max(now, row.updatedAt + 1) };
}

/** Replaces `event`, `reminders` or `giftIdeas`, and marks each new or changed row as unsent. */
export function applyLocalChanges(record, changes) {
  const previousRows = new Set(listRows(record));
  const changedRecord = { ...record, ...changes };
  const changedIds = listRows(changedRecord)
    .filter((row) => !previousRows.has(row))
    .map((row) => row.id);
  return { ...changedRecord, unsentIds: [...new Set([...record.unsentIds, ...changedIds])] };
}

/** Throws a `ValiError` if `input` is invalid. */
export function createRecord(input, context) {
  const { reminders, ...fields } = v.parse(eventInputSchema, input);
  const event = createRow({ ...fields, createdAt: context.now }, context);
  return markRecordUnsent({
    event,
    reminders: reminders.map((reminder) => createRow({ ...reminder, eventId: event.id }, context)),
    giftIdeas: [],
  });
}

function replaceReminders(record, selectedReminders, context) {
  const existingRows = record.reminders.map((row) =>
    includesOffset(selectedReminders, row) ? row : updateRow(row, { deleted: true }, context.now),
  );
  const liveRows = existingRows.filter((row) => !row.deleted);
  const addedRows = selectedReminders
    .filter((reminder) => !includesOffset(liveRows, reminder))
    .map((reminder) => createRow({ ...reminder, eventId: record.event.id }, context));
  return [...existingRows, ...addedRows];
}

/** Throws a `ValiError` if `input` is invalid. An edit also undoes a concurrent deletion. */
export function editRecord(record, input, context) {
  const { reminders, ...fields } = v.parse(eventInputSchema, input);
  return applyLocalChanges(record, {
    event: updateRow(record.event, { ...fields, deleted: false }, context.now),
    reminders: replaceReminders(record, reminders, context),
  });
}

/**
 * Only the event row becomes a tombstone. Its reminders and gift ideas are unreachable until the
 * record is purged, and return intact after an undo or a newer edit on another device.
 */
export function setRecordDeleted(record, deleted, context) {
  return applyLocalChanges(record, { event: updateRow(record.event, { deleted }, context.now) });
}
