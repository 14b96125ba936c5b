/** Sheets as people write them by hand, in each of the three languages. */
import { previewCsv } from '../../support/csv';

const SAM = { title: 'Sam', date: '1990-04-15', category: 'birthday', originYear: 1990 };

test.each([
  'Names,Birthdays',
  'Who,Bday',
  'Employee Name,Date of Birth',
  'الأسماء,المواليد',
  'اسم الطالب,تاريخ التولد',
  'ناو,روژی لەدایکبون',
  'ناوی قوتابی,مێژووی لەدایکبوون',
])('the header %s has a name and a birthday', (header) => {
  expect(previewCsv(`${header}\nSam,1990-04-15`).inputs).toMatchObject([SAM]);
});

test.each(['Venue name', 'Contact'])('the column %s is ignored beside a title', (header) => {
  const { inputs } = previewCsv(`${header},Title,Date\nCitadel,Concert,2027-03-01`);

  expect(inputs).toMatchObject([{ title: 'Concert' }]);
});

test.each(['،', '؛'])('the Arabic delimiter %s separates cells', (delimiter) => {
  const text = `الاسم${delimiter}تاريخ الميلاد\nSam${delimiter}15/4/1990`;

  expect(previewCsv(text).inputs).toMatchObject([SAM]);
});

describe('two tables side by side', () => {
  const text = 'Name,Birthday,,Name,Birthday\nSam,15 April,,Lana,16 May\n,,,Aram,17 June';

  test('are both read', () => {
    expect(previewCsv(text)).toMatchObject({
      inputs: [
        { title: 'Sam', date: '2027-04-15' },
        { title: 'Lana', date: '2027-05-16' },
        { title: 'Aram', date: '2027-06-17' },
      ],
      problems: [],
    });
  });

  test('give the candidates of one row distinct ids', () => {
    expect(new Set(previewCsv(text).candidates.map(({ id }) => id)).size).toBe(3);
  });
});

test('a full name does not repeat the last name column', () => {
  const { inputs } = previewCsv('Full Name,Last Name,Birthday\nSam Miller,Miller,1990-04-15');

  expect(inputs).toMatchObject([{ title: 'Sam Miller' }]);
});

test.each([
  ['Name,Day,Month,Year\nSam,3,4,1990', '1990-04-03'],
  ['Name,Month,Day\nSam,April,3', '2027-04-03'],
  ['الاسم,اليوم,الشهر,السنة\nSam,٣,٤,١٩٩٠', '1990-04-03'],
  ['ناو,ڕۆژ,مانگ,ساڵ\nSam,٣,نیسان,', '2027-04-03'],
  ['Name,Day,Month,Birthday\nSam,Tuesday,April,1990-04-03', '1990-04-03'],
])('the day and month columns of %j give the date %s', (text, date) => {
  expect(previewCsv(text)).toMatchObject({ inputs: [{ date }], problems: [] });
});

test.each(['3,4,90', '3,,1990', ',4,1990', ',4,12', '4,13,1990'])(
  'the day, month and year cells %s give no event',
  (cells) => {
    expect(previewCsv(`Name,Day,Month,Year\nSam,${cells}`, 'dayFirst').inputs).toEqual([]);
  },
);

test.each(['Wedding anniversary', 'تاريخ الزواج', 'ساڵیادی هاوسەرگیری'])(
  'the column %s gives an anniversary',
  (header) => {
    const { inputs } = previewCsv(`Name,Birthday,${header}\nSam,,2010-06-01`);

    expect(inputs).toMatchObject([{ category: 'anniversary', date: '2010-06-01' }]);
  },
);

describe('beside a birthday column', () => {
  test.each(['Work', 'Other'])('the category %s is a group of people', (group) => {
    const { inputs } = previewCsv(`Name,Birthday,Category\nSam,1990-04-15,${group}`);

    expect(inputs).toMatchObject([{ ...SAM, note: group }]);
  });

  test('the category Anniversary applies to the only date', () => {
    const { inputs } = previewCsv('Name,Birthday,Type\nSam,2010-06-01,Anniversary');

    expect(inputs).toMatchObject([{ category: 'anniversary' }]);
  });

  test('the category Birthday does not apply to the anniversary column', () => {
    const text = 'Name,Birthday,Anniversary,Type\nSam,1990-04-15,2010-06-01,Birthday';

    expect(previewCsv(text).inputs).toMatchObject([SAM, { category: 'anniversary' }]);
  });
});

test.each([
  ["Sam's birthday,2027-04-15", 'birthday', 'yearly'],
  ['عيد ميلاد سارة,2027-04-15', 'birthday', 'yearly'],
  ['Our anniversary,2028-01-09', 'anniversary', 'yearly'],
  ["Sam's birthday party,2027-04-15", 'other', 'once'],
  ['ئاهەنگی ڕۆژی لەدایکبوون,2026-12-15', 'other', 'once'],
  ["Dad's 70th birthday,2030-04-15", 'other', 'once'],
])('the title and date %s give %s, %s', (row, category, repeat) => {
  expect(previewCsv(`Title,Date\n${row}`).inputs).toMatchObject([
    { category, repeat, originYear: null },
  ]);
});

test('a birthday over a year ahead is reported, since it would skip the next one', () => {
  const { problems } = previewCsv('Name,Birthday\nSam,2028-03-01');

  expect(problems).toMatchObject([{ cause: 'futureBirthday' }]);
});

test.each([
  ['Frequency', 'monthly', { repeat: 'monthly' }],
  ['Recurring', 'Does not repeat', { repeat: 'once' }],
  ['Repeat', 'fortnightly', { intervalN: 2, intervalUnit: 'week' }],
  ['Repeat', 'every 2 years', { intervalN: 24, intervalUnit: 'month' }],
])('the column %s with "%s" gives %j', (header, text, expected) => {
  const { inputs } = previewCsv(`Title,Date,${header}\nRent,2026-03-01,${text}`);

  expect(inputs).toMatchObject([expected]);
});

test('the repeat "yes" is yearly for a birthday', () => {
  const { inputs } = previewCsv('Name,Birthday,Recurring\nSam,1990-04-15,Yes');

  expect(inputs).toMatchObject([{ repeat: 'yearly' }]);
});

test('the repeat "yes" is reported for an event without a usual period', () => {
  const { problems } = previewCsv('Title,Date,Recurring\nRent,2027-03-01,Yes');

  expect(problems).toMatchObject([{ cause: 'invalidRepeat' }]);
});

test.each(['-', 'N/A', '؟', 'unknown', '0/0/00'])('the cell %s reads as empty', (cell) => {
  const text = `Name,Birthday,Anniversary,Year,Repeat\nSam,15 April,${cell},${cell},${cell}`;

  expect(previewCsv(text)).toMatchObject({ inputs: [{ date: '2027-04-15' }], problems: [] });
});

test.each([
  ['True', null],
  ['False', '00:00'],
])('"All day event" %s with a start at midnight gives the time %s', (cell, time) => {
  const text = `Subject,Start Date,Start Time,All day event\nFair,3/15/2027,12:00:00 AM,${cell}`;

  expect(previewCsv(text).inputs).toMatchObject([{ time }]);
});
