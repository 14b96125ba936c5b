import { parseCsv } from '../../../src/domain/import/csvPreview';
import { createBirthdayCsv, previewCsv } from '../../support/csv';

const SAM = {
  title: 'Sam',
  date: '1990-04-15',
  category: 'birthday',
  repeat: 'yearly',
  originYear: 1990,
};

test.each([
  ['commas', 'Name,Birthday\nSam,1990-04-15\n'],
  ['semicolons', 'Name;Birthday\nSam;1990-04-15'],
  ['tabs', 'Name\tBirthday\nSam\t1990-04-15'],
  ['a byte order mark and quotes', '\uFEFF"Name";"Birthday"\n"Sam";"1990-04-15"'],
  ['mixed line ends', '\rName,Birthday\r\nSam,1990-04-15\n'],
  ['other letter case and spaces', ' NAME , date_of_birth \n Sam , "April 15, 1990"'],
  ['blank rows', '\n,\nName,Birthday\n  \nSam,1990-04-15\n,\n'],
  ['a title above the header', 'Family, friends, and others\n\nName;Birthday\nSam;1990-04-15'],
  ['unknown and reordered columns', 'Birthday (dd/mm/yyyy),Phone,Name,\n15/04/1990,555,Sam,'],
  ['Arabic headers and digits', 'الإسم,تاريخ الميلاد\nSam,١٥/٠٤/١٩٩٠'],
  ['Sorani headers', 'ناو,رۆژی لەدایکبوون\nSam,١٥ی نیسان ١٩٩٠'],
])('a file with %s reads like a clean one', (_, text) => {
  expect(previewCsv(text)).toMatchObject({ inputs: [SAM], problems: [] });
});

test('row numbers count the title, blank rows and a multi-line cell as a spreadsheet does', () => {
  const text = 'Family\n\nName,Birthday,Note\nSam,1990-04-15,"One\nTwo"\nLana,soon,';

  expect(previewCsv(text).problems).toMatchObject([{ rowNumber: 5, title: 'Lana', value: 'soon' }]);
});

test.each([
  ['no text', ' \n', 'empty', {}],
  ['no header', 'Sam,1990-04-15', 'noHeader', {}],
  ['no date column', 'Name,Phone\nSam,555', 'noHeader', {}],
  ['only a header', 'Name,Birthday\n', 'noDates', {}],
  [
    'an unclosed quote',
    'Name,Date,Note\nSam,1990-04-15,\nLana,1991-05-16,"Lik',
    'openQuote',
    { rowNumber: 3 },
  ],
  ['a truncated last date', 'Name,Date\nSam,1990-04-1', 'truncated', {}],
  ['10,001 rows', createBirthdayCsv(10_001), 'rowLimit', { limit: 10_000 }],
])('a file with %s is refused', (_, text, cause, textValues) => {
  expect(() => parseCsv(text)).toThrow(
    expect.objectContaining({ textKey: `fileImport.errors.${cause}`, textValues }),
  );
});

test('a file with 10,000 rows is accepted', () => {
  expect(parseCsv(createBirthdayCsv(10_000)).entries).toHaveLength(10_000);
});

describe('date order', () => {
  const listDates = (preview) => preview.inputs.map(({ date }) => date);

  test.each([
    ['25/12/1991', '1990-04-03'],
    ['12/25/1991', '1990-03-04'],
  ])('a later %s settles 03/04/1990 as %s', (otherDate, expected) => {
    expect(listDates(previewCsv(`Name,Date\nSam,03/04/1990\nLana,${otherDate}`))).toEqual([
      expected,
      '1991-12-25',
    ]);
  });

  test('a file that does not settle it supplies a row to ask about', () => {
    expect(parseCsv('Name,Date\nSam,05/05/1990\nLana,03/04/1990').ambiguousEntry).toMatchObject({
      rowNumber: 3,
    });
  });

  test('a date that is the same in both orders needs no question', () => {
    expect(parseCsv('Name,Date\nSam,05/05/1990').ambiguousEntry).toBeNull();
  });

  test('a file with both orders imports only the dates that have one reading', () => {
    const preview = previewCsv('Name,Date\nSam,25/12/1990\nLana,12/26/1990\nAram,03/04/1990');

    expect(listDates(preview)).toEqual(['1990-12-25', '1990-12-26']);
    expect(preview.problems).toMatchObject([{ rowNumber: 4, cause: 'ambiguousDate' }]);
  });
});

describe('Google Contacts', () => {
  const HEADER =
    'First Name,Middle Name,Last Name,Nickname,Organization Name,Organization Title,Birthday,Notes';

  test.each([
    ['Sam,J,Miller,,Acme,Chef,1990-04-15,Tea', { ...SAM, title: 'Sam J Miller', note: 'Tea' }],
    ['Sam,,,,,,--04-15,', { ...SAM, date: '2027-04-15', originYear: null }],
    [',,,Sam,,,1990-04-15,', SAM],
    [',,,,Acme,,1990-04-15,', { title: 'Acme' }],
  ])('reads the row %s', (row, expected) => {
    expect(previewCsv(`${HEADER}\n${row}`).inputs).toMatchObject([expected]);
  });

  test('the older export does not repeat the family name', () => {
    const text = 'Name,Given Name,Family Name,Birthday\nSam Miller,Sam,Miller,1990-04-15';

    expect(previewCsv(text).inputs).toMatchObject([{ title: 'Sam Miller' }]);
  });

  test('a contact without a birthday is not a problem', () => {
    expect(previewCsv(`${HEADER}\nLana,,,,,,,\nSam,,,,,,1990-04-15,`)).toMatchObject({
      inputs: [SAM],
      problems: [],
    });
  });
});

describe('Birday', () => {
  test.each([
    ['BIRTHDAY,Sam,Miller,true,1990-04-15,Tea', { ...SAM, title: 'Sam Miller', note: 'Tea' }],
    ['BIRTHDAY,Sam,,false,2020-04-15,', { ...SAM, date: '2027-04-15', originYear: null }],
    ['ANNIVERSARY,Sam,,true,1990-04-15,', { ...SAM, category: 'anniversary' }],
    [
      'DEATH,Sam,,true,1990-04-15,',
      { category: 'other', repeat: 'yearly', originYear: null, note: 'DEATH' },
    ],
    ['OTHER,Fair,,true,2027-06-01,', { category: 'other', repeat: 'yearly', note: null }],
  ])('reads the row %s', (row, expected) => {
    expect(
      previewCsv(`type, name, surname, yearMatter, date, notes\n${row}\n`).inputs,
    ).toMatchObject([expected]);
  });
});
