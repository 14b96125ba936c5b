/** Compares the date rules with a reference that tests every day in turn and shares no code. */
import * as fc from 'fast-check';

import { listOccurrenceDates } from '../../../src/domain/dates/occurrences';
import { planAlerts } from '../../../src/domain/events/alerts';
import { createTestRecord } from '../../support/factories';
import { parseLocalTime, TIME_ZONES } from '../../support/time';

const DAY_MS = 86_400_000;
const HORIZON_DAY_COUNT = 800;
const OPTIONS = { seed: 20270109, numRuns: 100 };

const toDayNumber = (date) => Date.parse(date) / DAY_MS;
const toDateText = (dayNumber) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);

function isOccurrenceDay({ date, repeat, intervalN, intervalUnit }, dayNumber) {
  const dayCount = dayNumber - toDayNumber(date);
  if (dayCount <= 0 || repeat === 'once') return dayCount === 0;
  if (intervalUnit === 'day') return dayCount % intervalN === 0;
  if (intervalUnit === 'week') return dayCount % (7 * intervalN) === 0;

  const base = new Date(date);
  const day = new Date(dayNumber * DAY_MS);
  const monthCount =
    (day.getUTCFullYear() - base.getUTCFullYear()) * 12 + day.getUTCMonth() - base.getUTCMonth();
  if (monthCount % { yearly: 12, monthly: 1, custom: intervalN }[repeat] !== 0) return false;

  const isLastDayOfMonth = new Date((dayNumber + 1) * DAY_MS).getUTCDate() === 1;
  return isLastDayOfMonth
    ? day.getUTCDate() <= base.getUTCDate()
    : day.getUTCDate() === base.getUTCDate();
}

function listReferenceDays(event, firstDay, dayCount) {
  return Array.from({ length: dayCount + 1 }, (_, index) => firstDay + index).filter((dayNumber) =>
    isOccurrenceDay(event, dayNumber),
  );
}

function getReferenceFireTime({ time }, { kind, days }, dayNumber) {
  const offsetDays = { dayBefore: 1, weekBefore: 7, customDays: days }[kind] ?? 0;
  const instant = parseLocalTime(`${toDateText(dayNumber - offsetDays)} ${time ?? '09:00'}`);
  return kind === 'hourBefore' ? instant - 3_600_000 : instant;
}

function createDayArbitrary(firstDate, lastDate) {
  return fc.integer({ min: toDayNumber(firstDate), max: toDayNumber(lastDate) });
}

const todayArbitrary = createDayArbitrary('2026-01-01', '2029-12-31');
const timeArbitrary = fc.constantFrom(
  '00:00',
  '00:30',
  '01:30',
  '02:30',
  '09:00',
  '14:00',
  '23:30',
);
const repeatArbitrary = fc.oneof(
  fc.record({ repeat: fc.constantFrom('once', 'yearly', 'monthly') }),
  fc.record({
    repeat: fc.constant('custom'),
    intervalN: fc.oneof(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 999 })),
    intervalUnit: fc.constantFrom('day', 'week', 'month'),
  }),
);
const recordArbitrary = fc
  .record({
    date: fc.oneof(
      createDayArbitrary('1900-01-01', '2030-12-31').map(toDateText),
      todayArbitrary.map(toDateText),
      fc.constantFrom('2000-02-29', '2025-01-29', '2025-01-30', '2025-01-31'),
    ),
    time: fc.option(timeArbitrary, { freq: 2 }),
    repeatFields: repeatArbitrary,
    kinds: fc.subarray(['sameDay', 'hourBefore', 'dayBefore', 'weekBefore', 'customDays']),
    days: fc.integer({ min: 8, max: 365 }),
  })
  .map(({ date, time, repeatFields, kinds, days }) => {
    const reminders = kinds
      .filter((kind) => kind !== 'hourBefore' || time !== null)
      .map((kind) => ({ kind, days: kind === 'customDays' ? days : null }));
    return createTestRecord({ date, time, ...repeatFields, reminders });
  });

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('occurrences equal the day-by-day reference', () => {
    const property = fc.property(recordArbitrary, todayArbitrary, ({ event }, today) => {
      const dates = listOccurrenceDates(
        event,
        toDateText(today),
        toDateText(today + HORIZON_DAY_COUNT),
      );

      expect(dates).toEqual(listReferenceDays(event, today, HORIZON_DAY_COUNT).map(toDateText));
    });
    fc.assert(property, OPTIONS);
  });

  test('the planned alerts equal the nearest 60 of the day-by-day reference', () => {
    const recordsArbitrary = fc.array(recordArbitrary, { minLength: 1, maxLength: 3 });
    const property = fc.property(
      recordsArbitrary,
      todayArbitrary,
      timeArbitrary,
      (records, today, time) => {
        const now = parseLocalTime(`${toDateText(today)} ${time}`);
        const isWithinHorizon = (fireAt) => fireAt < now + HORIZON_DAY_COUNT * DAY_MS;
        const expectedTimes = records
          .flatMap(({ event, reminders }) =>
            listReferenceDays(event, today - 1, HORIZON_DAY_COUNT + 368).flatMap((dayNumber) =>
              reminders.map((reminder) => getReferenceFireTime(event, reminder, dayNumber)),
            ),
          )
          .filter((fireAt) => fireAt > now && isWithinHorizon(fireAt))
          .sort((first, second) => first - second)
          .slice(0, 60);

        const { alerts } = planAlerts(records, '09:00', now);

        expect(alerts.map((alert) => alert.fireAt).filter(isWithinHorizon)).toEqual(expectedTimes);
      },
    );
    fc.assert(property, { ...OPTIONS, numRuns: 40 });
  });
});
