import { screen } from '@testing-library/react-native';

import {
  adjustWheel,
  enterText,
  pressControl,
  renderApp,
  resumeAppAt,
  toggleSwitch,
} from '../support/renderApp';
import { parseLocalTime } from '../support/time';

test('check 1: an event added for tomorrow replaces the empty state', async () => {
  await renderApp();

  await pressControl('Add event');
  enterText('Title', "Sam's birthday");
  await pressControl('Date, Choose');
  adjustWheel('Day', 1);
  await pressControl('Done');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^Sam's birthday, Tomorrow/ })).toBeOnTheScreen();
  expect(screen.queryByText('No dates yet')).toBeNull();
});

test('check 2: a monthly event of 31 January falls on 30 April', async () => {
  jest.setSystemTime(parseLocalTime('2027-04-05 10:00'));

  await renderApp({
    url: '/event/rent',
    events: [{ id: 'rent', date: '2027-01-31', repeat: 'monthly' }],
  });

  expect(screen.getByText('Fri, 30 Apr 2027')).toBeOnTheScreen();
});

test('check 3: an event every 2 weeks is 13 days away on the day after it', async () => {
  const { services } = await renderApp({
    url: '/event/sprint',
    events: [
      { id: 'sprint', date: '2027-01-09', repeat: 'custom', intervalN: 2, intervalUnit: 'week' },
    ],
  });

  await resumeAppAt(services, parseLocalTime('2027-01-10 08:00'));

  expect(screen.getByText('in 13 days')).toBeOnTheScreen();
});

test('check 4: a day-before reminder fires a day earlier at the time of the event', async () => {
  const { services } = await renderApp({
    events: [
      { title: 'Launch', date: '2027-01-11', time: '14:00', reminders: [{ kind: 'dayBefore' }] },
    ],
  });

  expect(services.notifier.scheduledItems).toMatchObject([
    { fireAt: parseLocalTime('2027-01-10 14:00'), title: 'Launch', body: 'Tomorrow at 14:00' },
  ]);
});

test('check 5: the hour-before chip is disabled without a time', async () => {
  await renderApp({ url: '/event/new' });

  expect(screen.getByRole('checkbox', { name: '1 hour before' })).toBeDisabled();
});

test('check 5: setting a time enables the hour-before chip', async () => {
  await renderApp({ url: '/event/new' });

  await toggleSwitch('Set a time');

  expect(screen.getByRole('checkbox', { name: '1 hour before' })).toBeEnabled();
});

test('check 8: a birthday with origin year 2000 shows "Turns 26" in 2026', async () => {
  jest.setSystemTime(parseLocalTime('2026-03-01 10:00'));

  await renderApp({
    events: [{ category: 'birthday', date: '2000-08-25', repeat: 'yearly', originYear: 2000 }],
  });

  expect(screen.getByText('Turns 26')).toBeOnTheScreen();
});
