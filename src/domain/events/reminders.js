import { MAX_REMINDER_COUNT } from '../limits';
import { compareStrings } from './ordering';

export const PRESET_REMINDER_KINDS = ['sameDay', 'hourBefore', 'dayBefore', 'weekBefore'];
export const DEFAULT_REMINDER = { kind: 'sameDay', days: null };

const PRESET_OFFSET_DAYS = { sameDay: 0, hourBefore: 0, dayBefore: 1, weekBefore: 7 };

export function getOffsetDays({ kind, days }) {
  return kind === 'customDays' ? days : PRESET_OFFSET_DAYS[kind];
}

/** The nominal offset, for ordering and for finding duplicates. It ignores clock changes. */
export function getOffsetHours(reminder) {
  return reminder.kind === 'hourBefore' ? 1 : getOffsetDays(reminder) * 24;
}

export function hasSameOffset(first, second) {
  return getOffsetHours(first) === getOffsetHours(second);
}

export function includesOffset(reminders, reminder) {
  return reminders.some((candidate) => hasSameOffset(candidate, reminder));
}

function compareReminders(first, second) {
  return getOffsetHours(first) - getOffsetHours(second) || compareStrings(first.id, second.id);
}

/**
 * Returns the reminders in effect for a record, by ascending offset. Rows merged from several
 * devices can repeat an offset or exceed the limit; every device selects the same ones.
 */
export function getActiveReminders({ event, reminders }) {
  return reminders
    .filter(({ deleted, kind }) => !deleted && (kind !== 'hourBefore' || event.time !== null))
    .sort(compareReminders)
    .filter((reminder, index, sorted) => index === 0 || !hasSameOffset(reminder, sorted[index - 1]))
    .slice(0, MAX_REMINDER_COUNT);
}
