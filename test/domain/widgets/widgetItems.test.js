import { addDays } from '../../../src/domain/dates/calendarDate';
import { listWidgetItems } from '../../../src/domain/widgets/widgetItems';
import { createEvent } from '../../support/factories';

/** The events `a` to `l`, on consecutive days, most distant first. */
const TWELVE_EVENTS = [...'abcdefghijkl']
  .map((id, index) => createEvent({ id, date: addDays('2027-01-10', index) }))
  .reverse();

function joinItemIds(events, pinnedEventId) {
  return listWidgetItems(events, pinnedEventId, Date.now())
    .map(({ eventId }) => eventId)
    .join('');
}

test.each([
  [null, '2027-03-20T21:00:00Z', true],
  ['14:00', '2027-03-21T11:00:00Z', false],
])('an event with time %s has its next start as nextAt', (time, expectedStart, allDay) => {
  setTimeZone('Asia/Baghdad');
  const fields = { title: 'Newroz', category: 'holiday' };
  const event = createEvent({ ...fields, id: 'a', date: '2020-03-21', repeat: 'yearly', time });

  expect(listWidgetItems([event], null, Date.now())).toEqual([
    { ...fields, eventId: 'a', nextAt: Date.parse(expectedStart), allDay },
  ]);
});

test('the items are the ten nearest events, in order', () => {
  expect(joinItemIds(TWELVE_EVENTS, null)).toBe('abcdefghij');
});

test('a pinned event beyond the ten nearest replaces the tenth', () => {
  expect(joinItemIds(TWELVE_EVENTS, 'k')).toBe('abcdefghik');
});

test('a pinned event among the ten nearest appears once', () => {
  expect(joinItemIds(TWELVE_EVENTS, 'c')).toBe('abcdefghij');
});

test('a passed event is no item, even if it is pinned', () => {
  expect(joinItemIds([createEvent({ id: 'a', date: '2027-01-08' })], 'a')).toBe('');
});
