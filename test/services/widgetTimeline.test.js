import * as fc from 'fast-check';

import { generateDataSet } from '../../dev/data/generateDataSet';
import { addDays } from '../../src/domain/dates/calendarDate';
import { joinTime, toTimestamp } from '../../src/domain/dates/localTime';
import { compareOccurrences, findNextOccurrence } from '../../src/domain/dates/occurrences';
import { INTERVAL_UNITS, REPEATS } from '../../src/domain/events/schemas';
import { formatCountdown } from '../../src/i18n/eventText';
import { createTranslator } from '../../src/i18n/translator';
import { createTestSnapshot } from '../support/createTestSnapshot';
import { createEvent } from '../support/factories';
import { readWidgets } from '../support/readWidgets';
import { parseLocalTime, TIME_ZONES } from '../support/time';

const DAILY = { date: '2027-01-01', repeat: 'custom', intervalN: 1, intervalUnit: 'day' };
const TIMES = ['00:00', '00:01', '09:30', '09:31', '14:00', '23:59'];
const translator = createTranslator({ language: 'en' });

/** Returns the timestamps of `time` on `firstDate` and on each of the 60 days after it. */
function listDailyTimestamps(firstDate, time) {
  return Array.from({ length: 61 }, (_, index) => toTimestamp(addDays(firstDate, index), time));
}

function summarizeWidgets(snapshot, now) {
  const { featured, upcoming } = readWidgets(snapshot, now);
  return [featured, ...upcoming]
    .filter(Boolean)
    .map(({ title, start, countdownText }) => [title, parseLocalTime(start), countdownText]);
}

/** The reference for `summarizeWidgets`: what the app's screens compute at `now`. */
function summarizeApp(events, pinnedEventId, now) {
  const occurrences = events
    .map((event) => findNextOccurrence(event, now))
    .filter(Boolean)
    .sort(compareOccurrences);
  const featured = occurrences.find(({ event }) => event.id === pinnedEventId) ?? occurrences[0];

  return [featured, ...occurrences.slice(0, 3)].filter(Boolean).map((occurrence) => {
    const text = formatCountdown(translator, occurrence, now);
    return [occurrence.event.title, occurrence.startAt, /hour|minute/.test(text) ? null : text];
  });
}

function readFeatured(snapshot, localTime) {
  return readWidgets(snapshot, parseLocalTime(localTime)).featured;
}

test('a monthly event counts down and rolls over for 60 days, across a clock change', () => {
  setTimeZone('Europe/Berlin');
  jest.setSystemTime(parseLocalTime('2027-02-26 10:00'));
  const listDayCounts = (first, last) =>
    Array.from({ length: first - last + 1 }, (_, index) => `in ${first - index} days`);

  const snapshot = createTestSnapshot([{ date: '2027-01-31', repeat: 'monthly' }]);

  const texts = listDailyTimestamps('2027-02-26', '00:00').map(
    (timestamp) => readWidgets(snapshot, timestamp).featured.countdownText,
  );
  expect(texts).toEqual([
    ...['in 2 days', 'Tomorrow', 'Today'],
    ...[...listDayCounts(30, 2), 'Tomorrow', 'Today'],
    ...listDayCounts(29, 3),
  ]);
});

test.each([
  ['2027-01-09 23:59', 'Tomorrow'],
  ['2027-01-10 00:00', null],
  ['2027-01-10 13:59', null],
  ['2027-01-10 14:00', 'Now'],
  ['2027-01-10 14:01', 'in 31 days'],
])('at %s a monthly event of 10 January, 14:00 has countdownText %s', (localTime, expected) => {
  const snapshot = createTestSnapshot([{ date: '2027-01-10', time: '14:00', repeat: 'monthly' }]);

  expect(readFeatured(snapshot, localTime).countdownText).toBe(expected);
});

test('an event at a time that a clock change skips starts after the gap', () => {
  setTimeZone('Europe/Berlin');
  jest.setSystemTime(parseLocalTime('2027-03-20 10:00'));

  const snapshot = createTestSnapshot([{ date: '2027-03-28', time: '02:30' }]);

  expect(readFeatured(snapshot, '2027-03-28 03:30').countdownText).toBe('Now');
});

test('a move to a time zone where it is still yesterday counts from that day', () => {
  setTimeZone('Pacific/Auckland');
  jest.setSystemTime(parseLocalTime('2027-01-10 08:00'));
  const snapshot = createTestSnapshot([{ date: '2027-01-10' }]);

  setTimeZone('America/Los_Angeles');

  expect(readWidgets(snapshot, Date.now()).featured.countdownText).toBe('Tomorrow');
});

test('with 500 events the widgets agree with the app on each of the next 60 days', () => {
  const dataSet = generateDataSet({ eventCount: 500, seed: 1, now: Date.now() });
  const events = dataSet.events.map(createEvent);
  const timestamps = listDailyTimestamps('2027-01-09', '15:00');

  const snapshot = createTestSnapshot(events);

  expect(timestamps.map((now) => summarizeWidgets(snapshot, now))).toEqual(
    timestamps.map((now) => summarizeApp(events, null, now)),
  );
});

test.each(TIME_ZONES)(
  'a snapshot from Berlin agrees with the app in %s for 60 days',
  (timeZone) => {
    // New York, Berlin, Auckland and Cairo all change their clocks within these 60 days.
    const today = '2027-03-05';
    const eventFields = fc.record({
      date: fc.integer({ min: -70, max: 130 }).map((dayOffset) => addDays(today, dayOffset)),
      time: fc.constantFrom(null, null, ...TIMES),
      repeat: fc.constantFrom(...REPEATS),
      intervalN: fc.integer({ min: 1, max: 3 }),
      intervalUnit: fc.constantFrom(...INTERVAL_UNITS),
    });

    function compareWithApp(fieldSets, time) {
      const events = fieldSets.map((fields, index) =>
        createEvent({ ...fields, id: `${index}`, title: `Event ${index}` }),
      );
      setTimeZone('Europe/Berlin');
      jest.setSystemTime(toTimestamp(today, time));
      const snapshot = createTestSnapshot(events, { pinnedEventId: '2' });

      setTimeZone(timeZone);
      const timestamps = listDailyTimestamps(today, time);
      expect(timestamps.map((now) => summarizeWidgets(snapshot, now))).toEqual(
        timestamps.map((now) => summarizeApp(events, '2', now)),
      );
    }

    fc.assert(fc.property(fc.array(eventFields), fc.constantFrom(...TIMES), compareWithApp), {
      seed: 1,
      numRuns: 30,
    });
  },
);

test('a daily event takes one of the three rows', () => {
  const snapshot = createTestSnapshot([
    { ...DAILY, title: 'Walk', time: '18:00' },
    { title: 'Trip', date: '2027-06-01' },
  ]);

  const { upcoming } = readWidgets(snapshot, parseLocalTime('2027-03-10 12:00'));

  expect(upcoming.map(({ title }) => title)).toEqual(['Walk', 'Trip']);
});

test.each(['2027-01-07 23:59', '2027-03-12 00:00'])(
  'at %s, outside the timeline, the widgets ask for the app to be opened',
  (localTime) => {
    expect(readWidgets(createTestSnapshot([DAILY]), parseLocalTime(localTime))).toEqual({
      featured: null,
      upcoming: [],
      message: 'Open Yadgar to see your dates',
    });
  },
);

test('a timeline that would exceed 1,500 entries ends after its last complete day', () => {
  const events = Array.from({ length: 100 }, (_, index) => ({
    ...DAILY,
    time: joinTime({ hour: 1 + Math.floor(index / 5), minute: (index % 5) * 10 }),
  }));

  // A day has 201 entries, so 7 days fit, from 8 January on.
  expect(createTestSnapshot(events).timelineEnd).toBe('2027-01-15T00:00');
});
