/** Turns one date cell and the rest of its row into a candidate or a problem. */
import { addMonths } from '../dates/calendarDate';
import { isBirthdayOrAnniversary } from '../events/categories';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, MAX_YEAR, MIN_YEAR } from '../limits';
import { isWithinLength, parseInteger } from '../text';
import { createBaseDate, createCandidate, normalizeTitle } from './candidates';
import { readCategory } from './csvCategory';
import { findCategory, isAllDayText, parseBooleanText, parseRepeatText } from './csvValues';
import { isExistingDay, resolveDate } from './dateText';
import { parseTimeText } from './timeText';

class RowError extends Error {
  constructor(cause, value = '') {
    super(`Row rejected with cause ${cause} for value "${value}"`);
    this.problem = { cause, value };
  }
}

function readName({ name, middleName, lastName, alternativeName }) {
  const isFullName = name === alternativeName && name.endsWith(` ${lastName}`);
  if (isFullName) return name;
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
  if (parseBooleanText(fields.yearMatter) === false) return { ...parts, year: null };

  const year = parts.year ?? readYearCell({ fields, dateField });
  if (year === null) return parts;

  // This also rejects Hijri and Kurdish years, whose months are not the Gregorian ones.
  const isYearInRange = year >= MIN_YEAR && year <= MAX_YEAR;
  if (!isYearInRange) throw new RowError('yearRange', parts.year === null ? fields.year : dateText);
  if (year === parts.year) return parts;
  if (!isExistingDay({ ...parts, year })) throw new RowError('invalidDate', `${dateText} ${year}`);
  return { ...parts, year };
}

/** `isOrigin` is whether the date has no year or is not in the future, as with a date of birth. */
function readDate(entry, dateOrder, today) {
  const parts = readDateParts(entry, dateOrder);
  const hasYear = parts.year !== null;
  const date = createBaseDate(parts, today);
  const isOrigin = !hasYear || date <= today;
  const isOverYearAhead = !isOrigin && date > addMonths(today, 12);
  return { date, year: parts.year, hasYear, isOrigin, isOverYearAhead };
}

function readTime({ fields, parsedDate }) {
  if (parseBooleanText(fields.allDay)) return null;
  if (isAllDayText(fields.time)) return parsedDate.time;
  const time = parseTimeText(fields.time);
  if (time === null) throw new RowError('invalidTime', fields.time);
  return time;
}

function isYearlyByDefault({ fields, dateField }, category, { hasYear, isOrigin }) {
  // Every event of Birday is yearly, and only its files have a yearMatter column.
  const isYearlyColumn = dateField !== 'date' || fields.yearMatter !== '';
  const isPersonalDate = category === 'other' && fields.name !== '' && isOrigin && !fields.time;
  return isBirthdayOrAnniversary(category) || isYearlyColumn || isPersonalDate || !hasYear;
}

/** "Yes" names no period, so it is accepted only if `isYearly`. */
function readRepeat({ fields }, isYearly) {
  if (fields.repeat === '') return { repeat: isYearly ? 'yearly' : 'once' };
  if (isYearly && parseBooleanText(fields.repeat)) return { repeat: 'yearly' };

  const repeatFields = parseRepeatText(fields.repeat);
  if (repeatFields === null) throw new RowError('invalidRepeat', fields.repeat);
  return repeatFields;
}

/** An earlier year in the year cell means that the date is a later occurrence, not the origin. */
function readOriginYear(entry, { year: dateYear, isOrigin }) {
  const statedYear = readYearCell(entry);
  if (statedYear >= MIN_YEAR && statedYear < dateYear) return statedYear;
  return isOrigin ? dateYear : null;
}

/** A category cell that does not name `category` is kept as the first line of the note. */
function readNote({ fields }, category) {
  const unusedCategory = findCategory(fields.category) === category ? '' : fields.category;
  const note = `${unusedCategory}\n${fields.note}`.trim();
  if (!isWithinLength(note, MAX_NOTE_LENGTH)) throw new RowError('longNote');
  return note || null;
}

function readCandidate(entry, title, dateOrder, today) {
  if (entry.hasExtraCells) throw new RowError('extraCells');
  if (title === '') throw new RowError('missingTitle');
  if (!isWithinLength(title, MAX_TITLE_LENGTH)) throw new RowError('longTitle');

  const dateInfo = readDate(entry, dateOrder, today);
  const { date, hasYear } = dateInfo;
  const category = readCategory(entry, dateInfo);
  const repeatFields = readRepeat(entry, isYearlyByDefault(entry, category, dateInfo));
  if (!hasYear && repeatFields.repeat !== 'yearly') {
    throw new RowError('missingYear', entry.fields[entry.dateField]);
  }
  // No occurrence precedes the base date, so a mistyped year would skip the next birthday.
  if (category === 'birthday' && dateInfo.isOverYearAhead) {
    throw new RowError('futureBirthday', entry.fields[entry.dateField]);
  }

  const fields = {
    title,
    date,
    time: readTime(entry),
    category,
    ...repeatFields,
    note: readNote(entry, category),
    originYear: isBirthdayOrAnniversary(category) ? readOriginYear(entry, dateInfo) : null,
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
