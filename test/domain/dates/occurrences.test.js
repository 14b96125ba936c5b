import {
  findNextOccurrence,
  findOccurrenceDate,
  listOccurrenceDates,
} from '../../../src/domain/dates/occurrences';
import { createEvent } from '../../support/factories';
import { parseLocalTime, TIME_ZONES } from '../../support/time';

function createCustomEvent(date, intervalN, intervalUnit) {
  return createEvent({ date, repeat: 'custom', intervalN, intervalUnit });
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('29 February falls on the 28th in common years and returns in leap years', () => {
    const event = createEvent({ date: '2000-02-29', repeat: 'yearly' });

    expect(listOccurrenceDates(event, '2027-01-01', '2028-12-31')).toEqual([
      '2027-02-28',
      '2028-02-29',
    ]);
  });

  test('a monthly event of the 31st uses the last day of shorter months', () => {
    const event = createEvent({ date: '2027-01-31', repeat: 'monthly' });

    expect(listOccurrenceDates(event, '2027-02-01', '2027-04-30')).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  test.each([
    ['1900-01-01', 1, 'day', '2027-01-09'],
    ['2026-12-30', 2, 'week', '2027-01-13'],
    ['2026-08-31', 6, 'month', '2027-02-28'],
    ['2027-01-08', 999, 'day', '2029-10-03'],
  ])('from %s, every %i of unit %s next falls on %s', (date, intervalN, unit, expectedDate) => {
    expect(findOccurrenceDate(createCustomEvent(date, intervalN, unit), '2027-01-09')).toBe(
      expectedDate,
    );
  });

  test('no occurrence precedes the base date', () => {
    const event = createEvent({ date: '2030-06-01', repeat: 'yearly' });

    expect(findOccurrenceDate(event, '2027-01-01')).toBe('2030-06-01');
  });

  test.each([
    [null, '2027-01-09 23:59', '2027-01-09'],
    [null, '2027-01-10 00:00', '2028-01-09'],
    ['14:00', '2027-01-09 14:00:59', '2027-01-09'],
    ['14:00', '2027-01-09 14:01', '2028-01-09'],
  ])('with time %s, at %s the next occurrence is on %s', (time, now, expectedDate) => {
    const event = createEvent({ date: '2020-01-09', time, repeat: 'yearly' });

    expect(findNextOccurrence(event, parseLocalTime(now)).date).toBe(expectedDate);
  });

  test('a one-time event that has passed has no next occurrence', () => {
    const event = createEvent({ date: '2027-01-09', time: '08:00' });

    expect(findNextOccurrence(event, parseLocalTime('2027-01-09 08:01'))).toBeNull();
  });
});
