import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { finishTransition, fireSwipe } from '../support/swipe';

test('check 11: an event deleted from Past returns with its gift ideas after Undo', async () => {
  await renderApp({
    url: '/past',
    events: [{ id: 'party', title: 'Party', category: 'birthday', date: '2027-01-06' }],
    giftIdeas: [{ eventId: 'party', text: 'Film camera' }],
  });
  await fireSwipe('past-row-party', { translationX: -100 });
  await pressControl('Delete');
  await finishTransition();
  expect(screen.getByText('No past events')).toBeOnTheScreen();

  await advanceTime(4500);
  await pressControl('Undo');

  await pressControl(/^Party, 3 days ago/);
  expect(screen.getByText('Film camera')).toBeOnTheScreen();
});
