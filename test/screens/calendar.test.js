import { screen, within } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';

import { DaySheet } from '../../src/components/calendar/DaySheet';
import { listCardTitles } from '../support/eventCards';
import { enterText, pressControl, renderApp, resumeAppAt } from '../support/renderApp';
import { fireSwipe } from '../support/swipe';
import { parseLocalTime } from '../support/time';

const EVENTS = [
  { title: 'Rent', date: '2026-10-31', repeat: 'monthly' },
  { id: 'review', title: 'Review', category: 'work', date: '2027-01-14', time: '10:30' },
  { title: 'Sam', category: 'birthday', date: '2000-01-14', repeat: 'yearly' },
  { title: 'Dad', category: 'birthday', date: '1960-12-05', repeat: 'yearly', originYear: 1960 },
];

function renderCalendar(config) {
  return renderApp({ url: '/calendar', events: EVENTS, ...config });
}

function getDayQueries(label) {
  return within(screen.getByLabelText(label));
}

function getSheetQueries() {
  return within(screen.UNSAFE_getByType(DaySheet));
}

describe('the grid', () => {
  test('marks today', async () => {
    await renderCalendar();

    expect(screen.getByLabelText('Saturday, 9 January, today, no events')).toBeOnTheScreen();
  });

  test('starts the week on the first weekday of the device', async () => {
    await renderCalendar({ localeInfo: { firstWeekday: 6 } });

    const initials = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });

    expect(initials.map((initial) => initial.props.children).join('')).toBe('SSMTWTF');
  });

  test('draws a dot in the category colour for each occurrence', async () => {
    await renderCalendar();

    const dots = getDayQueries('Thursday, 14 January, 2 events').UNSAFE_getAllByType(Circle);

    expect(dots.map((dot) => dot.props.fill)).toEqual(['#E86B6B', '#5B8DD9']);
  });

  test.each([
    [3, 0],
    [4, 1],
  ])('for %i events on a day draws %i plus sign', async (eventCount, expectedCount) => {
    await renderCalendar({ events: Array(eventCount).fill({ date: '2027-01-14' }) });

    const plusSigns = getDayQueries(/^Thursday, 14 January/).UNSAFE_queryAllByType(Path);

    expect(plusSigns).toHaveLength(expectedCount);
  });

  test('shows the occurrences of a past month', async () => {
    await renderCalendar();

    await pressControl('Previous month');

    expect(screen.getByLabelText('Saturday, 5 December, 1 event')).toBeOnTheScreen();
  });
});

describe('the month list', () => {
  test('has the occurrences of the month in order', async () => {
    await renderCalendar();

    expect(listCardTitles()).toEqual(['Sam', 'Review', 'Rent']);
  });

  test('shows the age reached in the visible month', async () => {
    await renderCalendar();

    await pressControl('Previous month');

    expect(screen.getByText('Turned 66')).toBeOnTheScreen();
  });

  test('says when the month has no event', async () => {
    await renderCalendar({ events: [{ date: '2027-02-01' }] });

    expect(screen.getByText('Nothing this month')).toBeOnTheScreen();
  });
});

describe('the visible month', () => {
  test.each([
    ['Next month', 'February 2027'],
    ['Previous month', 'December 2026'],
  ])('after "%s" is %s', async (label, expectedTitle) => {
    await renderCalendar();

    await pressControl(label);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test.each([
    ['en', { translationX: -100 }, 'February 2027'],
    ['en', { translationX: 100 }, 'December 2026'],
    ['en', { translationX: -20 }, 'January 2027'],
    ['en', { translationX: -20, velocityX: -900 }, 'February 2027'],
    ['ar', { translationX: 100 }, 'فبراير ٢٠٢٧'],
  ])('in language %s after the swipe %j is %s', async (language, swipe, expectedTitle) => {
    await renderCalendar({ settings: { language } });

    await fireSwipe('month-grid', swipe);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('stops at the last supported month', async () => {
    jest.setSystemTime(parseLocalTime('2200-12-05 10:00'));
    await renderCalendar({ events: [] });

    await fireSwipe('month-grid', { translationX: -100 });

    expect(screen.getByText('December 2200')).toBeOnTheScreen();
  });

  test('is the current one after Today', async () => {
    await renderCalendar();
    await pressControl('Next month');

    await pressControl('Today');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  test('follows the date into a new month, even while a day is open', async () => {
    const { services } = await renderCalendar();
    await pressControl(/^Thursday, 14 January/);

    await resumeAppAt(services, parseLocalTime('2027-02-01 00:00'));

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });
});

describe('the day sheet', () => {
  test('lists the occurrences of its day', async () => {
    await renderCalendar();

    await pressControl(/^Thursday, 14 January/);

    expect(listCardTitles(getSheetQueries())).toEqual(['Sam', 'Review']);
  });

  test('says when the day has no event', async () => {
    await renderCalendar();

    await pressControl(/^Tuesday, 12 January/);

    expect(screen.getByText('Nothing on this day')).toBeOnTheScreen();
  });

  test('opens Event Detail from a card', async () => {
    await renderCalendar();
    await pressControl(/^Thursday, 14 January/);

    await pressControl('10:30');

    expect(screen).toHavePathname('/event/review');
  });

  test('adds an event on its day', async () => {
    await renderCalendar();
    await pressControl(/^Tuesday, 12 January/);

    await pressControl('Add event on this day');
    enterText('Title', 'Nora');
    await pressControl('Save');

    expect(screen.getByLabelText('Tuesday, 12 January, 1 event')).toBeOnTheScreen();
  });
});
