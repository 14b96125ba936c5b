import { generateDataSet } from '../../dev/data/generateDataSet';
import { createTestSnapshot } from '../support/createTestSnapshot';
import { readWidgets } from '../support/readWidgets';
import { parseLocalTime } from '../support/time';

const THREE_EVENTS = [
  { id: 'dinner', title: 'Dinner', date: '2027-01-10' },
  { id: 'exam', title: 'Exam', date: '2027-01-15' },
  { id: 'trip', title: 'Trip', date: '2027-02-01' },
];

test('an occurrence has the link, the texts and the badge of its event', () => {
  const { occurrences } = createTestSnapshot([
    {
      id: 'lana',
      title: 'Lana & Aram',
      category: 'anniversary',
      date: '2017-01-14',
      time: '19:30',
      repeat: 'yearly',
      originYear: 2017,
    },
  ]);

  expect(occurrences[0]).toEqual({
    url: 'yadgar://event/lana',
    title: 'Lana & Aram',
    category: 'anniversary',
    start: '2027-01-14T19:30',
    dateText: 'Thu, 14 Jan · 19:30',
    compactDateText: '14 January · 19:30',
    ageText: '10th anniversary',
    isMilestone: true,
  });
});

test('the day after a birthday shows the next year and age', () => {
  const snapshot = createTestSnapshot([
    { category: 'birthday', date: '2000-01-10', repeat: 'yearly', originYear: 2000 },
  ]);

  expect(readWidgets(snapshot, parseLocalTime('2027-01-11 00:00')).featured).toMatchObject({
    countdownText: 'in 11 months',
    dateText: 'Mon, 10 Jan 2028',
    ageText: 'Turns 28',
  });
});

test('a title keeps its characters', () => {
  const title = '%{when} $& <b> **%@** "\\';

  expect(createTestSnapshot([{ title }]).occurrences[0].title).toBe(title);
});

test('the pinned event is featured before a nearer one', () => {
  const snapshot = createTestSnapshot(THREE_EVENTS, { pinnedEventId: 'exam' });

  expect(readWidgets(snapshot, Date.now()).featured.title).toBe('Exam');
});

test('the nearest event is featured once the pinned one has passed', () => {
  const snapshot = createTestSnapshot(THREE_EVENTS, { pinnedEventId: 'exam' });

  expect(readWidgets(snapshot, parseLocalTime('2027-01-16 00:00')).featured.title).toBe('Trip');
});

test('a pin does not change the order of the next three events', () => {
  const snapshot = createTestSnapshot(THREE_EVENTS, { pinnedEventId: 'trip' });

  const { upcoming } = readWidgets(snapshot, Date.now());

  expect(upcoming.map(({ title }) => title)).toEqual(['Dinner', 'Exam', 'Trip']);
});

test('the widgets show the empty state once the last event has passed', () => {
  const snapshot = createTestSnapshot(THREE_EVENTS);

  const { message } = readWidgets(snapshot, parseLocalTime('2027-02-02 00:00'));

  expect(message).toBe('Add a date in the app');
});

test.each([
  ['en', 'in 3 days'],
  ['ar', 'بعد ٣ أيام'],
  ['ckb', '٣ ڕۆژی تر'],
])('the countdown in %s reads "%s"', (language, expected) => {
  const snapshot = createTestSnapshot([{ date: '2027-01-12' }], { language });

  expect(readWidgets(snapshot, Date.now()).featured.countdownText).toBe(expected);
});

test.each([
  ['en', { localeIdentifier: 'en', isRightToLeft: false, usesTimerStyle: false }],
  ['ar', { localeIdentifier: 'ar@numbers=arab', isRightToLeft: true, usesTimerStyle: false }],
  ['ckb', { localeIdentifier: 'ckb@numbers=arab', isRightToLeft: true, usesTimerStyle: true }],
])('the snapshot describes the digits and the direction of %s', (language, expected) => {
  expect(createTestSnapshot([], { language }).language).toEqual(expected);
});

test('the snapshot of 5,000 events is under 200 kB', () => {
  const { events } = generateDataSet({ eventCount: 5000, seed: 1, now: Date.now() });

  const json = JSON.stringify(createTestSnapshot(events, { language: 'ckb' }));

  expect(Buffer.byteLength(json)).toBeLessThan(200_000);
});
