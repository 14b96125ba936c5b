import { fireEvent, screen } from '@testing-library/react-native';

import { listCardTitles } from '../support/eventCards';
import { advanceTime, pressControl, renderApp, resumeAppAt } from '../support/renderApp';
import { finishTransition, fireSwipe } from '../support/swipe';
import { parseLocalTime } from '../support/time';

const EVENTS = [
  { id: 'trip', title: 'Trip', date: '2026-11-29' },
  { id: 'review', title: 'Review', date: '2027-01-06' },
];

// The test window is 750 points wide.
const SHORT_SWIPE = { translationX: -100 };
const FULL_SWIPE = { translationX: -600 };

function renderPast(config) {
  return renderApp({ url: '/past', events: EVENTS, ...config });
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

async function deleteByAccessibilityAction(title) {
  fireEvent(screen.getByLabelText(new RegExp(`^${title},`)), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime(0);
}

describe('the list', () => {
  test('has no repeating or future event', async () => {
    await renderPast({
      events: [{ date: '2020-01-01', repeat: 'yearly' }, { date: '2027-01-10' }],
    });

    expect(screen.getByRole('heading', { name: 'No past events' })).toBeOnTheScreen();
  });

  test('is ordered newest first', async () => {
    await renderPast();

    expect(listCardTitles()).toEqual(['Review', 'Trip']);
  });

  test('gains an all-day event at midnight', async () => {
    const { services } = await renderPast({ events: [{ date: '2027-01-09' }] });

    await resumeAppAt(services, parseLocalTime('2027-01-10 00:00'));

    expect(screen.getByText('1 day ago')).toBeOnTheScreen();
  });
});

describe('swiping', () => {
  test.each([
    ['en', -100, 'Delete'],
    ['ar', 100, 'حذف'],
  ])('in language %s, by %i points, reveals Delete', async (language, translationX, label) => {
    await renderPast({ settings: { language } });

    await fireSwipe('past-row-review', { translationX });

    expect(queryButton(label)).toBeOnTheScreen();
  });

  test('across the row deletes the event', async () => {
    await renderPast();

    await fireSwipe('past-row-review', FULL_SWIPE);

    expect(listCardTitles()).toEqual(['Trip']);
  });

  test.each([
    ['towards the end edge', { translationX: 600 }],
    ['a short distance at speed', { ...SHORT_SWIPE, velocityX: -9000 }],
    ['across the row and back', { ...FULL_SWIPE, velocityX: 3000 }],
    ['until the system cancels the touch', { ...FULL_SWIPE, isCancelled: true }],
  ])('%s deletes nothing', async (_, swipe) => {
    await renderPast();

    await fireSwipe('past-row-review', swipe);

    expect(listCardTitles()).toEqual(['Review', 'Trip']);
  });

  test('a second row closes the first', async () => {
    await renderPast();
    await fireSwipe('past-row-review', SHORT_SWIPE);

    await fireSwipe('past-row-trip', SHORT_SWIPE);

    expect(screen.getAllByRole('button', { name: 'Delete' })).toHaveLength(1);
  });
});

describe('an open row', () => {
  beforeEach(async () => {
    await renderPast();
    await fireSwipe('past-row-review', SHORT_SWIPE);
  });

  test('closes when its card is pressed', async () => {
    await pressControl(/^Review,/);

    expect(screen).toHavePathname('/past');
    expect(queryButton('Delete')).toBeNull();
  });

  test('closes when the list scrolls', () => {
    fireEvent(screen.getByText('Trip'), 'scrollBeginDrag');

    expect(queryButton('Delete')).toBeNull();
  });

  test('deletes one event on a double tap', async () => {
    await pressControl('Delete');
    await pressControl('Delete');
    await finishTransition();

    expect(screen.getByText('Deleted “Review”')).toBeOnTheScreen();
  });
});

describe('undo', () => {
  test.each([
    [4999, 1],
    [5000, 0],
  ])('after %i ms has %i button', async (elapsedMs, expectedCount) => {
    await renderPast();
    await deleteByAccessibilityAction('Review');

    await advanceTime(elapsedMs);

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
  });

  test('restores both of two successive deletions, until 5 seconds after the second', async () => {
    await renderPast();
    await deleteByAccessibilityAction('Review');
    await advanceTime(4000);
    await deleteByAccessibilityAction('Trip');
    await advanceTime(4000);

    await pressControl('Undo');

    expect(listCardTitles()).toEqual(['Review', 'Trip']);
  });

  test('does not restore a deletion that has timed out', async () => {
    await renderPast();
    await deleteByAccessibilityAction('Review');
    await advanceTime(5000);
    await deleteByAccessibilityAction('Trip');

    await pressControl('Undo');

    expect(listCardTitles()).toEqual(['Trip']);
  });

  test('restores the reminders', async () => {
    await renderPast({ reminders: [{ eventId: 'review', kind: 'weekBefore' }] });
    await deleteByAccessibilityAction('Review');

    await pressControl('Undo');

    await pressControl(/^Review,/);
    expect(screen.getByText('1 week before')).toBeOnTheScreen();
  });

  test('restores the widget pin', async () => {
    const { stores } = await renderPast({ settings: { widgetEventId: 'review' } });
    await deleteByAccessibilityAction('Review');
    await advanceTime(4000);

    await pressControl('Undo');

    expect(stores.settings.getState().widgetEventId).toBe('review');
  });
});

describe('when storage fails', () => {
  test('a deletion keeps the event and shows an error', async () => {
    const { services } = await renderPast();
    services.storage.isFailing = true;

    await fireSwipe('past-row-review', FULL_SWIPE);

    expect(listCardTitles()).toEqual(['Review', 'Trip']);
    expect(services.toast.messages).toEqual(['That didn’t work. Please try again.']);
  });

  test('an undo can be retried', async () => {
    const { services } = await renderPast();
    await deleteByAccessibilityAction('Review');
    services.storage.isFailing = true;
    await pressControl('Undo');
    services.storage.isFailing = false;

    await pressControl('Undo');

    expect(listCardTitles()).toContain('Review');
  });
});
