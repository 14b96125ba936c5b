import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { openEvent } from '../../src/components/events/openEvent';
import { readCurrentWidgets } from '../support/readWidgets';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  toggleSwitch,
  TAB_ROLE,
} from '../support/renderApp';
import { startRuntime } from '../support/startRuntime';

const events = [
  { id: 'sam', title: 'Sam', date: '2027-01-10' },
  { id: 'trip', title: 'Trip', date: '2027-02-01' },
];
const linkListeners = new Set();

beforeEach(() => {
  jest
    .spyOn(jest.requireMock('expo-linking'), 'addEventListener')
    .mockImplementation((eventName, listener) => {
      linkListeners.add(listener);
      return { remove: () => linkListeners.delete(listener) };
    });
});

/** Delivers `url` to the running app, as the system does after a tap on a widget. */
async function openLink(url) {
  await act(() => Promise.all([...linkListeners].map((listener) => listener({ url }))));
  await advanceTime();
}

/** With a null `url`, the router asks the system for the URL that launched the app. */
async function launchAppFromLink(launchUrl) {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(launchUrl);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
  await renderApp({ events, url: null });
}

test('check 10: the link of a pinned widget launches the app on that event', async () => {
  const firstLaunch = await startRuntime({ events, settings: { widgetEventId: 'trip' } });
  firstLaunch.stopServices();
  const { url } = readCurrentWidgets(firstLaunch.services).featured;

  await launchAppFromLink(url);

  expect(screen).toHavePathname('/event/trip');
  expect(screen.getByRole('heading', { name: 'Trip' })).toBeOnTheScreen();
});

test('check 10: the link of a pinned widget opens that event in the running app', async () => {
  const { services } = await renderApp({ events, url: '/event/trip' });
  await toggleSwitch('Pin to widgets');
  await pressControl('Back');

  await openLink(readCurrentWidgets(services).featured.url);

  expect(screen).toHavePathname('/event/trip');
  expect(screen.getByRole('heading', { name: 'Trip' })).toBeOnTheScreen();
});

test('Back leads to Upcoming after a link launched the app', async () => {
  await launchAppFromLink('yadgar://event/trip');

  await pressControl('Back');

  expect(screen.getByRole(TAB_ROLE, { name: 'Upcoming' })).toBeSelected();
});

describe.each(['/', '/settings', '/event/sam', '/event/trip', '/event/new'])(
  'after a link arrives on %s',
  (url) => {
    beforeEach(async () => {
      await renderApp({ events });
      act(() => router.navigate(url));
      await advanceTime();
      await openLink('yadgar://event/trip');
    });

    test('its event is shown', () => {
      expect(screen.getByRole('heading', { name: 'Trip' })).toBeOnTheScreen();
    });

    test('Back leads to Upcoming', async () => {
      await pressControl('Back');

      expect(screen.getByRole(TAB_ROLE, { name: 'Upcoming' })).toBeSelected();
    });
  },
);

test('a link closes an open sheet', async () => {
  await renderApp({ events, url: '/settings' });
  await pressControl('Theme, System');

  await openLink('yadgar://event/trip');

  expect(screen.queryByText('Dark', { includeHiddenElements: true })).toBeNull();
});

test('Back leads to the current tab from an event that no link opened', async () => {
  await renderApp({ events, url: '/settings' });
  act(() => openEvent('trip'));

  await pressControl('Back');

  expect(screen.getByRole(TAB_ROLE, { name: 'Settings' })).toBeSelected();
});

test('the same link opens its event a second time', async () => {
  await renderApp({ events, url: '/settings' });
  await openLink('yadgar://event/trip');
  await pressControl('Back');

  await openLink('yadgar://event/trip');

  expect(screen).toHavePathname('/event/trip');
});

test('a link keeps the input of an open editor', async () => {
  await renderApp({ events, url: '/event/new' });
  enterText('Title', 'Graduation');
  await openLink('yadgar://event/trip');

  await pressControl('Back');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Graduation');
});

test('a link keeps an open import', async () => {
  await renderApp({ events, url: '/import/contacts' });
  await openLink('yadgar://event/trip');

  await pressControl('Back');

  expect(screen).toHavePathname('/import/contacts');
});

test('a link with an unknown id shows the not-found state', async () => {
  await renderApp({ events });

  await openLink('yadgar://event/unknown');

  expect(screen.getByText('Event not found')).toBeOnTheScreen();
});
