/** Conversions between epoch milliseconds and wall-clock values in the device's time zone. */
import { joinDate, padNumber, splitDate } from './calendarDate';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;

export function splitTime(time) {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function joinTime({ hour, minute }) {
  return `${padNumber(hour)}:${padNumber(minute)}`;
}

/**
 * A `time` that a clock change skips moves forward by the gap, and a repeated `time` resolves to
 * its first instant. ECMAScript specifies both for the `Date` constructor.
 */
export function toTimestamp(date, time) {
  const { year, month, day } = splitDate(date);
  const { hour, minute } = splitTime(time);
  return new Date(year, month - 1, day, hour, minute).getTime();
}

export function getLocalDate(timestamp) {
  const instant = new Date(timestamp);
  return joinDate({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}

export function getLocalTime(timestamp) {
  const instant = new Date(timestamp);
  return joinTime({ hour: instant.getHours(), minute: instant.getMinutes() });
}
