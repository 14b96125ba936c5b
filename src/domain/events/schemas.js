/** The rules for every value, declared once for the editor, storage, sync and imported files. */
import * as v from 'valibot';

import { isValidDate, splitDate } from '../dates/calendarDate';
import * as limits from '../limits';
import { isWithinLength } from '../text';
import { CATEGORIES } from './categories';
import { PRESET_REMINDER_KINDS } from './reminders';

export const REPEATS = ['once', 'yearly', 'monthly', 'custom'];
export const INTERVAL_UNITS = ['day', 'week', 'month'];
export const LANGUAGE_SETTINGS = ['system', 'en', 'ar', 'ckb'];
export const THEME_SETTINGS = ['system', 'light', 'dark'];

function createTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.check((text) => text.trim() !== '' && isWithinLength(text, maxLength)),
  );
}

function createIntegerSchema(minValue, maxValue) {
  return v.pipe(v.number(), v.integer(), v.minValue(minValue), v.maxValue(maxValue));
}

/** A rule that reads `field` and `otherField`, and is reported on `field`. */
function createFieldCheck(field, otherField, isValid) {
  return v.forward(v.partialCheck([[field], [otherField]], isValid), [field]);
}

const idSchema = v.pipe(v.string(), v.regex(/^[\w-]+$/), v.maxLength(limits.MAX_ID_LENGTH));
const timestampSchema = v.pipe(v.number(), v.safeInteger());
const timeSchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
const rowEntries = { id: idSchema, updatedAt: timestampSchema, deleted: v.boolean() };

export const reminderDaysSchema = createIntegerSchema(1, limits.MAX_REMINDER_DAYS);
export const giftIdeaTextSchema = createTextSchema(limits.MAX_GIFT_IDEA_LENGTH);

function createEventSchema(extraEntries) {
  return v.pipe(
    v.object({
      title: createTextSchema(limits.MAX_TITLE_LENGTH),
      date: v.pipe(v.string(), v.check(isValidDate)),
      time: v.nullable(timeSchema),
      category: v.picklist(CATEGORIES),
      repeat: v.picklist(REPEATS),
      intervalN: v.nullable(createIntegerSchema(1, limits.MAX_INTERVAL)),
      intervalUnit: v.nullable(v.picklist(INTERVAL_UNITS)),
      note: v.nullable(createTextSchema(limits.MAX_NOTE_LENGTH)),
      originYear: v.nullable(createIntegerSchema(limits.MIN_YEAR, limits.MAX_YEAR)),
      contactId: v.nullable(v.string()),
      ...extraEntries,
    }),
    createFieldCheck(
      'intervalN',
      'repeat',
      ({ repeat, intervalN, intervalUnit }) =>
        repeat !== 'custom' || (intervalN !== null && intervalUnit !== null),
    ),
    createFieldCheck(
      'originYear',
      'date',
      ({ originYear, date }) => originYear === null || originYear <= splitDate(date).year,
    ),
  );
}

function createReminderSchema(extraEntries) {
  return v.pipe(
    v.object({
      kind: v.picklist([...PRESET_REMINDER_KINDS, 'customDays']),
      days: v.nullable(reminderDaysSchema),
      ...extraEntries,
    }),
    v.check(({ kind, days }) => kind !== 'customDays' || days !== null),
  );
}

/** What the editor or an import supplies: an event's own fields, and its reminders. */
export const eventInputSchema = createEventSchema({
  reminders: v.pipe(v.array(createReminderSchema({})), v.maxLength(limits.MAX_REMINDER_COUNT)),
});

export const eventSchema = createEventSchema({ ...rowEntries, createdAt: timestampSchema });

export const reminderSchema = createReminderSchema({ ...rowEntries, eventId: idSchema });

export const giftIdeaSchema = v.object({
  ...rowEntries,
  eventId: idSchema,
  text: giftIdeaTextSchema,
  bought: v.boolean(),
  createdAt: timestampSchema,
});

export const recordSchema = v.object({
  event: eventSchema,
  reminders: v.array(reminderSchema),
  giftIdeas: v.array(giftIdeaSchema),
  unsentIds: v.array(v.string()),
});

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGE_SETTINGS),
  theme: v.picklist(THEME_SETTINGS),
  defaultReminderTime: timeSchema,
  syncEnabled: v.boolean(),
  lastSyncAt: v.nullable(timestampSchema),
  widgetEventId: v.nullable(idSchema),
});

/** Returns the names of the fields of `input` that break a rule of `eventInputSchema`. */
export function findInvalidFields(input) {
  const { issues = [] } = v.safeParse(eventInputSchema, input);
  return [...new Set(issues.map((issue) => issue.path[0].key))];
}
