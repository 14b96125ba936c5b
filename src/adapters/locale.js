import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

export const locale = {
  /** `firstWeekday` is 0 for Sunday to 6 for Saturday. */
  getLocaleInfo() {
    const locales = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      regionCode: locales[0].regionCode,
      timeZone: calendar.timeZone,
      uses24HourClock: calendar.uses24hourClock,
      firstWeekday: calendar.firstWeekday - 1,
    };
  },

  getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),

  /** Takes effect after a reload. Without `allowRTL(false)`, an Arabic device stays mirrored. */
  setLayoutDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
