import { planAlerts } from '../../../src/domain/events/alerts';
import { createTestRecord } from '../../support/factories';
import { parseLocalTime, TIME_ZONES } from '../../support/time';

const SAME_DAY = [{ kind: 'sameDay' }];

function listFireTimes(events, now = '2027-01-09 10:00') {
  const records = events.map((fields) => createTestRecord({ reminders: SAME_DAY, ...fields }));
  return planAlerts(records, '09:00', parseLocalTime(now)).alerts.map((alert) => alert.fireAt);
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    [{ kind: 'sameDay' }, null, '2027-05-01 09:00'],
    [{ kind: 'sameDay' }, '14:00', '2027-05-01 14:00'],
    [{ kind: 'hourBefore' }, '00:30', '2027-04-30 23:30'],
    [{ kind: 'dayBefore' }, '14:00', '2027-04-30 14:00'],
    [{ kind: 'weekBefore' }, null, '2027-04-24 09:00'],
    [{ kind: 'customDays', days: 90 }, null, '2027-01-31 09:00'],
  ])('%j for 1 May with time %s fires at %s', (reminder, time, expectedTime) => {
    expect(listFireTimes([{ date: '2027-05-01', time, reminders: [reminder] }])).toEqual([
      parseLocalTime(expectedTime),
    ]);
  });

  test('an alert whose time has passed today is not planned', () => {
    const [firstFireTime] = listFireTimes([{ date: '2000-01-09', repeat: 'yearly' }]);

    expect(firstFireTime).toBe(parseLocalTime('2028-01-09 09:00'));
  });
});

test('alerts keep their wall-clock time in winter and in summer', () => {
  setTimeZone('Europe/Berlin');

  expect(listFireTimes([{ date: '2027-01-15' }, { date: '2027-07-15' }])).toEqual([
    Date.parse('2027-01-15T08:00Z'),
    Date.parse('2027-07-15T07:00Z'),
  ]);
});

test('a time that a clock change skips moves forward by the gap', () => {
  setTimeZone('America/New_York');

  expect(listFireTimes([{ date: '2027-03-14', time: '02:30' }])).toEqual([
    Date.parse('2027-03-14T03:30-04:00'),
  ]);
});

test('a time that a clock change repeats fires once, the first time', () => {
  setTimeZone('America/New_York');

  expect(listFireTimes([{ date: '2027-11-07', time: '01:30' }])).toEqual([
    Date.parse('2027-11-07T01:30-04:00'),
  ]);
});

test('one daily event fills all 60 alerts', () => {
  const event = { date: '1900-01-01', repeat: 'custom', intervalN: 1, intervalUnit: 'day' };

  expect(new Set(listFireTimes([event])).size).toBe(60);
});

test('20 birthdays from the 1960s give 60 future alerts', () => {
  const events = Array.from({ length: 20 }, (_, index) => ({
    date: `196${index % 10}-03-${index + 10}`,
    repeat: 'yearly',
  }));

  expect(listFireTimes(events).filter((fireAt) => fireAt > Date.now())).toHaveLength(60);
});

test('reminders with the same offset give one alert', () => {
  const reminders = [{ kind: 'dayBefore' }, { kind: 'customDays', days: 1 }];

  expect(listFireTimes([{ date: '2027-02-01', reminders }])).toHaveLength(1);
});

test('an hour-before reminder of an all-day event gives no alert', () => {
  expect(listFireTimes([{ date: '2027-02-01', reminders: [{ kind: 'hourBefore' }] }])).toEqual([]);
});

test.each([
  [60, false],
  [61, true],
])('with %i one-time alerts, hasMore is %s', (alertCount, expected) => {
  const records = Array.from({ length: alertCount }, () =>
    createTestRecord({ reminders: SAME_DAY }),
  );

  expect(planAlerts(records, '09:00', Date.now()).hasMore).toBe(expected);
});
