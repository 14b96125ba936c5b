/**
 * Converts an event to device calendar entries that show the same dates as the app. An entry is
 * `{ date, recurrenceRule }`; the rule is null or has expo-calendar's fields.
 *
 * A plain RFC 5545 rule skips a month that lacks the start day, where the app uses the last day.
 */
import { addDays, addMonths, splitDate } from './dates/calendarDate';
import { getLocalTime, HOUR_MS, toTimestamp } from './dates/localTime';
import { listOccurrenceDates } from './dates/occurrences';

/** How many years the rules with an occurrence count cover. */
const HORIZON_YEARS = 50;

/** Counted from the end of the year, the last day of February has one index in every year. */
const LAST_DAY_OF_FEBRUARY = -307;

const MONTH_END_SELECTORS = {
  29: { daysOfTheMonth: [28, 29], setPositions: [-1] },
  30: { daysOfTheMonth: [28, 29, 30], setPositions: [-1] },
  31: { daysOfTheMonth: [-1] },
};

function listExportedDates({ event, date }) {
  if (event.repeat === 'once' || event.repeat === 'custom') return [date];
  return listOccurrenceDates(event, date, addMonths(date, HORIZON_YEARS * 12));
}

function isTimeSkipped({ time }, date) {
  return time !== null && getLocalTime(toTimestamp(date, time)) !== time;
}

/**
 * Returns the entries for `dates`, which `createRule(dateCount)` generates from the first one. A
 * first date on which a clock change moves the time gets its own entry, since a rule that starts
 * there would repeat the moved time.
 */
function createSeries(event, dates, createRule) {
  const [date, ...laterDates] = dates;
  if (laterDates.length === 0) return [{ date, recurrenceRule: null }];
  if (isTimeSkipped(event, date)) {
    return [{ date, recurrenceRule: null }, ...createSeries(event, laterDates, createRule)];
  }
  return [{ date, recurrenceRule: createRule(dates.length) }];
}

function getDaySelectors(event) {
  if (event.repeat === 'monthly') return MONTH_END_SELECTORS[splitDate(event.date).day] ?? {};
  return event.date.endsWith('-02-29') ? { daysOfTheYear: [LAST_DAY_OF_FEBRUARY] } : {};
}

/** EventKit can select the last day of a month, so one unbounded rule covers every date. */
export function planIosEntries(occurrence) {
  const { event } = occurrence;
  return createSeries(event, listExportedDates(occurrence), () => ({
    frequency: event.repeat,
    ...getDaySelectors(event),
  }));
}

/** Returns the plain rule that generates `date`. Dates with the same `seriesKey` share an entry. */
function classifyDate(event, date) {
  const { year, month, day } = splitDate(date);
  if (day === splitDate(event.date).day) {
    return { seriesKey: 'unclamped', rule: { frequency: event.repeat, interval: 1 } };
  }
  if (month !== 2) return { seriesKey: `${month}`, rule: { frequency: 'yearly', interval: 1 } };
  return { seriesKey: `${month}-${day}/${year % 4}`, rule: { frequency: 'yearly', interval: 4 } };
}

/**
 * On Android a rule has only a frequency, an interval and an end, so the clamped dates form series
 * of their own. Each rule has a count, because an unbounded all-day one fails (expo/expo#41873).
 */
export function planAndroidEntries(occurrence) {
  const { event } = occurrence;
  const seriesByKey = new Map();
  for (const date of listExportedDates(occurrence)) {
    const { seriesKey, rule } = classifyDate(event, date);
    if (!seriesByKey.has(seriesKey)) seriesByKey.set(seriesKey, { rule, dates: [] });
    seriesByKey.get(seriesKey).dates.push(date);
  }
  return [...seriesByKey.values()].flatMap(({ rule, dates }) =>
    createSeries(event, dates, (dateCount) => ({ ...rule, occurrence: dateCount })),
  );
}

/** A timed entry lasts an hour, or until midnight if that is sooner, so it shows on one day. */
export function getEntryPeriod(date, time) {
  const startAt = toTimestamp(date, time);
  return { startAt, endAt: Math.min(startAt + HOUR_MS, toTimestamp(addDays(date, 1), '00:00')) };
}
