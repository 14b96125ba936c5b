import * as fc from 'fast-check';

import { addDays, splitDate } from '../../../src/domain/dates/calendarDate';
import { findDateOrder, parseDateText, resolveDate } from '../../../src/domain/import/dateText';
import { parseTimeText } from '../../../src/domain/import/timeText';
import { createTranslator } from '../../../src/i18n/translator';

const readDate = (text, dateOrder = null) => resolveDate(parseDateText(text), dateOrder);

test.each([
  '1990-04-15',
  '1990/4/15',
  '19900415',
  '15/04/1990',
  '4/15/1990',
  '15.04.1990',
  '15-Apr-1990',
  '15th of April 1990',
  'Sunday, APRIL 15, 1990',
  '1990 Apr 15',
  '1990-04-15 00:00:00',
  '1990-04-15T00:00:00.000Z',
  '١٥\u200F/٤\u200F/١٩٩٠',
  '۱۹۹۰/۰۴/۱۵',
  '١٥٫٤٫١٩٩٠',
  '\u20661990-04-15\u2069',
  '15 من نيسان 1990',
  '١٥ ابريل ١٩٩٠م',
  '15 نيسان 1990',
  '١٥ی نیسان ١٩٩٠',
  '١٥ی نیسانی ١٩٩٠',
])('%s is 15 April 1990', (text) => {
  expect(readDate(text)).toEqual({ year: 1990, month: 4, day: 15 });
});

test.each([
  ['يونيه', 6],
  ['کانونی دووەم', 1],
  ['تشرینی دوەم', 11],
])('the spelling %s is month %i', (monthName, month) => {
  expect(readDate(`15 ${monthName} 1990`)).toEqual({ year: 1990, month, day: 15 });
});

test.each(['--04-05', '--0405', '1604-04-05', '0000-04-05', '5 April', 'April 5', '5-Apr'])(
  '%s is 5 April without a year',
  (text) => {
    expect(readDate(text)).toEqual({ year: null, month: 4, day: 5 });
  },
);

test.each([
  '',
  'spring 88',
  '1990',
  '1990-04',
  'April 1990',
  'Apr-15',
  '31/02/1990',
  '2023-02-29',
  '1990-15-04',
  '15/04/199',
  '15 رمضان 1410',
  '1990-04-15?',
  '1990-04-15T22:00:00Z',
  '1990-04-15 25:00',
])('"%s" is not a date', (text) => {
  expect(parseDateText(text).cause).toBe('invalidDate');
});

test.each(['15/04/90', '4/15/27', '15-Apr-90'])('the century of %s is not guessed', (text) => {
  expect(parseDateText(text)).toMatchObject({
    dayFirst: null,
    monthFirst: null,
    cause: 'shortYear',
  });
});

test.each([
  ['dayFirst', { year: 1990, month: 4, day: 3 }],
  ['monthFirst', { year: 1990, month: 3, day: 4 }],
  ['mixed', null],
  [null, null],
])('03/04/1990 in the order %s is %j', (dateOrder, expected) => {
  expect(readDate('03/04/1990', dateOrder)).toEqual(expected);
});

test.each([
  [['03/04/1990', '25/04/1990'], 'dayFirst'],
  [['03/04/1990', '04/25/1990'], 'monthFirst'],
  [['25/04/1990', '04/25/1990'], 'mixed'],
  [['03/04/1990', '1990-04-25', '25 April 1990'], null],
  [['03/04/1990', '31/02/1990'], null],
])('the order of %j is %s', (texts, expected) => {
  expect(findDateOrder(texts.map(parseDateText))).toBe(expected);
});

test.each([
  ['en', 'GB'],
  ['en', 'US'],
  ['ar', 'EG'],
  ['ar', 'IQ'],
  ['ckb', 'IQ'],
])('a date that the app writes in %s-%s reads back unchanged', (language, regionCode) => {
  const { formatDate } = createTranslator({ language, regionCode });
  const dates = fc
    .integer({ min: 0, max: 100_000 })
    .map((dayCount) => addDays('1900-01-01', dayCount));
  const formats = fc.constantFrom('dayWithYear', 'shortWithYear', 'longWithYear');

  fc.assert(
    fc.property(dates, formats, (date, format) => {
      expect(readDate(formatDate(date, format))).toEqual(splitDate(date));
    }),
    { seed: 1 },
  );
});

test.each([
  ['14:30', '14:30'],
  ['9:05:00', '09:05'],
  ['2:30 PM', '14:30'],
  ['2pm', '14:00'],
  ['12:15 a.m.', '00:15'],
  ['12 pm', '12:00'],
  ['٢:٣٠ م', '14:30'],
  ['٩:٠٠ پ.ن', '09:00'],
  ['14.30', '14:30'],
  ['2.30pm', '14:30'],
  ['٤ عصراً', '16:00'],
  ['٩ی بەیانی', '09:00'],
  ['٧ی ئێوارە', '19:00'],
  ['0.25', null],
  ['24:00', null],
  ['14:60', null],
  ['14 pm', null],
  ['14', null],
  ['0.6', null],
])('the time %s reads as %s', (text, expected) => {
  expect(parseTimeText(text)).toBe(expected);
});
