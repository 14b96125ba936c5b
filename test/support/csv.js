import { createCsvPreview, parseCsv } from '../../src/domain/import/csvPreview';

/** Returns the event inputs and the problems of the CSV `text`, as of 9 January 2027. */
export function previewCsv(text, chosenOrder = null) {
  const { candidates, problems } = createCsvPreview(parseCsv(text), chosenOrder, '2027-01-09');
  return { candidates, inputs: candidates.map(({ input }) => input), problems };
}

/** Returns a sheet of `rowCount` distinct birthdays. */
export function createBirthdayCsv(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => `Person ${index + 1},1990-04-15`);
  return ['Name,Birthday', ...rows].join('\n');
}
