import * as fc from 'fast-check';
import { RRule } from 'rrule';

import {
  getEntryPeriod,
  planAndroidEntries,
  planIosEntries,
} from '../../src/domain/calendarEntries';
import { addMonths, clampDate } from '../../src/domain/dates/calendarDate';
import { findOccurrenceDate, listOccurrenceDates } from '../../src/domain/dates/occurrences';
import { createEvent } from '../support/factories';
import { parseLocalTime } from '../support/time';

/** Returns the first occurrence on or after `today` of an event with `fields`. */
function createNextOccurrence(fields, today = '2027-01-09') {
  const event = createEvent(fields);
  return { event, date: findOccurrenceDate(event, today) };
}

/** Expands an entry as an RFC 5545 calendar does, which always shows the start date. */
function expandEntry({ date, recurrenceRule }, endDate) {
  if (recurrenceRule === null) return [date];
  const rule = new RRule({
    dtstart: new Date(date),
    freq: RRule[recurrenceRule.frequency.toUpperCase()],
    interval: recurrenceRule.interval ?? 1,
    count: recurrenceRule.occurrence,
    bymonthday: recurrenceRule.daysOfTheMonth,
    byyearday: recurrenceRule.daysOfTheYear,
    bysetpos: recurrenceRule.setPositions,
    until: recurrenceRule.occurrence === undefined ? new Date(endDate) : undefined,
  });
  return [...new Set([date, ...rule.all().map((start) => start.toISOString().slice(0, 10))])];
}

const occurrenceArbitrary = fc
  .record({
    // 2096 starts series that cross 2100, which is not a leap year.
    year: fc.constantFrom(2000, 2026, 2027, 2028, 2096),
    month: fc.oneof(fc.constant(2), fc.integer({ min: 1, max: 12 })),
    day: fc.constantFrom(1, 28, 29, 30, 31),
    repeat: fc.constantFrom('yearly', 'monthly'),
    elapsedMonthCount: fc.integer({ min: 0, max: 50 }),
  })
  .map(({ repeat, elapsedMonthCount, ...dateParts }) => {
    const date = clampDate(dateParts);
    return createNextOccurrence({ date, repeat }, addMonths(date, elapsedMonthCount));
  });

describe.each([
  ['iOS', planIosEntries],
  ['Android', planAndroidEntries],
])('on %s', (_, planEntries) => {
  test('the entries expand to exactly the dates that the app shows', () => {
    const property = fc.property(occurrenceArbitrary, (occurrence) => {
      const { event, date } = occurrence;
      const endDate = addMonths(date, 50 * 12);

      const dates = planEntries(occurrence).flatMap((entry) => expandEntry(entry, endDate));

      expect(dates.sort()).toEqual(listOccurrenceDates(event, date, endDate));
    });

    fc.assert(property, { seed: 4, numRuns: 100 });
  });

  test('a one-time event is one entry without a rule', () => {
    expect(planEntries(createNextOccurrence({ date: '2027-03-01' }))).toEqual([
      { date: '2027-03-01', recurrenceRule: null },
    ]);
  });

  test('a custom repeat is its next occurrence only', () => {
    const fields = { date: '2027-01-01', repeat: 'custom', intervalN: 2, intervalUnit: 'week' };

    expect(planEntries(createNextOccurrence(fields))).toEqual([
      { date: '2027-01-15', recurrenceRule: null },
    ]);
  });

  test('a rule does not start on a date whose time a clock change skips', () => {
    setTimeZone('America/New_York');
    const fields = { date: '2027-03-14', time: '02:30', repeat: 'monthly' };

    expect(planEntries(createNextOccurrence(fields))).toMatchObject([
      { date: '2027-03-14', recurrenceRule: null },
      { date: '2027-04-14', recurrenceRule: { frequency: 'monthly' } },
    ]);
  });
});

test('on iOS, 29 February is one yearly rule for the last day of February', () => {
  expect(planIosEntries(createNextOccurrence({ date: '2000-02-29', repeat: 'yearly' }))).toEqual([
    { date: '2027-02-28', recurrenceRule: { frequency: 'yearly', daysOfTheYear: [-307] } },
  ]);
});

test.each([
  ['yearly', '1990-04-15', 1],
  ['yearly', '2000-02-29', 4],
  ['monthly', '2027-01-28', 1],
  ['monthly', '2027-01-29', 4],
  ['monthly', '2027-01-30', 5],
  ['monthly', '2027-01-31', 9],
])('on Android, %s from %s has an entry count of %i', (repeat, date, expectedCount) => {
  expect(planAndroidEntries(createNextOccurrence({ date, repeat }))).toHaveLength(expectedCount);
});

test.each([
  ['14:00', '2027-01-21 15:00'],
  ['23:30', '2027-01-22 00:00'],
])('an entry at %s ends at %s', (time, expectedEnd) => {
  expect(getEntryPeriod('2027-01-21', time).endAt).toBe(parseLocalTime(expectedEnd));
});
