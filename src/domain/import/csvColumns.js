import { HEADERS_BY_FIELD } from './csvHeaders';
import { toKeyword } from './keywords';

const KEYWORDS_BY_FIELD = Object.entries(HEADERS_BY_FIELD).map(([field, headers]) => [
  field,
  headers.map(toKeyword),
]);

/** A suffix of the column's name, as in "Date (dd/mm/yyyy)". */
const FORMAT_HINT = /\([dmyh\s./:-]+\)$/i;

/** "Employee name" and the like, after `toKeyword`. Used if no name or title column exists. */
const FALLBACK_NAME_HEADER = /name$|^who$|^contact$|^اسم|^ناوي/;

/** In one of `VALUE_FIELDS`, these mean an empty cell. Outlook exports a missing date as 0/0/00. */
const EMPTY_VALUE = /^([-–—?؟]+|n\/a|unknown|غير معروف|نەزانراو|0\/0\/00)$/i;

const DATE_FIELDS = ['date', 'birthday', 'anniversary'];
const VALUE_FIELDS = [...DATE_FIELDS, 'day', 'month', 'year', 'category', 'repeat', 'time'];

/**
 * Returns the column index of every field, or -1 for a field without a column. Returns null unless
 * `cells` name both a title column and a date column.
 */
function findColumns(cells) {
  const cellKeywords = cells.map((cell) => toKeyword(cell.replace(FORMAT_HINT, '')));
  const columns = Object.fromEntries(
    KEYWORDS_BY_FIELD.map(([field, keywords]) => [
      field,
      cellKeywords.indexOf(keywords.find((keyword) => cellKeywords.includes(keyword))),
    ]),
  );
  const hasColumn = (field) => columns[field] !== -1;
  if (!DATE_FIELDS.some(hasColumn) && !['day', 'month'].every(hasColumn)) return null;
  if (['name', 'title'].some(hasColumn)) return columns;

  const nameIndex = cellKeywords.findIndex(
    (keyword, index) => FALLBACK_NAME_HEADER.test(keyword) && index !== columns.lastName,
  );
  return nameIndex === -1 ? null : { ...columns, name: nameIndex };
}

/**
 * Returns `{ startIndex, endIndex, columns }` for each table in the row `cells`, or none if it is
 * not a header. Tables side by side each start with the same header.
 */
export function findTables(cells) {
  const firstHeader = cells.find(Boolean);
  const startIndexes = [...cells.keys()].filter((index) => cells[index] === firstHeader);
  const tables = startIndexes.map((startIndex, tableIndex) => {
    const endIndex = startIndexes[tableIndex + 1] ?? cells.length;
    return { startIndex, endIndex, columns: findColumns(cells.slice(startIndex, endIndex)) };
  });
  if (tables.every((table) => table.columns !== null)) return tables;

  const columns = findColumns(cells);
  return columns === null ? [] : [{ startIndex: 0, endIndex: cells.length, columns }];
}

/** An export of contacts has split names or an organization, and no general date column. */
export function hasAddressBookColumns({ date, lastName, organization }) {
  return date === -1 && (lastName !== -1 || organization !== -1);
}

/** Returns the text of every field in the row `cells`, which is empty if the row lacks the field. */
export function readFields(cells, columns) {
  const fields = {};
  for (const field in columns) {
    const text = columns[field] === -1 ? '' : (cells[columns[field]] ?? '');
    const isEmpty = text === '' || (VALUE_FIELDS.includes(field) && EMPTY_VALUE.test(text));
    fields[field] = isEmpty ? '' : text;
  }
  return fields;
}

/** Returns the names of the date fields that have text in `fields`. */
export function listDateFields(fields) {
  return DATE_FIELDS.filter((field) => fields[field] !== '');
}
