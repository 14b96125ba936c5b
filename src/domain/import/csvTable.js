import Papa from 'papaparse';

import { AppError } from '../AppError';
import { MAX_EVENT_COUNT } from '../limits';
import { findTables, hasAddressBookColumns, readFields } from './csvColumns';

const DELIMITERS = [',', ';', '\t', '،', '؛'];
/** The header lies within this many rows, blank ones aside, and this many characters. */
const HEADER_SEARCH_ROW_COUNT = 20;
const HEADER_SEARCH_LENGTH = 20_000;
/** Without this check, "1990-04-15" cut before its last digit would read as 1 April. */
const TRUNCATED_DATE = /\d{4}-\d\d-[0-3]?$/;

/** Papa Parse recognizes a quoted cell only directly after the delimiter. */
function removeSpacesBeforeQuotes(text, delimiter) {
  return text.replace(new RegExp(`(^|${delimiter}) *((?:"[^"]*")+)`, 'gm'), '$1$2');
}

/** A spreadsheet with a formatted column can export a million rows of bare delimiters. */
function removeTrailingEmptyCells(text, delimiter) {
  let length = text.length;
  while (text[length - 1] === delimiter || text[length - 1] === '\n') length -= 1;
  return text.slice(0, length);
}

/** Returns up to `maxRowCount` rows that are not blank, numbered as a spreadsheet numbers them. */
function parseRows(text, delimiter, maxRowCount) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step.
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** The delimiter is the one that yields a header. A title row misleads Papa Parse's detection. */
function findHeader(text) {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  for (const delimiter of DELIMITERS) {
    for (const { rowNumber, cells } of parseRows(prefix, delimiter, HEADER_SEARCH_ROW_COUNT)) {
      const tables = findTables(cells);
      if (tables.length > 0) return { delimiter, rowNumber, tables, columnCount: cells.length };
    }
  }
  throw new AppError('No row has both a title and a date header', 'fileImport.errors.noHeader');
}

/** Returns one row per table. Tables side by side can differ in length, so empty parts are dropped. */
function splitRow(row, { tables, columnCount }) {
  const hasExtraCells = row.cells.slice(columnCount).some(Boolean);
  return tables
    .map((table) => {
      const cells = row.cells.slice(table.startIndex, table.endIndex);
      return { ...row, table, cells, hasExtraCells };
    })
    .filter(({ cells }) => tables.length === 1 || cells.some(Boolean));
}

function assertCompleteRows(rows, text) {
  if (rows.length > MAX_EVENT_COUNT) {
    throw new AppError(`The row count exceeds ${MAX_EVENT_COUNT}`, 'fileImport.errors.rowLimit', {
      limit: MAX_EVENT_COUNT,
    });
  }
  // An unclosed quote absorbs the rows after it, so no later row can be trusted.
  const malformedRow = rows.find((row) => row.hasQuoteError);
  if (malformedRow !== undefined) {
    const { rowNumber } = malformedRow;
    throw new AppError(`Row ${rowNumber} has an unclosed quote`, 'fileImport.errors.openQuote', {
      rowNumber,
    });
  }
  if (TRUNCATED_DATE.test(text)) {
    throw new AppError('The text ends inside a date', 'fileImport.errors.truncated');
  }
}

/**
 * Returns `{ rows, isAddressBook }`, with `{ id, rowNumber, fields, hasExtraCells }` for each row
 * below the header. Throws an `AppError` if the file as a whole cannot be imported.
 */
export function readCsvTable(fileText) {
  const text = fileText.replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new AppError('fileText is blank', 'fileImport.errors.empty');

  const header = findHeader(text);
  const { delimiter } = header;
  const rows = parseRows(
    removeSpacesBeforeQuotes(removeTrailingEmptyCells(text, delimiter), delimiter),
    delimiter,
    HEADER_SEARCH_ROW_COUNT + MAX_EVENT_COUNT + 1,
  )
    .filter((row) => row.rowNumber > header.rowNumber)
    .flatMap((row) => splitRow(row, header));
  assertCompleteRows(rows, text);

  return {
    isAddressBook: hasAddressBookColumns(header.tables[0].columns),
    rows: rows.map(({ rowNumber, table, cells, hasExtraCells }) => ({
      id: `${rowNumber}-${table.startIndex}`,
      rowNumber,
      fields: readFields(cells, table.columns),
      hasExtraCells,
    })),
  };
}
