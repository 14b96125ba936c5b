import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp, resumeAppAt } from '../support/renderApp';
import { parseLocalTime } from '../support/time';

const SAM = { id: 'sam', title: 'Sam', date: '2027-01-10', reminders: [{ kind: 'sameDay' }] };

describe('the list', () => {
  test('groups the events after the nearest by month, up to 365 days', async () => {
    const dates = ['2027-01-10', '2027-03-01', '2027-03-21', '2028-01-09', '2028-02-01'];

    await renderApp({ events: dates.map((date) => ({ date })) });

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Upcoming',
      'March',
      'January 2028',
    ]);
  });

  test('says so when no event is within 365 days', async () => {
    await renderApp({ events: [{ date: '2028-01-10' }] });

    expect(screen.getByText('Nothing in the next year')).toBeOnTheScreen();
  });

  test('follows midnight', async () => {
    jest.setSystemTime(parseLocalTime('2027-01-09 23:59:58'));
    await renderApp({ events: [SAM] });

    await advanceTime(2000);

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test('reads a card as one sentence, with the age reached today until midnight', async () => {
    jest.setSystemTime(parseLocalTime('2026-08-25 23:59'));

    await renderApp({
      events: [
        { ...SAM, category: 'birthday', date: '2000-08-25', repeat: 'yearly', originYear: 2000 },
      ],
    });

    expect(screen.getByLabelText('Sam, Today, Tuesday, 25 August, Turns 26')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-09', 1],
    ['2027-01-10', 0],
  ])('gives an event on %s %i burst of confetti', async (date, expectedCount) => {
    await renderApp({ events: [{ date }] });

    expect(screen.queryAllByTestId('confetti', { includeHiddenElements: true })).toHaveLength(
      expectedCount,
    );
  });

  test('shows a title with its own characters', async () => {
    await renderApp({ events: [{ title: '%{when} $& <b>' }] });

    expect(screen.getByText('%{when} $& <b>')).toBeOnTheScreen();
  });

  test('gives a Sorani title its own font and direction in the English interface', async () => {
    await renderApp({ events: [{ title: 'دایە گیان' }] });

    expect(screen.getByText('دایە گیان')).toHaveStyle({
      fontFamily: 'Vazirmatn_600SemiBold',
      writingDirection: 'rtl',
    });
  });
});

describe('the banner', () => {
  test('for denied alerts opens the system settings', async () => {
    const { services } = await renderApp({
      events: [SAM],
      permissions: { notifications: 'denied' },
    });

    await pressControl('Open Settings');

    expect(services.system.openSettingsCount).toBe(1);
  });

  test('for an unanswered prompt turns alerts on', async () => {
    const { services } = await renderApp({
      events: [SAM],
      permissions: { notifications: 'undetermined' },
    });

    await pressControl('Turn on alerts');

    expect(services.notifier.scheduledItems).toHaveLength(1);
  });

  test('reports a failure to schedule', async () => {
    const { services } = await renderApp({ events: [SAM] });
    services.notifier.scheduleNotifications = jest.fn().mockRejectedValue(new Error('Rejected'));

    await resumeAppAt(services, Date.now());

    expect(screen.getByText('Some alerts weren’t set')).toBeOnTheScreen();
  });

  test('counts the dates that could not be opened', async () => {
    await renderApp({ storageEntries: [['event/damaged', '{']] });

    expect(screen.getByText('1 date couldn’t be opened')).toBeOnTheScreen();
  });
});

describe('launching', () => {
  test('with a failed load shows an error, not the empty state', async () => {
    await renderApp({ events: [SAM], isStorageFailing: true });

    expect(screen.getByRole('heading')).toHaveTextContent('Couldn’t open your dates');
  });

  test.each([false, true])(
    'with isStorageFailing %s hides the splash screen',
    async (isStorageFailing) => {
      const { services } = await renderApp({ isStorageFailing });

      expect(services.system.isSplashScreenVisible).toBe(false);
    },
  );

  test('again with Retry shows the events', async () => {
    const { services } = await renderApp({ events: [SAM], isStorageFailing: true });
    services.storage.isFailing = false;

    await pressControl('Retry');

    expect(screen.getByText('Sam')).toBeOnTheScreen();
  });

  test('with an unknown link offers a way to Upcoming', async () => {
    await renderApp({ url: '/nowhere' });

    await pressControl('Go to Upcoming');

    expect(screen).toHavePathname('/');
  });

  test('from a notification opens its event', async () => {
    await renderApp({ events: [SAM], launchEventId: 'sam' });

    expect(screen).toHavePathname('/event/sam');
  });
});

test('tapping a notification while the app runs opens its event', async () => {
  const { services } = await renderApp({ events: [SAM] });

  act(() => services.notifier.emitResponse('sam'));
  await advanceTime();

  expect(screen).toHavePathname('/event/sam');
});
