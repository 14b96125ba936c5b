/**
 * A record is `{ event, reminders, giftIdeas, unsentIds }`: one event, its child rows, and the ids
 * of the rows that changed on this device since sync last sent them. Records are immutable.
 *
 * `context` is `{ now, createId }`.
 */
import * as v from 'valibot';

import { DEFAULT_REMINDER, hasSameOffset } from './reminders';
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

/** Returns the values of the `records` map whose event is not deleted. */
export function listLiveRecords(records) {
  return [...records.values()].filter((record) => !record.event.deleted);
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
  const rows = {
    event,
    reminders: reminders.map((reminder) => createRow({ ...reminder, eventId: event.id }, context)),
    giftIdeas: [],
  };
  return { ...rows, unsentIds: listRows(rows).map((row) => row.id) };
}

function replaceReminders(record, selectedReminders, context) {
  const existingRows = record.reminders.map((row) =>
    selectedReminders.some((reminder) => hasSameOffset(reminder, row))
      ? row
      : updateRow(row, { deleted: true }, context.now),
  );
  const addedRows = selectedReminders
    .filter((reminder) => !existingRows.some((row) => !row.deleted && hasSameOffset(reminder, row)))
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
