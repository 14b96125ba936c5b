import { I18nManager } from 'react-native';

import { locale } from '../../src/adapters/locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'ckb-IQ', regionCode: 'IQ' },
    { languageTag: 'en-US', regionCode: 'US' },
  ],
  getCalendars: () => [{ timeZone: 'Asia/Baghdad', uses24hourClock: false, firstWeekday: 7 }],
}));

test('reads the regional settings, with Saturday as weekday 6', () => {
  expect(locale.getLocaleInfo()).toEqual({
    languageTags: ['ckb-IQ', 'en-US'],
    regionCode: 'IQ',
    timeZone: 'Asia/Baghdad',
    uses24HourClock: false,
    firstWeekday: 6,
  });
});

test.each([
  ['rtl', true],
  ['ltr', false],
])('direction %s sets both I18nManager flags to %s', (direction, expected) => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  locale.setLayoutDirection(direction);

  expect(allowRTL).toHaveBeenLastCalledWith(expected);
  expect(forceRTL).toHaveBeenLastCalledWith(expected);
});
