/** The contents of the Calendar tab. `monthStart` is the date of a month's first day. */
import { addMonths, getMonthLength, joinDate, splitDate, toDayjs } from '../dates/calendarDate';
import { listOccurrenceDates } from '../dates/occurrences';
import { compareByTitle, compareStrings } from '../events/ordering';
import { MAX_YEAR, MIN_YEAR } from '../limits';

const WEEK_LENGTH = 7;
export const MAX_DOT_COUNT = 3;

function listMonthDates(monthStart) {
  const { year, month } = splitDate(monthStart);
  return Array.from({ length: getMonthLength(year, month) }, (_, index) =>
    joinDate({ year, month, day: index + 1 }),
  );
}

/** Whether the month `monthCount` months after `monthStart` is within the supported years. */
export function canAddMonths(monthStart, monthCount) {
  const { year } = splitDate(addMonths(monthStart, monthCount));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Returns the weekday of each column. Weekdays are 0 for Sunday to 6 for Saturday. */
export function listWeekdays(firstWeekday) {
  return Array.from({ length: WEEK_LENGTH }, (_, index) => (firstWeekday + index) % WEEK_LENGTH);
}

/** Returns the rows of the month grid: seven dates each, with null for a day of another month. */
export function listMonthWeeks(monthStart, firstWeekday) {
  const dates = listMonthDates(monthStart);
  const weekdays = listWeekdays(firstWeekday);
  const firstColumnIndex = weekdays.indexOf(toDayjs(monthStart).day());
  const weekCount = Math.ceil((firstColumnIndex + dates.length) / WEEK_LENGTH);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    weekdays.map(
      (_, columnIndex) => dates[weekIndex * WEEK_LENGTH + columnIndex - firstColumnIndex] ?? null,
    ),
  );
}

/** Orders the events of one day: all-day ones first, then by time, title and id. */
function compareDayEvents(first, second) {
  return compareStrings(first.time ?? '', second.time ?? '') || compareByTitle(first, second);
}

/** Maps every date of the month, in order, to the sorted `events` that occur on it. */
export function groupEventsByDate(events, monthStart) {
  const dates = listMonthDates(monthStart);
  const monthEnd = dates.at(-1);
  const monthEvents = events
    .map((event) => ({ event, occurrenceDates: listOccurrenceDates(event, monthStart, monthEnd) }))
    .filter(({ occurrenceDates }) => occurrenceDates.length > 0)
    .sort((first, second) => compareDayEvents(first.event, second.event));

  const eventsByDate = new Map(dates.map((date) => [date, []]));
  for (const { event, occurrenceDates } of monthEvents) {
    for (const date of occurrenceDates) eventsByDate.get(date).push(event);
  }
  return eventsByDate;
}

/** Returns `{ event, date }` per occurrence. Timestamps are computed only for mounted rows. */
export function createMonthRows(eventsByDate) {
  return [...eventsByDate].flatMap(([date, events]) => events.map((event) => ({ event, date })));
}

/**
 * Returns the category of each of a day's dots. Distinct categories come first, so that three
 * birthdays do not hide a wedding.
 */
export function selectDotCategories(events) {
  const categories = events.map((event) => event.category);
  const duplicates = categories.filter((category, index) => categories.indexOf(category) < index);
  return [...new Set(categories), ...duplicates].slice(0, MAX_DOT_COUNT);
}
