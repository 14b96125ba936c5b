import { act, fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { createEventInput } from '../../src/domain/events/records';
import { pressControl, renderApp } from '../support/renderApp';

const SAM = { id: 'sam', title: 'Sam', date: '2000-03-05', repeat: 'yearly' };

function renderDetail(config) {
  return renderApp({ url: '/event/sam', events: [SAM], ...config });
}

async function addToCalendar(config) {
  const runtime = await renderDetail(config);
  await pressControl('Add to Calendar');
  return runtime;
}

test('Share card opens the share screen of the event', async () => {
  await renderDetail();

  await pressControl('Share card');

  expect(routerScreen).toHavePathname('/event/sam/share');
});

test('Add to Calendar adds the event from its next occurrence', async () => {
  const { services } = await addToCalendar({ permissions: { calendar: 'undetermined' } });

  expect(services.deviceCalendar.addedOccurrences).toMatchObject([
    { event: { title: 'Sam' }, date: '2027-03-05' },
  ]);
});

test('a double tap adds the event once', async () => {
  const { services } = await renderDetail();

  fireEvent.press(screen.getByRole('button', { name: 'Add to Calendar' }));
  await pressControl('Add to Calendar');

  expect(services.deviceCalendar.addedOccurrences).toHaveLength(1);
});

test('the button is disabled once the event is added', async () => {
  await addToCalendar();

  expect(screen.getByRole('button', { name: 'In your calendar' })).toBeDisabled();
});

test('an edited event can be added again', async () => {
  const { stores } = await addToCalendar();

  const input = createEventInput({ title: 'Sam', date: '2027-03-06' });
  await act(() => stores.events.getState().editEvent('sam', input));

  expect(screen.getByRole('button', { name: 'Add to Calendar' })).toBeEnabled();
});

test('the toast for a custom repeat says that only the next date was added', async () => {
  const { services } = await addToCalendar({
    events: [{ ...SAM, repeat: 'custom', intervalN: 2, intervalUnit: 'week' }],
  });

  expect(services.toast.messages).toEqual([expect.stringMatching(/^The next date was added/)]);
});

test('a denied permission shows a toast', async () => {
  const { services } = await addToCalendar({ permissions: { calendar: 'denied' } });

  expect(services.toast.messages).toEqual(['Calendar access is off']);
});

test('a denied permission offers the system settings', async () => {
  const { services } = await addToCalendar({ permissions: { calendar: 'denied' } });

  await pressControl('Open Settings');

  expect(services.system.openSettingsCount).toBe(1);
});

test('a phone without a writable calendar says so', async () => {
  await addToCalendar({ hasWritableCalendar: false });

  expect(screen.getByText('No calendar to add to')).toBeOnTheScreen();
});

test('Retry adds the event after a failure', async () => {
  const { services } = await addToCalendar({ isCalendarFailing: true });
  services.deviceCalendar.isFailing = false;

  await pressControl('Retry');

  expect(services.deviceCalendar.addedOccurrences).toHaveLength(1);
});
