import { findSupportedLanguage } from '../../src/i18n/languages';
import { createTranslator } from '../../src/i18n/translator';

test.each([
  ['ar', 2, 'بعد يومين'],
  ['ar', 3, 'بعد ٣ أيام'],
  ['ar', 11, 'بعد ١١ يومًا'],
  ['ckb', 5, '٥ ڕۆژی تر'],
  ['en', 5, 'in 5 days'],
])('in %s, %i days read %s', (language, count, expectedText) => {
  expect(createTranslator({ language }).getText('countdown.days', { count })).toBe(expectedText);
});

test.each([
  ['en', 'GB', 'Sunday, 21 November 2027'],
  ['en', 'US', 'Sunday, November 21, 2027'],
  ['ar', 'IQ', 'الأحد، ٢١ تشرين الثاني ٢٠٢٧'],
  ['ar', 'EG', 'الأحد، ٢١ نوفمبر ٢٠٢٧'],
  ['ckb', 'US', 'یەکشەممە، ٢١ی تشرینی دووەم ٢٠٢٧'],
])('in %s for region %s, a date reads %s', (language, regionCode, expectedText) => {
  const { formatDate } = createTranslator({ language, regionCode });

  expect(formatDate('2027-11-21', 'longWithYear')).toBe(expectedText);
});

test.each([
  ['en', true, '14:05', '14:05'],
  ['en', false, '00:05', '12:05 AM'],
  ['ar', false, '12:30', '١٢:٣٠ م'],
  ['ckb', true, '09:00', '٠٩:٠٠'],
])(
  'in %s with uses24HourClock %s, %s reads %s',
  (language, uses24HourClock, time, expectedText) => {
    expect(createTranslator({ language, uses24HourClock }).formatTime(time)).toBe(expectedText);
  },
);

test.each([
  [1, '1st'],
  [2, '2nd'],
  [13, '13th'],
  [23, '23rd'],
])('the English ordinal of %i is %s', (value, expectedText) => {
  expect(createTranslator({ language: 'en' }).formatOrdinal(value)).toBe(expectedText);
});

test.each(['en', 'ar', 'ckb'])('in %s, an inserted title keeps its characters', (language) => {
  const title = '%{title} $& <b> _#$#_ 42';

  expect(createTranslator({ language }).getText('detail.deleteBody', { title })).toContain(title);
});

test.each([
  [['ar-IQ'], 'ar'],
  [['ckb-IQ'], 'ckb'],
  [['ku-Arab-IQ'], 'ckb'],
  [['ku-TR'], 'en'],
  [['arn-CL'], 'en'],
  [['de-DE', 'ar-SY', 'en-US'], 'ar'],
])('device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(findSupportedLanguage(languageTags)).toBe(expectedLanguage);
});
