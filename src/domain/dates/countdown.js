import { countDays, countWholeMonths } from './calendarDate';
import { getLocalDate, MINUTE_MS } from './localTime';
import { hasPassed } from './occurrences';

const MONTH_SCALE_DAY_COUNT = 60;

/** 60 days is often under two whole months, but "in 1 month" before "in 59 days" would mislead. */
const MIN_MONTH_COUNT = 2;

function getSameDayCountdown(occurrence, now) {
  if (occurrence.event.time === null || hasPassed(occurrence, now)) return { scale: 'today' };

  const minuteCount = Math.ceil((occurrence.startAt - now) / MINUTE_MS);
  if (minuteCount <= 0) return { scale: 'now' };
  if (minuteCount < 60) return { scale: 'minutes', count: minuteCount };
  return { scale: 'hours', count: Math.floor(minuteCount / 60) };
}

/** Returns `{ scale, count }`. The scales `now`, `today` and `tomorrow` have no `count`. */
export function getCountdown(occurrence, now) {
  const today = getLocalDate(now);
  const dayCount = countDays(today, occurrence.date);

  if (dayCount < 0) return { scale: 'daysAgo', count: -dayCount };
  if (dayCount === 0) return getSameDayCountdown(occurrence, now);
  if (dayCount === 1) return { scale: 'tomorrow' };
  if (dayCount < MONTH_SCALE_DAY_COUNT) return { scale: 'days', count: dayCount };

  const monthCount = countWholeMonths(today, occurrence.date);
  return { scale: 'months', count: Math.max(monthCount, MIN_MONTH_COUNT) };
}
