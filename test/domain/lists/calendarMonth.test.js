import {
  canAddMonths,
  createMonthRows,
  groupEventsByDate,
  listMonthWeeks,
  selectDotCategories,
} from '../../../src/domain/lists/calendarMonth';
import { createEvent } from '../../support/factories';
import { TIME_ZONES } from '../../support/time';

describe('listMonthWeeks', () => {
  test.each([
    ['Sunday', 5, 0],
    ['Monday', 4, 1],
    ['Saturday', 6, 6],
  ])('with weeks from %s, Friday has column index %i', (_, expectedIndex, firstWeekday) => {
    const [firstWeek] = listMonthWeeks('2027-01-01', firstWeekday);

    expect(firstWeek.indexOf('2027-01-01')).toBe(expectedIndex);
  });

  test.each([
    ['2027-02-01', 4],
    ['2027-01-01', 5],
    ['2027-05-01', 6],
  ])('the month of %s spans %i weeks', (monthStart, expectedCount) => {
    expect(listMonthWeeks(monthStart, 1)).toHaveLength(expectedCount);
  });

  test.each(TIME_ZONES)('a leap February ends on Tuesday the 29th in %s', (timeZone) => {
    setTimeZone(timeZone);

    const lastWeek = listMonthWeeks('2028-02-01', 1).at(-1);

    expect(lastWeek).toEqual(['2028-02-28', '2028-02-29', null, null, null, null, null]);
  });
});

describe('groupEventsByDate', () => {
  const EVERY_TWO_WEEKS = { repeat: 'custom', intervalN: 2, intervalUnit: 'week' };

  test.each([
    [{ date: '2027-01-31' }, '2027-01-01', ['2027-01-31']],
    [{ date: '2027-01-31' }, '2027-02-01', []],
    [{ date: '2000-08-01', repeat: 'yearly' }, '2010-08-01', ['2010-08-01']],
    [{ date: '2000-08-01', repeat: 'yearly' }, '1999-08-01', []],
    [{ date: '2000-02-29', repeat: 'yearly' }, '2027-02-01', ['2027-02-28']],
    [{ date: '2027-01-31', repeat: 'monthly' }, '2027-04-01', ['2027-04-30']],
    [
      { date: '2026-12-18', ...EVERY_TWO_WEEKS },
      '2027-01-01',
      ['2027-01-01', '2027-01-15', '2027-01-29'],
    ],
  ])('%j occurs in the month of %s on %j', (fields, monthStart, expectedDates) => {
    const rows = createMonthRows(groupEventsByDate([createEvent(fields)], monthStart));

    expect(rows.map((row) => row.date)).toEqual(expectedDates);
  });

  test('orders a day by time and then by title, with all-day events first', () => {
    const events = [
      { title: 'Dinner', time: '19:00' },
      { title: 'Alarm', time: '00:00' },
      { title: 'Sam' },
      { title: 'Dad' },
    ].map((fields) => createEvent({ date: '2027-01-10', ...fields }));

    const dayEvents = groupEventsByDate(events, '2027-01-01').get('2027-01-10');

    expect(dayEvents.map((event) => event.title)).toEqual(['Dad', 'Sam', 'Alarm', 'Dinner']);
  });
});

test.each([
  ['one dot per event', ['work', 'work'], ['work', 'work']],
  ['at most three dots', ['work', 'work', 'work', 'work'], ['work', 'work', 'work']],
  ['distinct categories first', ['work', 'work', 'work', 'other'], ['work', 'other', 'work']],
])('selectDotCategories returns %s', (_, categories, expectedCategories) => {
  const events = categories.map((category) => createEvent({ category }));

  expect(selectDotCategories(events)).toEqual(expectedCategories);
});

test.each([
  ['1900-02-01', -1, true],
  ['1900-01-01', -1, false],
  ['2200-11-01', 1, true],
  ['2200-12-01', 1, false],
])('canAddMonths(%s, %i) is %s', (monthStart, monthCount, expected) => {
  expect(canAddMonths(monthStart, monthCount)).toBe(expected);
});
