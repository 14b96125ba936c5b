/**
 * Reads dates as people write them. A parsed date is `{ dayFirst, monthFirst, time, cause }`.
 * `dayFirst` and `monthFirst` hold `{ year, month, day }` for each date order, or null if the text
 * is no date in that order. `year` and `time` are null if absent. `cause` is set if both orders fail.
 */
import { clampDate, joinDate } from '../dates/calendarDate';
import { foldText } from '../text';
import { findMonth, isIgnoredWord } from './dateWords';
import { parseTimeText } from './timeText';

const LEAP_YEAR = 2000;
/** Address books write these for an unknown year. */
const PLACEHOLDER_YEARS = ['0000', '1604'];
const INVALID_DATE = { dayFirst: null, monthFirst: null, time: null, cause: 'invalidDate' };

const TOKEN = /\d+|[^\d\s,،.٫/\\\u061C\u202A-\u202E\u2066-\u2069\u2010-\u2014-]+/g;
const NUMBER = /^\d/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const VCARD_DATE_WITHOUT_YEAR = /^--(\d\d)-?(\d\d)$/;
/** Spreadsheets write April 2015 as "Apr-15". */
const MONTH_WITH_SHORT_YEAR = /^\D+-\d\d$/;
/** A spreadsheet's day count, which starts in 1900 or in 1904 depending on the workbook. */
const SERIAL_NUMBER = /^\d{5}(\.\d+)?$/;
const TIME_SUFFIX = /[ t](\d\d?:.*)/;
const UTC_MIDNIGHT = /t00:00:00(\.0+)?z$/;

export function isExistingDay({ year, month, day }) {
  if (!Number.isInteger(month) || month < 1 || month > 12) return false;
  const parts = { year: year ?? LEAP_YEAR, month, day };
  return Number.isInteger(day) && day >= 1 && clampDate(parts) === joinDate(parts);
}

function createDateParts(yearText, monthText, dayText) {
  const hasYear = yearText !== undefined && !PLACEHOLDER_YEARS.includes(yearText);
  const parts = {
    year: hasYear ? Number(yearText) : null,
    month: Number(monthText),
    day: Number(dayText),
  };
  return isExistingDay(parts) ? parts : null;
}

function createParsedDate(dayFirst, monthFirst = dayFirst) {
  if (dayFirst === null && monthFirst === null) return INVALID_DATE;
  return { dayFirst, monthFirst, time: null, cause: null };
}

function requireFullYear(parsedDate, yearText) {
  if (parsedDate.cause !== null || yearText === undefined || yearText.length === 4) {
    return parsedDate;
  }
  return yearText.length === 2 ? { ...INVALID_DATE, cause: 'shortYear' } : INVALID_DATE;
}

function parseNumericDate(numbers) {
  if (numbers.length < 2 || numbers.length > 3) return INVALID_DATE;
  if (numbers[0].length === 4) return createParsedDate(createDateParts(...numbers));

  const [first, second, year] = numbers;
  const dayFirst = createDateParts(year, second, first);
  const monthFirst = createDateParts(year, first, second);
  return requireFullYear(createParsedDate(dayFirst, monthFirst), year);
}

function parseDateWithMonthName(monthName, numbers) {
  const month = findMonth(monthName);
  if (month === null || numbers.length < 1 || numbers.length > 2) return INVALID_DATE;

  const [day, year] = numbers[0].length === 4 ? [numbers[1], numbers[0]] : numbers;
  return requireFullYear(createParsedDate(createDateParts(year, month, day)), year);
}

function parseDateWithoutTime(foldedText) {
  if (MONTH_WITH_SHORT_YEAR.test(foldedText)) return INVALID_DATE;
  if (SERIAL_NUMBER.test(foldedText)) return { ...INVALID_DATE, cause: 'serialNumber' };

  const separatedText = foldedText
    .replace(COMPACT_DATE, '$1-$2-$3')
    .replace(VCARD_DATE_WITHOUT_YEAR, '0000-$1-$2');
  const tokens = separatedText.match(TOKEN) ?? [];
  const numbers = tokens.filter((token) => NUMBER.test(token));
  const words = tokens.filter((token) => !NUMBER.test(token) && !isIgnoredWord(token));
  return words.length === 0
    ? parseNumericDate(numbers)
    : parseDateWithMonthName(words.join(' '), numbers);
}

/** Midnight counts as no time, because exports append it to plain dates. */
export function parseDateText(text) {
  const [dateText, timeText] = foldText(text).replace(UTC_MIDNIGHT, '').split(TIME_SUFFIX);
  const parsedDate = parseDateWithoutTime(dateText);
  if (timeText === undefined) return parsedDate;

  const time = parseTimeText(timeText);
  if (time === null) return INVALID_DATE;
  return time === '00:00' ? parsedDate : { ...parsedDate, time };
}

/** Reads separate day and month cells. The year-first form leaves them only one order. */
export function parseDayAndMonth(dayText, monthText) {
  return parseDateText(`${PLACEHOLDER_YEARS[0]}-${monthText}-${dayText}`);
}

export function isAmbiguousDate({ dayFirst, monthFirst }) {
  return dayFirst !== null && monthFirst !== null && dayFirst.month !== monthFirst.month;
}

/** Returns the order that `parsedDates` prove: `dayFirst`, `monthFirst`, `mixed`, or null. */
export function findDateOrder(parsedDates) {
  const validDates = parsedDates.filter(({ cause }) => cause === null);
  const hasDayFirst = validDates.some(({ monthFirst }) => monthFirst === null);
  const hasMonthFirst = validDates.some(({ dayFirst }) => dayFirst === null);
  if (hasDayFirst) return hasMonthFirst ? 'mixed' : 'dayFirst';
  return hasMonthFirst ? 'monthFirst' : null;
}

/** Returns `{ year, month, day }`, or null if the date is invalid or `dateOrder` cannot settle it. */
export function resolveDate(parsedDate, dateOrder) {
  if (isAmbiguousDate(parsedDate)) return parsedDate[dateOrder] ?? null;
  return parsedDate.dayFirst ?? parsedDate.monthFirst;
}
