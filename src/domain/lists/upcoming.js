import { addDays, getMonthStart } from '../dates/calendarDate';

const UPCOMING_DAY_COUNT = 365;

/**
 * Returns the rows of the Upcoming list: the nearest of the sorted `occurrences` as the `hero`,
 * then a `card` for each other one within 365 days, under a `month` header.
 */
export function createUpcomingRows(occurrences, today) {
  const endDate = addDays(today, UPCOMING_DAY_COUNT);
  const [nearest, ...others] = occurrences.filter(({ date }) => date <= endDate);
  if (nearest === undefined) return [];

  const rows = [{ type: 'hero', key: 'hero', occurrence: nearest }];
  let previousMonthStart = null;
  for (const occurrence of others) {
    const monthStart = getMonthStart(occurrence.date);
    if (monthStart !== previousMonthStart) {
      rows.push({ type: 'month', key: monthStart, monthStart });
    }
    rows.push({ type: 'card', key: occurrence.event.id, occurrence });
    previousMonthStart = monthStart;
  }
  return rows;
}
