/** As in React Native, a requested layout direction takes effect when `system` reloads the app. */
export function createFakeLocale({ localeInfo, layoutDirection, settings }, system) {
  const settingDirection = ['ar', 'ckb'].includes(settings?.language) ? 'rtl' : 'ltr';
  let currentDirection = layoutDirection ?? settingDirection;
  let requestedDirection = currentDirection;
  system.addReloadListener(() => {
    currentDirection = requestedDirection;
  });

  return {
    getLocaleInfo: () => ({
      languageTags: ['en-GB'],
      regionCode: 'GB',
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: true,
      firstWeekday: 1,
      ...localeInfo,
    }),
    getLayoutDirection: () => currentDirection,
    setLayoutDirection(direction) {
      requestedDirection = direction;
    },
  };
}
