import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, TAB_ROLE } from '../support/renderApp';

/** Chooses Arabic in Settings, then renders the app as it starts after the reload. */
async function switchToArabic() {
  const { services } = await renderApp({ url: '/settings', events: [{ date: '2027-01-11' }] });
  await pressControl('Language, System');
  await pressControl('العربية, Arabic', 'radio');
  screen.unmount();
  return renderApp({
    storage: services.storage,
    layoutDirection: services.locale.getLayoutDirection(),
  });
}

test('check 9: switching to Arabic mirrors the layout', async () => {
  const { services } = await switchToArabic();

  expect(services.locale.getLayoutDirection()).toBe('rtl');
  expect(services.system.reloadCount).toBe(0);
});

test('check 9: switching to Arabic shows the countdown in Arabic', async () => {
  await switchToArabic();

  expect(screen.getByText('بعد يومين')).toBeOnTheScreen();
});

// A right-to-left row starts at the right edge, so reading order is the reversed order on screen.
test('check 9: the Arabic tabs are in reading order', async () => {
  await switchToArabic();

  const labels = screen
    .getAllByRole(TAB_ROLE)
    .filter((control) => control.props.accessibilityShowsLargeContentViewer)
    .map((tab) => tab.props.accessibilityLabel);
  expect(labels).toEqual(['القادمة', 'الكل', 'السابقة', 'التقويم', 'الإعدادات']);
});
