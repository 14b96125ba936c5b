import { splitDate } from '../dates/calendarDate';
import { compareStrings } from '../events/ordering';
import { MAX_TITLE_LENGTH, MIN_YEAR } from '../limits';
import { isWithinLength } from '../text';
import { createBaseDate, createCandidate, createPreview, normalizeTitle } from './candidates';
import { isExistingDay, parseDateText, resolveDate } from './dateText';

function truncateTitle(title) {
  if (isWithinLength(title, MAX_TITLE_LENGTH)) return title;
  return `${[...title].slice(0, MAX_TITLE_LENGTH - 1).join('')}…`;
}

/** Returns `{ year, month, day }` with a plausible year of birth or none, or null if unreadable. */
function readBirthday(birthday, today) {
  const parts =
    typeof birthday === 'string' ? resolveDate(parseDateText(birthday), null) : birthday;
  if (parts === null) return null;

  const hasBirthYear = parts.year >= MIN_YEAR && parts.year <= splitDate(today).year;
  const birthDate = { year: hasBirthYear ? parts.year : null, month: parts.month, day: parts.day };
  return isExistingDay(birthDate) ? birthDate : null;
}

function readContact({ id, name, birthday }, today) {
  const title = truncateTitle(normalizeTitle(name ?? ''));
  if (!birthday) return { id, title, cause: 'otherCalendar' };
  if (title === '') return { id, title, cause: 'missingTitle' };

  const parts = readBirthday(birthday, today);
  if (parts === null) {
    return { id, title, cause: 'invalidDate', value: typeof birthday === 'string' ? birthday : '' };
  }

  const hasYear = parts.year !== null;
  const fields = {
    title,
    date: createBaseDate(parts, today),
    category: 'birthday',
    repeat: 'yearly',
    originYear: parts.year,
    contactId: id,
  };
  return { id, title, candidate: createCandidate(id, fields, hasYear) };
}

/** Returns the preview of the `contacts` that have a birthday, with the candidates by name. */
export function createContactPreview(contacts, today) {
  const preview = createPreview(
    contacts
      .filter((contact) => contact.birthday || contact.hasNonGregorianBirthday)
      .map((contact) => readContact(contact, today)),
  );
  preview.candidates.sort((first, second) => compareStrings(first.foldedTitle, second.foldedTitle));
  return preview;
}
