import standardArabic from 'dayjs/locale/ar';
import algerianArabic from 'dayjs/locale/ar-dz';
import levantineArabic from 'dayjs/locale/ar-iq';
import moroccanArabic from 'dayjs/locale/ar-ma';
import english from 'dayjs/locale/en-gb';
import sorani from 'dayjs/locale/ku';

import { foldText } from '../text';
import { createKeywordLookup } from './keywords';

const LOCALES = [english, standardArabic, levantineArabic, algerianArabic, moroccanArabic, sorani];
const MONTH_NAME_LISTS = [
  ...LOCALES.map((locale) => locale.months),
  english.monthsShort,
  // Sorani links a month to its year with this vowel.
  sorani.months.map((name) => `${name}ی`),
];

/** Weekdays, ordinal suffixes, the Sorani linking vowel and the Arabic mark of a Gregorian year. */
const IGNORED_WORDS = new Set(
  [
    ...LOCALES.flatMap((locale) => locale.weekdays),
    ...english.weekdaysShort,
    ...['st', 'nd', 'rd', 'th', 'of', 'من', 'ی', 'م'],
  ].map(foldText),
);

/** Returns the month from 1 to 12 that the text names, or null. */
export const findMonth = createKeywordLookup([
  ...MONTH_NAME_LISTS.flatMap((names) => names.map((name, index) => [index + 1, [name]])),
  [3, ['ئازار']],
  [5, ['مایس']],
  [6, ['يونيه']],
  [7, ['يوليه', 'تەمووز']],
  [9, ['Sept']],
]);

export function isIgnoredWord(foldedWord) {
  return IGNORED_WORDS.has(foldedWord);
}
