/**
 * Every import source gives a preview, `{ candidates, problems }`. A candidate is an event that
 * can be imported. A problem is `{ id, title, cause, value, rowNumber }`: an entry that cannot be
 * imported, with the offending `value` and its `rowNumber` where there is one.
 */
import { joinDate, splitDate } from '../dates/calendarDate';
import { createEventInput, listLiveEvents } from '../events/records';
import { createQueryMatcher, foldText } from '../text';
import { isExistingDay } from './dateText';

/** Returns `text` on one line, without control characters. */
export function normalizeTitle(text) {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/**
 * Returns the base date of a yearly event whose year is unknown. It is in the current year, so that
 * it does not read as a year of birth. 29 February needs the latest leap year.
 */
export function createYearlessDate({ month, day }, today) {
  let { year } = splitDate(today);
  while (!isExistingDay({ year, month, day })) year -= 1;
  return joinDate({ year, month, day });
}

/** `parts` is `{ year, month, day }`, with a null `year` if it is unknown. */
export function createBaseDate(parts, today) {
  return parts.year === null ? createYearlessDate(parts, today) : joinDate(parts);
}

/** `hasYear` is whether the year of `fields.date` came from the source. */
export function createCandidate(id, fields, hasYear) {
  return { id, input: createEventInput(fields), hasYear, foldedTitle: foldText(fields.title) };
}

function getExactKey(foldedTitle, { date, time }) {
  return `${date} ${time} ${foldedTitle}`;
}

function getYearlyKey(foldedTitle, { date }) {
  return `${date.slice(5)} ${foldedTitle}`;
}

/**
 * Each of `results` is a problem, or has a `candidate` in place of the `cause`. A candidate that
 * repeats an earlier one becomes a problem.
 */
export function createPreview(results) {
  const candidatesByKey = new Map();
  const problems = [];
  for (const result of results) {
    if (result.candidate === undefined) {
      problems.push(result);
      continue;
    }
    const { id, title, rowNumber, candidate } = result;
    const key = `${candidate.input.category} ${getExactKey(candidate.foldedTitle, candidate.input)}`;
    if (candidatesByKey.has(key)) problems.push({ id, title, rowNumber, cause: 'duplicate' });
    else candidatesByKey.set(key, candidate);
  }
  return { candidates: [...candidatesByKey.values()], problems };
}

export function isEmptyPreview({ candidates, problems }) {
  return candidates.length === 0 && problems.length === 0;
}

/**
 * Returns the ids of the candidates that `records` already holds. A contact also matches by name
 * and day, because contact ids differ between one user's devices.
 */
export function findAddedIds(candidates, records) {
  const contactIds = new Set();
  const birthdayKeys = new Set();
  const yearlyKeys = new Set();
  const exactKeys = new Set();
  for (const event of listLiveEvents(records)) {
    const foldedTitle = foldText(event.title);
    contactIds.add(event.contactId);
    exactKeys.add(getExactKey(foldedTitle, event));
    if (event.category === 'birthday') birthdayKeys.add(getYearlyKey(foldedTitle, event));
    if (event.repeat === 'yearly') yearlyKeys.add(getYearlyKey(foldedTitle, event));
  }

  function isAdded({ input, foldedTitle }) {
    const yearlyKey = getYearlyKey(foldedTitle, input);
    if (input.contactId !== null) {
      return contactIds.has(input.contactId) || birthdayKeys.has(yearlyKey);
    }
    if (input.repeat === 'yearly' && yearlyKeys.has(yearlyKey)) return true;
    return exactKeys.has(getExactKey(foldedTitle, input));
  }

  return new Set(candidates.filter(isAdded).map(({ id }) => id));
}

export function searchCandidates(candidates, query) {
  const matchesQuery = createQueryMatcher(query);
  return candidates.filter(({ foldedTitle }) => matchesQuery(foldedTitle));
}
