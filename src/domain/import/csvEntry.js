/** Turns one date cell and the rest of its row into a candidate or a problem. */
import { joinDate, splitDate } from '../calendarDate';
import { isBirthdayOrAnniversary } from '../categories';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, MAX_YEAR, MIN_YEAR } from '../limits';
import { isWithinLength, parseInteger } from '../text';
import { createCandidate, createYearlessDate, normalizeTitle } from './candidates';
import {
  findCategory,
  findCategoryInTitle,
  isAllDayText,
  isFalseText,
  parseRepeatText,
} from './csvValues';
import { isExistingDay, resolveDate } from './dateText';
import { parseTimeText } from './timeText';

class RowError extends Error {
  constructor(cause, value = '') {
    super(`Row rejected with cause ${cause} for value "${value}"`);
    this.problem = { cause, value };
  }
}

function readName({ name, middleName, lastName, alternativeName }) {
  return `${name} ${middleName} ${lastName}`.trim() || alternativeName;
}

/**
 * Next to a name, the title cell is an occasion, such as "Graduation" or "Birthday". Next to a
 * birthday or anniversary column it is a job title or a form of address.
 */
export function readTitle({ fields, dateField }) {
  const name = readName(fields);
  if (name === '') return normalizeTitle(fields.title || fields.organization);

  const hasOccasion = dateField === 'date' && fields.title !== '' && !findCategory(fields.title);
  return normalizeTitle(hasOccasion ? `${name}: ${fields.title}` : name);
}

/** In a row with both a birthday and an anniversary, the year cell belongs to the birthday. */
function readYearCell({ fields, dateField }) {
  return dateField === 'anniversary' && fields.birthday !== '' ? null : parseInteger(fields.year);
}

function readDateParts({ fields, dateField, parsedDate }, dateOrder) {
  const dateText = fields[dateField];
  if (dateText === '') throw new RowError('missingDate');
  const parts = resolveDate(parsedDate, dateOrder);
  if (parts === null) throw new RowError(parsedDate.cause ?? 'ambiguousDate', dateText);
  if (isFalseText(fields.yearMatter)) return { ...parts, year: null };

  const year = parts.year ?? readYearCell({ fields, dateField });
  if (year === null) return parts;

  // This also rejects Hijri and Kurdish years, whose months are not the Gregorian ones.
  const isYearInRange = year >= MIN_YEAR && year <= MAX_YEAR;
  if (!isYearInRange) throw new RowError('yearRange', parts.year === null ? fields.year : dateText);
  if (year === parts.year) return parts;
  if (!isExistingDay({ ...parts, year })) throw new RowError('invalidDate', `${dateText} ${year}`);
  return { ...parts, year };
}

function readTime({ fields, parsedDate }) {
  if (isAllDayText(fields.time)) return parsedDate.time;
  const time = parseTimeText(fields.time);
  if (time === null) throw new RowError('invalidTime', fields.time);
  return time;
}

/** `isOrigin` is whether the date has no year or has arrived, as a date of birth has. */
function readCategory({ fields, dateField }, isOrigin) {
  const statedCategory = findCategory(fields.category) ?? findCategory(fields.title);
  if (statedCategory !== null) return statedCategory;
  if (dateField !== 'date') return dateField;
  if (!isOrigin) return 'other';

  const isNameOnly = [fields.title, fields.category, fields.repeat, fields.time].join('') === '';
  return findCategoryInTitle(fields.title || fields.name) ?? (isNameOnly ? 'birthday' : 'other');
}

function readRepeat({ fields, dateField }, category, { hasYear, isOrigin }) {
  if (fields.repeat !== '') {
    const repeatFields = parseRepeatText(fields.repeat);
    if (repeatFields === null) throw new RowError('invalidRepeat', fields.repeat);
    return repeatFields;
  }
  // Every event of Birday is yearly, and only its files have a yearMatter column.
  const isYearlyColumn = dateField !== 'date' || fields.yearMatter !== '';
  const isPersonalDate = category === 'other' && fields.name !== '' && isOrigin && !fields.time;
  const isYearly =
    isBirthdayOrAnniversary(category) || isYearlyColumn || isPersonalDate || !hasYear;
  return { repeat: isYearly ? 'yearly' : 'once' };
}

/** An earlier year in the year cell means that the date is a later occurrence, not the origin. */
function readOriginYear(entry, dateYear, isOrigin) {
  const statedYear = readYearCell(entry);
  if (statedYear >= MIN_YEAR && statedYear < dateYear) return statedYear;
  return isOrigin ? dateYear : null;
}

/** A category that the app lacks is kept as the first line of the note. */
function readNote({ fields }) {
  const unknownCategory = findCategory(fields.category) === null ? fields.category : '';
  const note = `${unknownCategory}\n${fields.note}`.trim();
  if (!isWithinLength(note, MAX_NOTE_LENGTH)) throw new RowError('longNote');
  return note || null;
}

function readCandidate(entry, title, dateOrder, today) {
  if (entry.hasExtraCells) throw new RowError('extraCells');
  if (title === '') throw new RowError('missingTitle');
  if (!isWithinLength(title, MAX_TITLE_LENGTH)) throw new RowError('longTitle');

  const parts = readDateParts(entry, dateOrder);
  const hasYear = parts.year !== null;
  const date = hasYear ? joinDate(parts) : createYearlessDate(parts, today);
  const isOrigin = !hasYear || date <= today;
  const category = readCategory(entry, isOrigin);
  const repeatFields = readRepeat(entry, category, { hasYear, isOrigin });
  if (!hasYear && repeatFields.repeat !== 'yearly') {
    throw new RowError('missingYear', entry.fields[entry.dateField]);
  }
  // No occurrence precedes the base date, so a mistyped year would silence the birthday.
  if (category === 'birthday' && parts.year > splitDate(today).year + 1) {
    throw new RowError('futureBirthday', entry.fields[entry.dateField]);
  }

  const fields = {
    title,
    date,
    time: readTime(entry),
    category,
    ...repeatFields,
    note: readNote(entry),
    originYear: isBirthdayOrAnniversary(category)
      ? readOriginYear(entry, parts.year, isOrigin)
      : null,
  };
  return createCandidate(entry.id, fields, hasYear);
}

/** Returns a result for `createPreview`. */
export function readCsvEntry(entry, dateOrder, today) {
  const { id, rowNumber } = entry;
  const title = readTitle(entry);
  try {
    return { id, rowNumber, title, candidate: readCandidate(entry, title, dateOrder, today) };
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    return { id, rowNumber, title, ...error.problem };
  }
}
