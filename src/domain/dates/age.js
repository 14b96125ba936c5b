import { isBirthdayOrAnniversary } from '../events/categories';
import { splitDate } from './calendarDate';

function isMilestoneYear(yearCount) {
  return [1, 5, 10, 25].includes(yearCount) || (yearCount >= 50 && yearCount % 5 === 0);
}

/** Returns `{ yearCount, isMilestone }` for the occurrence, or null if it shows no age. */
export function getAge({ event, date }) {
  if (event.originYear === null || !isBirthdayOrAnniversary(event.category)) return null;

  const yearCount = splitDate(date).year - event.originYear;
  if (yearCount <= 0) return null;
  return { yearCount, isMilestone: event.category === 'anniversary' && isMilestoneYear(yearCount) };
}
