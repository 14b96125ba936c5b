import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { renderFilledEditor } from '../support/renderFilledEditor';

describe('a notification tapped over the editor', () => {
  async function tapNotification(services, eventId) {
    act(() => services.notifier.emitResponse(eventId));
    await advanceTime();
  }

  test('hides an open sheet', async () => {
    const { services } = await renderFilledEditor({ events: [{ id: 'lana' }] });
    await pressControl(/^Date/);

    await tapNotification(services, 'lana');

    expect(screen.queryByText('Done', { includeHiddenElements: true })).toBeNull();
  });

  test('for a deleted event leads back to the unsaved input', async () => {
    const { services } = await renderFilledEditor();
    await tapNotification(services, 'deleted');

    await pressControl('Back');

    expect(screen.getByDisplayValue('Sam')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('without changes asks nothing', async () => {
    await renderApp({ url: '/event/new' });

    await pressControl('Cancel');

    expect(screen).toHavePathname('/');
  });

  test.each([
    ['Cancel', () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))],
    ['the system back action', () => act(() => router.back())],
  ])('with changes through %s asks first', async (_, leaveScreen) => {
    await renderFilledEditor();

    leaveScreen();
    await advanceTime();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test.each([
    ['Keep editing', '/event/new'],
    ['Discard', '/'],
  ])('and choosing %s ends at %s', async (answer, expectedPath) => {
    await renderFilledEditor();
    await pressControl('Cancel');

    await pressControl(answer);

    expect(screen).toHavePathname(expectedPath);
  });
});
