/**
 * The backup file, as docs/backup.md specifies it. A backup is `{ createdAt, preferences, records }`,
 * and each of its records is `{ event, reminders, giftIdeas }` with live rows only.
 */
import * as v from 'valibot';

import { AppError } from '../AppError';
import { listLiveGiftIdeas } from '../events/giftIdeas';
import { listRows } from '../events/records';
import { getActiveReminders } from '../events/reminders';
import { eventSchema, giftIdeaSchema, reminderSchema, settingsSchema } from '../events/schemas';
import { MAX_EVENT_COUNT, MAX_GIFT_IDEA_COUNT, MAX_REMINDER_COUNT, MAX_YEAR } from '../limits';

const FORMAT_NAME = 'yadgar-backup';
const FORMAT_VERSION = 1;
const MAX_TIMESTAMP = Date.UTC(MAX_YEAR, 0);

/** The sync settings belong to one device, and are never backed up. */
export const PREFERENCE_NAMES = ['language', 'theme', 'defaultReminderTime', 'widgetEventId'];

const headerSchema = v.object({ format: v.literal(FORMAT_NAME), version: v.number() });

const backupRecordSchema = v.pipe(
  v.object({
    event: eventSchema,
    reminders: v.pipe(v.array(reminderSchema), v.maxLength(MAX_REMINDER_COUNT)),
    giftIdeas: v.array(giftIdeaSchema),
  }),
  v.check(({ event, reminders, giftIdeas }) =>
    [...reminders, ...giftIdeas].every((row) => row.eventId === event.id),
  ),
  v.check((record) =>
    listRows(record).every((row) => !row.deleted && row.updatedAt <= MAX_TIMESTAMP),
  ),
);

const backupSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  createdAt: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_TIMESTAMP)),
  preferences: v.pick(settingsSchema, PREFERENCE_NAMES),
  records: v.pipe(v.array(backupRecordSchema), v.check(hasUniqueIds)),
});

function hasUniqueIds(records) {
  const ids = records.flatMap(listRows).map((row) => row.id);
  return new Set(ids).size === ids.length;
}

function assertEventCount(eventCount) {
  if (eventCount > MAX_EVENT_COUNT) {
    throw new AppError(
      `Backup eventCount ${eventCount} exceeds ${MAX_EVENT_COUNT}`,
      'backupErrors.tooManyEvents',
      { limit: MAX_EVENT_COUNT },
    );
  }
}

export function assertGiftIdeaCount(record) {
  const { event } = record;
  const giftIdeaCount = listLiveGiftIdeas(record).length;
  if (giftIdeaCount > MAX_GIFT_IDEA_COUNT) {
    throw new AppError(
      `giftIdeaCount ${giftIdeaCount} of event id "${event.id}" exceeds ${MAX_GIFT_IDEA_COUNT}`,
      'backupErrors.tooManyGiftIdeas',
      { title: event.title, limit: MAX_GIFT_IDEA_COUNT },
    );
  }
}

export function toBackupRecord(record) {
  return {
    event: record.event,
    reminders: getActiveReminders(record),
    giftIdeas: listLiveGiftIdeas(record),
  };
}

/** Returns the file's text. Throws an `AppError` past a limit that `parseBackup` enforces. */
export function serializeBackup(liveRecords, settings, now) {
  assertEventCount(liveRecords.length);
  liveRecords.forEach(assertGiftIdeaCount);
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: now,
    preferences: Object.fromEntries(PREFERENCE_NAMES.map((name) => [name, settings[name]])),
    records: liveRecords.map(toBackupRecord),
  });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError(
      `text is not valid JSON: ${error.message}`,
      text.includes(FORMAT_NAME) ? 'backupErrors.truncated' : 'backupErrors.notBackup',
    );
  }
}

function createValidationError(issue) {
  const message = `Backup field "${v.getDotPath(issue)}" is invalid`;
  const recordIndex = issue.path[1]?.key;
  return Number.isInteger(recordIndex)
    ? new AppError(message, 'backupErrors.invalidEvent', { position: recordIndex + 1 })
    : new AppError(message, 'backupErrors.invalid');
}

/** Returns the backup in `text`. Throws an `AppError` that names the cause if any part is invalid. */
export function parseBackup(text) {
  const content = parseJson(text);
  if (!v.is(headerSchema, content)) {
    throw new AppError(`text has no "${FORMAT_NAME}" header`, 'backupErrors.notBackup');
  }
  if (content.version > FORMAT_VERSION) {
    throw new AppError(
      `Backup version ${content.version} is newer than ${FORMAT_VERSION}`,
      'backupErrors.newerVersion',
    );
  }
  if (Array.isArray(content.records)) assertEventCount(content.records.length);

  const { success, output, issues } = v.safeParse(backupSchema, content, { abortEarly: true });
  if (!success) throw createValidationError(issues[0]);
  output.records.forEach(assertGiftIdeaCount);
  return output;
}
