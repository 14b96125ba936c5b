import { compareByTitle } from '../events/ordering';
import { addDays, addMonths, countDays, countMonthBoundaries } from './calendarDate';
import { getLocalDate, MINUTE_MS, toTimestamp } from './localTime';

const DAYS = { addUnits: addDays, countUnits: countDays };
const MONTHS = { addUnits: addMonths, countUnits: countMonthBoundaries };

function getPeriod({ repeat, intervalN, intervalUnit }) {
  if (repeat === 'yearly') return { unit: MONTHS, length: 12 };
  if (repeat === 'monthly') return { unit: MONTHS, length: 1 };
  if (intervalUnit === 'month') return { unit: MONTHS, length: intervalN };
  return { unit: DAYS, length: intervalUnit === 'week' ? intervalN * 7 : intervalN };
}

/**
 * Returns the date of the first occurrence on or after `startDate`, or null if there is none.
 * It takes constant time and counts from `event.date`, so a short month never shifts later dates.
 */
export function findOccurrenceDate(event, startDate) {
  if (event.date >= startDate) return event.date;
  if (event.repeat === 'once') return null;

  const { unit, length } = getPeriod(event);
  const periodCount = Math.ceil(unit.countUnits(event.date, startDate) / length);
  const date = unit.addUnits(event.date, periodCount * length);
  return date >= startDate ? date : unit.addUnits(event.date, (periodCount + 1) * length);
}

/** Returns the date of the occurrence after the one on `occurrenceDate`, or null if there is none. */
export function findFollowingDate(event, occurrenceDate) {
  if (event.repeat === 'once') return null;

  const { unit, length } = getPeriod(event);
  return unit.addUnits(event.date, unit.countUnits(event.date, occurrenceDate) + length);
}

/** Returns the dates of all occurrences from `startDate` to `endDate`, both inclusive. */
export function listOccurrenceDates(event, startDate, endDate) {
  const dates = [];
  let date = findOccurrenceDate(event, startDate);
  while (date !== null && date <= endDate) {
    dates.push(date);
    date = findFollowingDate(event, date);
  }
  return dates;
}

/**
 * An occurrence is `{ event, date, startAt, endAt }`. A timed one lasts for its minute, and an
 * all-day one until midnight. `endAt` is exclusive.
 */
export function createOccurrence(event, date) {
  const startAt = toTimestamp(date, event.time ?? '00:00');
  const endAt = event.time === null ? toTimestamp(addDays(date, 1), '00:00') : startAt + MINUTE_MS;
  return { event, date, startAt, endAt };
}

export function hasPassed(occurrence, now) {
  return occurrence.endAt <= now;
}

/** Returns the first occurrence that has not passed at `now`, or null if there is none. */
export function findNextOccurrence(event, now) {
  let date = findOccurrenceDate(event, getLocalDate(now));
  while (date !== null) {
    const occurrence = createOccurrence(event, date);
    if (!hasPassed(occurrence, now)) return occurrence;
    date = findFollowingDate(event, date);
  }
  return null;
}

/** Returns the next occurrence or, for a one-time event that has passed, its only one. */
export function getCurrentOccurrence(event, now) {
  return findNextOccurrence(event, now) ?? createOccurrence(event, event.date);
}

export function compareOccurrences(first, second) {
  return first.startAt - second.startAt || compareByTitle(first.event, second.event);
}
