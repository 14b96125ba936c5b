import { AppError } from '../AppError';
import { createPreview } from './candidates';
import { listDateFields } from './csvColumns';
import { readCsvEntry } from './csvEntry';
import { readCsvTable } from './csvTable';
import { findDateOrder, isAmbiguousDate, parseDateText, parseDayAndMonth } from './dateText';

function createEntry(row, dateField, parsedDate = parseDateText(row.fields[dateField])) {
  return { ...row, id: `${row.id}-${dateField}`, dateField, parsedDate };
}

function createDayAndMonthEntry(row) {
  const { day, month } = row.fields;
  const fields = { ...row.fields, date: `${day}/${month}` };
  return createEntry({ ...row, fields }, 'date', parseDayAndMonth(day, month));
}

/**
 * Returns one entry per date in `row`. Most contacts of an address book have no date. In any other
 * file such a row gets an entry too, so that it is reported.
 */
function createEntries(row, isAddressBook) {
  const dateFields = listDateFields(row.fields);
  if (dateFields.length > 0) return dateFields.map((dateField) => createEntry(row, dateField));
  if (row.fields.month !== '') return [createDayAndMonthEntry(row)];
  return isAddressBook ? [] : [createEntry(row, 'date')];
}

/**
 * Returns `{ entries, dateOrder, ambiguousEntry }`, or throws an `AppError`. `ambiguousEntry` is the
 * entry to ask the user about if the dates leave their order open, and otherwise null.
 */
export function parseCsv(text) {
  const { rows, isAddressBook } = readCsvTable(text);
  const entries = rows.flatMap((row) => createEntries(row, isAddressBook));
  if (entries.length === 0) {
    throw new AppError(`None of ${rows.length} rows has a date`, 'fileImport.errors.noDates');
  }

  const dateOrder = findDateOrder(entries.map((entry) => entry.parsedDate));
  const ambiguousEntry = entries.find((entry) => isAmbiguousDate(entry.parsedDate)) ?? null;
  return { entries, dateOrder, ambiguousEntry: dateOrder === null ? ambiguousEntry : null };
}

/** `chosenOrder` is the user's answer for a file with an `ambiguousEntry`, and otherwise null. */
export function createCsvPreview({ entries, dateOrder }, chosenOrder, today) {
  return createPreview(
    entries.map((entry) => readCsvEntry(entry, dateOrder ?? chosenOrder, today)),
  );
}
