import * as fc from 'fast-check';

import { CATEGORIES } from '../../../src/domain/events/categories';
import { findInvalidFields } from '../../../src/domain/events/schemas';
import { findAddedIds } from '../../../src/domain/import/candidates';
import { findCategory, parseRepeatText } from '../../../src/domain/import/csvValues';
import { formatRepeat } from '../../../src/i18n/eventText';
import { createTranslator } from '../../../src/i18n/translator';
import { previewCsv } from '../../support/csv';
import { createTestRecord } from '../../support/factories';

const HEADER = 'Title,Date,Category,Repeat,Time,Note';

test('every column of a sheet reaches the event', () => {
  expect(
    previewCsv(`${HEADER}\nSprint,2027-03-01,Work,every 2 weeks,2:30 PM,"=A1, %{when}"`).inputs,
  ).toEqual([
    {
      title: 'Sprint',
      date: '2027-03-01',
      time: '14:30',
      category: 'work',
      repeat: 'custom',
      intervalN: 2,
      intervalUnit: 'week',
      note: '=A1, %{when}',
      originYear: null,
      contactId: null,
      reminders: [{ kind: 'sameDay', days: null }],
    },
  ]);
});

test.each([
  ['Name,Date', 'Sam,1990-04-15', 'birthday', 'yearly', 1990],
  ['Name,Date', 'Dentist,2027-03-01', 'other', 'once', null],
  ['Name,Birthday', 'Sam,2027-04-15', 'birthday', 'yearly', null],
  ['Name,Birthday,Year', 'Sam,15 April,1990', 'birthday', 'yearly', 1990],
  ['Name,Birthday,Birth year', 'Sam,2026-04-15,1990', 'birthday', 'yearly', 1990],
  ['Name,Date,Category', 'Sam,1990-04-15,Friends', 'other', 'yearly', null],
  ['Name,Event,Date', 'Sam,Anniversary,2017-01-14', 'anniversary', 'yearly', 2017],
  ['Title,Date', "Sam's birthday,1990-04-15", 'birthday', 'yearly', 1990],
  ['Title,Date', 'Trip,2026-11-01', 'other', 'once', null],
  ['Title,Date', 'Newroz,21 March', 'other', 'yearly', null],
])('%s: %s is %s, %s, with origin year %s', (header, row, category, repeat, originYear) => {
  expect(previewCsv(`${header}\n${row}`).inputs).toMatchObject([{ category, repeat, originYear }]);
});

test.each([
  ['Name,Event,Date', 'Sam,Graduation,2027-06-01', 'Sam: Graduation'],
  ['Name,Title,Birthday', 'Sam,Manager,1990-04-15', 'Sam'],
  ['Name,Birthday', '"Sam\n\u00A0Miller\0",1990-04-15', 'Sam Miller'],
])('%s: the title of %j is %s', (header, row, title) => {
  expect(previewCsv(`${header}\n${row}`).inputs).toMatchObject([{ title }]);
});

test.each([
  ['2027-03-01 14:30', '14:30'],
  ['2027-03-01 00:00:00', null],
])('the date cell %s gives the time %s', (date, time) => {
  expect(previewCsv(`Title,Date\nLaunch,${date}`).inputs).toMatchObject([
    { date: '2027-03-01', time },
  ]);
});

test('a row with a birthday and an anniversary gives two events', () => {
  expect(previewCsv('Name,Birthday,Anniversary\nSam,1990-04-15,2017-01-14').inputs).toMatchObject([
    { category: 'birthday', date: '1990-04-15' },
    { category: 'anniversary', date: '2017-01-14' },
  ]);
});

test.each([
  ['missingTitle', ',1990-04-15'],
  ['longTitle', `${'a'.repeat(81)},1990-04-15`],
  ['missingDate', 'Lana,'],
  ['invalidDate', 'Lana,1990-02-30'],
  ['serialNumber', 'Lana,32978'],
  ['shortYear', 'Lana,15/04/90'],
  ['yearRange', 'Lana,15/09/1410,Birthday'],
  ['futureBirthday', 'Lana,2090-04-15,Birthday'],
  ['missingYear', 'Lana,15 April,,once'],
  ['invalidRepeat', 'Lana,2027-04-15,,sometimes'],
  ['invalidRepeat', 'Lana,2027-04-15,,every 1000 days'],
  ['invalidTime', 'Lana,2027-04-15,,,evening'],
  ['longNote', `Lana,2027-04-15,,,,${'a'.repeat(1001)}`],
  ['extraCells', 'Lana,2027-04-15,,,,Tea, not coffee'],
  ['duplicate', 'FIRST,1 March 2027'],
])('a row with the problem %s is reported and the others are kept', (cause, row) => {
  expect(previewCsv(`${HEADER}\nFirst,2027-03-01\n${row}\nLast,2027-03-02`)).toMatchObject({
    inputs: [{ title: 'First' }, { title: 'Last' }],
    problems: [{ rowNumber: 3, cause }],
  });
});

test.each([
  ['Launch,2027-03-01', { title: 'launch', date: '2027-03-01', category: 'work' }, true],
  ['Launch,2028-03-01', { title: 'Launch', date: '2027-03-01' }, false],
  ['Launch,2027-03-01,,,09:00', { title: 'Launch', date: '2027-03-01', time: '14:00' }, false],
  ['Sam,15 April,Birthday', { title: 'Sam', date: '1990-04-15', repeat: 'yearly' }, true],
])('the row %s, given the event %j, is added: %s', (row, fields, expected) => {
  const record = createTestRecord(fields);
  const { candidates } = previewCsv(`${HEADER}\n${row}`);

  const addedIds = findAddedIds(candidates, new Map([[record.event.id, record]]));

  expect(addedIds.has(candidates[0].id)).toBe(expected);
});

describe.each(['en', 'ar', 'ckb'])('the words of the %s interface', (language) => {
  const translator = createTranslator({ language });

  test('name each category', () => {
    const labels = CATEGORIES.map((category) => translator.getText(`category.${category}`));

    expect(labels.map(findCategory)).toEqual(CATEGORIES);
  });

  test('name each repeat', () => {
    const repeats = [
      ...['once', 'yearly', 'monthly'].map((repeat) => ({ repeat })),
      ...['day', 'week', 'month'].flatMap((intervalUnit) =>
        [2, 3, 11, 100].map((intervalN) => ({ repeat: 'custom', intervalN, intervalUnit })),
      ),
    ];

    expect(repeats.map((repeat) => parseRepeatText(formatRepeat(translator, repeat)))).toEqual(
      repeats,
    );
  });
});

test('any row becomes either one valid event or one problem', () => {
  const rows = fc.tuple(
    fc.constantFrom('Sam', '\0', '🎂'.repeat(80), 'a'.repeat(81), 'Our anniversary'),
    fc.constantFrom(
      '',
      '--02-29',
      '1899-12-31',
      '1900-01-01',
      '2027-01-09',
      '2200-12-31',
      '2201-01-01',
      '3/4',
    ),
    fc.constantFrom('', 'Friends', ...CATEGORIES),
    fc.constantFrom('', 'once', 'yearly', 'weekly', 'every 0 days', 'every 999 months'),
    fc.constantFrom('', 'all day', '0:00', '24:00'),
    fc.constantFrom('', ' ', 'a'.repeat(1000)),
  );

  fc.assert(
    fc.property(rows, (cells) => {
      const { inputs, problems } = previewCsv(`${HEADER}\n${cells.join(',')}`, 'dayFirst');

      expect(inputs.length + problems.length).toBe(1);
      expect(inputs.flatMap(findInvalidFields)).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
