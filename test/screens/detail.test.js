import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';

function renderDetail(fields) {
  return renderApp({ url: '/event/sam', events: [{ id: 'sam', title: 'Sam', ...fields }] });
}

test('the countdown updates each minute', async () => {
  await renderDetail({ date: '2027-01-09', time: '10:30' });

  await advanceTime(60_000);

  expect(screen.getByText('in 29 minutes')).toBeOnTheScreen();
});

test.each([
  [{ repeat: 'custom', intervalN: 2, intervalUnit: 'week' }, 'Every 2 weeks'],
  [{ reminders: [{ kind: 'sameDay' }] }, 'Tomorrow, 09:00'],
  [{ reminders: [{ kind: 'weekBefore' }] }, 'Passed'],
  [{ reminders: [] }, 'No reminders'],
  [{ category: 'anniversary', originYear: 2002 }, '25th anniversary'],
  [{ note: 'Book a table' }, 'Book a table'],
  [{ date: '2027-01-06' }, '3 days ago'],
])('an event with %j shows "%s"', async (fields, expectedText) => {
  await renderDetail(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a confirmed deletion returns to a list without the event', async () => {
  await renderDetail();
  await pressControl('Delete event');

  await pressControl('Delete');

  expect(screen.getByText('No dates yet')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the event', async () => {
  const { stores } = await renderDetail();
  await pressControl('Delete event');

  await pressControl('Cancel');

  expect(stores.events.getState().records.get('sam').event.deleted).toBe(false);
});

test('a failed deletion is reported', async () => {
  const { services } = await renderDetail();
  services.storage.isFailing = true;
  await pressControl('Delete event');

  await pressControl('Delete');

  expect(services.toast.messages).toEqual(['That didn’t work. Please try again.']);
});

test('a deleted event is not found', async () => {
  await renderDetail({ deleted: true });

  expect(screen.getByText('Event not found')).toBeOnTheScreen();
});
