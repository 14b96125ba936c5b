import { AppError } from '../AppError';
import { createPreview } from './candidates';
import { DATE_FIELDS } from './csvColumns';
import { readCsvEntry } from './csvEntry';
import { readCsvTable } from './csvTable';
import { findDateOrder, isAmbiguousDate, parseDateText } from './dateText';

function createEntry({ rowNumber, fields, hasExtraCells }, dateField) {
  const parsedDate = parseDateText(fields[dateField]);
  return {
    id: `${rowNumber}-${dateField}`,
    rowNumber,
    fields,
    hasExtraCells,
    dateField,
    parsedDate,
  };
}

/**
 * Returns one entry per date in `row`. Most contacts of an address book have no date. In any other
 * file such a row gets an entry too, so that it is reported.
 */
function createEntries(row, isAddressBook) {
  const dateFields = DATE_FIELDS.filter((field) => row.fields[field] !== '');
  if (dateFields.length === 0 && !isAddressBook) return [createEntry(row, 'date')];
  return dateFields.map((dateField) => createEntry(row, dateField));
}

/**
 * Returns `{ entries, dateOrder, ambiguousDate }`, or throws an `AppError`. `ambiguousDate` is null
 * unless the user must choose the date order, and then `{ text, dayFirst, monthFirst }`.
 */
export function parseCsv(text) {
  const { rows, isAddressBook } = readCsvTable(text);
  const entries = rows.flatMap((row) => createEntries(row, isAddressBook));
  if (entries.length === 0) {
    throw new AppError(`None of ${rows.length} rows has a date`, 'fileImport.errors.noDates');
  }

  const dateOrder = findDateOrder(entries.map((entry) => entry.parsedDate));
  const example = entries.find((entry) => isAmbiguousDate(entry.parsedDate));
  if (dateOrder !== null || example === undefined)
    return { entries, dateOrder, ambiguousDate: null };

  const { dayFirst, monthFirst } = example.parsedDate;
  const ambiguousDate = { text: example.fields[example.dateField], dayFirst, monthFirst };
  return { entries, dateOrder, ambiguousDate };
}

/** `chosenOrder` is the user's answer for a file with an `ambiguousDate`, and otherwise null. */
export function createCsvPreview({ entries, dateOrder }, chosenOrder, today) {
  return createPreview(
    entries.map((entry) => readCsvEntry(entry, dateOrder ?? chosenOrder, today)),
  );
}
