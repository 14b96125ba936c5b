/**
 * Arithmetic on `YYYY-MM-DD` strings, which have no time zone and compare with `<`. Functions that
 * run once per event avoid creating dayjs objects, which are slow without a JIT compiler.
 */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { MAX_YEAR, MIN_YEAR } from '../limits';

dayjs.extend(utc);

export const DAY_MS = 86_400_000;
const SHORTEST_MONTH_LENGTH = 28;
const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function padNumber(value) {
  return value < 10 ? `0${value}` : `${value}`;
}

export function toDayjs(date) {
  return dayjs.utc(Date.parse(date));
}

/** Returns `{ year, month, day }`, with `month` from 1 to 12. */
export function splitDate(date) {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function joinDate({ year, month, day }) {
  return `${year}-${padNumber(month)}-${padNumber(day)}`;
}

export function getMonthLength(year, month) {
  return dayjs.utc(Date.UTC(year, month - 1)).daysInMonth();
}

/** Like `joinDate`, but a `day` that the month lacks becomes the month's last day. */
export function clampDate({ year, month, day }) {
  const lastDay = day > SHORTEST_MONTH_LENGTH ? getMonthLength(year, month) : day;
  return joinDate({ year, month, day: Math.min(day, lastDay) });
}

/** Whether `text` is a date that exists, in the years from `MIN_YEAR` to `MAX_YEAR`. */
export function isValidDate(text) {
  if (!DATE_PATTERN.test(text)) return false;
  const parts = splitDate(text);
  return parts.year >= MIN_YEAR && parts.year <= MAX_YEAR && clampDate(parts) === text;
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(date, monthCount) {
  const { year, month, day } = splitDate(date);
  const monthIndex = year * 12 + month - 1 + monthCount;
  return clampDate({ year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1, day });
}

export function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function countWholeMonths(startDate, endDate) {
  return toDayjs(endDate).diff(toDayjs(startDate), 'month');
}

/** Counts changes of month and ignores the days: 31 January to 1 February is 1. */
export function countMonthBoundaries(startDate, endDate) {
  const start = splitDate(startDate);
  const end = splitDate(endDate);
  return (end.year - start.year) * 12 + end.month - start.month;
}

export function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}
