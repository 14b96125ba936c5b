import { act, screen } from '@testing-library/react-native';

import { createEventInput } from '../../src/domain/events/records';
import { listCardTitles } from '../support/eventCards';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

const EVENTS = [
  { title: 'Trip', category: 'holiday', date: '2026-11-29' },
  { title: 'Passport', date: '2030-06-12' },
  { id: 'zoe', title: 'Zoë', category: 'birthday', date: '1990-01-20', repeat: 'yearly' },
  { title: 'Review', category: 'work', date: '2027-01-06' },
  { title: 'Launch', category: 'work', date: '2027-01-12' },
];

function renderAll(config) {
  return renderApp({ url: '/all', events: EVENTS, ...config });
}

async function enterQuery(query) {
  enterText('Search events', query);
  await advanceTime();
}

test('offers to add an event when there is none', async () => {
  await renderAll({ events: [] });

  expect(screen.getByRole('heading', { name: 'No dates yet' })).toBeOnTheScreen();
});

test('reports unreadable events instead of an empty list', async () => {
  await renderAll({ events: [], storageEntries: [['event/corrupt', '{']] });

  expect(screen.getByRole('heading', { name: '1 date couldn’t be opened' })).toBeOnTheScreen();
});

test('orders events by next occurrence, with past ones last', async () => {
  await renderAll();

  expect(listCardTitles()).toEqual(['Launch', 'Zoë', 'Passport', 'Review', 'Trip']);
});

test('a query keeps the matching titles', async () => {
  await renderAll();

  await enterQuery('ZOE');

  expect(listCardTitles()).toEqual(['Zoë']);
});

test('a category keeps its upcoming and past events', async () => {
  await renderAll();

  await pressControl('Work', 'radio');

  expect(listCardTitles()).toEqual(['Launch', 'Review']);
});

test('the All chip removes the category filter', async () => {
  await renderAll();
  await pressControl('Work', 'radio');

  await pressControl('All', 'radio');

  expect(listCardTitles()).toHaveLength(5);
});

test('says when nothing matches', async () => {
  await renderAll();

  await enterQuery('Dentist');

  expect(screen.getByRole('heading', { name: 'No matching events' })).toBeOnTheScreen();
});

test('Clear filters resets the query and the category', async () => {
  await renderAll();
  await pressControl('Work', 'radio');
  await enterQuery('Trip');

  await pressControl('Clear filters');

  expect(listCardTitles()).toHaveLength(5);
});

test('finds a renamed event by its new title', async () => {
  const { stores } = await renderAll();
  await enterQuery('nora');

  const input = createEventInput({ title: 'Nora', date: '2027-01-20' });
  await act(() => stores.events.getState().editEvent('zoe', input));

  expect(listCardTitles()).toEqual(['Nora']);
});

test('a card opens its event', async () => {
  await renderAll();

  await pressControl(/^Zoë,/);

  expect(screen).toHavePathname('/event/zoe');
});
