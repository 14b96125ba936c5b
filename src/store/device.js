import { createStore } from 'zustand/vanilla';

import { getLocalDate } from '../domain/dates/localTime';
import { findSupportedLanguage } from '../i18n/languages';

/** The time and the device's regional settings, as of the last minute tick or foreground event. */
export function createDeviceStore({ clock, locale }) {
  function readDeviceState() {
    const now = clock.getNow();
    const { languageTags, ...regionalSettings } = locale.getLocaleInfo();
    return {
      ...regionalSettings,
      systemLanguage: findSupportedLanguage(languageTags),
      now,
      today: getLocalDate(now),
    };
  }

  return createStore((setState) => ({
    ...readDeviceState(),
    refreshDeviceState: () => setState(readDeviceState()),
  }));
}
