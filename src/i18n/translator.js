import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import {
  ar as getArabicPluralForm,
  ckb as getSoraniPluralForm,
  en as getEnglishPluralForm,
} from 'make-plural/cardinals';
import { en as getEnglishOrdinalForm } from 'make-plural/ordinals';

import { splitDate, toDayjs } from '../domain/dates/calendarDate';
import { splitTime } from '../domain/dates/localTime';
import { getTextDirection, toArabicIndicDigits } from '../domain/text';
import { getCalendarNames } from './calendarNames';
import { getLanguageDirection } from './languages';
import ar from './locales/ar';
import ckb from './locales/ckb';
import en from './locales/en';

const CATALOGUES = { en, ar, ckb };
const PLURAL_RULES = {
  en: getEnglishPluralForm,
  ar: getArabicPluralForm,
  ckb: getSoraniPluralForm,
};
const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'UM', 'MH'];
const ENGLISH_ORDINAL_SUFFIXES = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Returns the text and formatting functions for `language`: `en`, `ar` or `ckb`. */
export function createTranslator({ language, regionCode, uses24HourClock }) {
  const direction = getLanguageDirection(language);
  const calendarNames = getCalendarNames(language, regionCode);
  const isMonthFirst = language === 'en' && MONTH_FIRST_REGIONS.includes(regionCode);

  /** Writes the digits of a number or string in the language's numerals, without grouping. */
  function formatNumber(value) {
    return language === 'en' ? `${value}` : toArabicIndicDigits(`${value}`);
  }

  function formatOrdinal(value) {
    if (language !== 'en') return formatNumber(value);
    return `${value}${ENGLISH_ORDINAL_SUFFIXES[getEnglishOrdinalForm(value)]}`;
  }

  function formatPlaceholderValue(value) {
    if (typeof value === 'number') return formatNumber(value);
    if ((getTextDirection(value) ?? direction) === direction) return value;
    return FIRST_STRONG_ISOLATE + value + POP_DIRECTIONAL_ISOLATE;
  }

  const i18n = new I18n({ [language]: CATALOGUES[language] }, { locale: language });
  i18n.pluralization.register(language, createPluralizer({ pluralizer: PLURAL_RULES[language] }));
  // The default interpolation also expands placeholders inside inserted values, such as titles.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (placeholder, name) => formatPlaceholderValue(values[name]));

  /** `values.count` selects the plural form. Numbers are localized; strings stay as they are. */
  function getText(key, values) {
    return i18n.t(key, values);
  }

  /** `format` is a key of `dateFormat` in the catalogue. */
  function formatDate(date, format) {
    const { year, month, day } = splitDate(date);
    const weekdayIndex = toDayjs(date).day();
    const formatDayAndMonth = (months) =>
      getText(isMonthFirst ? 'dayAndMonth.monthFirst' : 'dayAndMonth.dayFirst', {
        day,
        month: months[month - 1],
      });
    return getText(`dateFormat.${format}`, {
      year,
      yearSeparator: isMonthFirst ? ', ' : ' ',
      month: calendarNames.months[month - 1],
      dayAndMonth: formatDayAndMonth(calendarNames.months),
      dayAndShortMonth: formatDayAndMonth(calendarNames.shortMonths),
      weekday: calendarNames.weekdays[weekdayIndex],
      shortWeekday: calendarNames.shortWeekdays[weekdayIndex],
    });
  }

  function formatTime(time) {
    if (uses24HourClock) return formatNumber(time);
    const { hour } = splitTime(time);
    const period = getText(hour < 12 ? 'time.am' : 'time.pm');
    return `${formatNumber(`${hour % 12 || 12}:${time.slice(3)}`)} ${period}`;
  }

  return {
    language,
    direction,
    calendarNames,
    isMonthFirst,
    uses24HourClock,
    getText,
    formatNumber,
    formatOrdinal,
    formatDate,
    formatTime,
  };
}
