import { screen } from '@testing-library/react-native';

import { generateDataSet } from '../../dev/data/generateDataSet';
import { readCurrentWidgets } from '../support/readWidgets';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  toggleSwitch,
} from '../support/renderApp';

const events = [
  { id: 'sam', title: 'Sam', date: '2027-01-10' },
  { id: 'trip', title: 'Trip', date: '2027-02-01' },
];

describe('the pin in Event Detail', () => {
  const settings = { widgetEventId: 'trip' };

  test('returns the widgets to the nearest event when it is turned off', async () => {
    const { services } = await renderApp({ events, settings, url: '/event/trip' });

    await toggleSwitch('Pin to widgets');

    expect(readCurrentWidgets(services).featured.title).toBe('Sam');
  });

  test('names the event that it would replace', async () => {
    await renderApp({ events, settings, url: '/event/sam' });

    expect(screen.getByText('Takes the place of “Trip”.')).toBeOnTheScreen();
  });

  test('changes nothing and shows a toast if it cannot be stored', async () => {
    const { services } = await renderApp({ events, url: '/event/trip' });
    services.storage.isFailing = true;

    await toggleSwitch('Pin to widgets');

    expect(readCurrentWidgets(services).featured.title).toBe('Sam');
    expect(services.toast.messages).toEqual(['That didn’t work. Please try again.']);
  });

  test.each([
    ['for a passed event', { events: [{ id: 'trip', date: '2027-01-01' }] }],
    ['on a device without widgets', { events, hasWidgets: false }],
  ])('is absent %s', async (_, config) => {
    await renderApp({ ...config, url: '/event/trip' });

    expect(screen.queryByText('Pin to widgets')).toBeNull();
  });
});

describe('the widget event in Settings', () => {
  const url = '/settings/widget';

  test('pins the chosen event', async () => {
    const { services } = await renderApp({ events, url: '/settings' });
    await pressControl('Widget event, Nearest');

    await pressControl('Trip, Mon, 1 Feb', 'radio');

    expect(screen.getByRole('radio', { name: 'Trip, Mon, 1 Feb' })).toBeChecked();
    expect(readCurrentWidgets(services).featured.title).toBe('Trip');
  });

  test('returns the widgets to the nearest event', async () => {
    const { services } = await renderApp({ events, url, settings: { widgetEventId: 'trip' } });

    await pressControl(/^Nearest event/, 'radio');

    expect(readCurrentWidgets(services).featured.title).toBe('Sam');
  });

  test.each([
    ['Trip', 'an upcoming', {}],
    ['Nearest', 'a deleted', { deleted: true }],
    ['Nearest', 'a passed', { date: '2027-01-01' }],
  ])('reads "%s" for %s pinned event', async (expected, _, fields) => {
    await renderApp({
      url: '/settings',
      events: [{ id: 'trip', title: 'Trip', ...fields }],
      settings: { widgetEventId: 'trip' },
    });

    expect(screen.getByRole('button', { name: `Widget event, ${expected}` })).toBeOnTheScreen();
  });

  test('finds one event among 5,000', async () => {
    const dataSet = generateDataSet({ eventCount: 4998, seed: 1, now: Date.now() });
    await renderApp({ events: [...dataSet.events, ...events], url });

    enterText('Search events', 'trip');
    await advanceTime();

    expect(screen.getByRole('radio')).toHaveAccessibleName('Trip, Mon, 1 Feb');
  });

  test('says when no title matches the search', async () => {
    await renderApp({ events, url });

    enterText('Search events', 'wedding');
    await advanceTime();

    expect(screen.getByText('No matching events')).toBeOnTheScreen();
  });

  test('says when there is no event to pin', async () => {
    await renderApp({ url });

    expect(screen.getByText('Nothing to pin yet')).toBeOnTheScreen();
  });

  test('is an unknown link on a device without widgets', async () => {
    await renderApp({ events, url, hasWidgets: false });

    expect(screen.getByText('This link leads nowhere')).toBeOnTheScreen();
  });
});
