import {
  createEmptyForm,
  findInvalidFormFields,
  setFormCategory,
  setFormDate,
  setFormRepeat,
  setFormTime,
  toEventInput,
} from '../../../src/domain/editor/eventForm';

const TODAY = '2027-01-09';

function createForm(fields) {
  return { ...createEmptyForm('2027-03-01'), title: 'Sam', ...fields };
}

describe('validation', () => {
  test.each([
    [{ title: '   ' }, 'title'],
    [{ title: 'x'.repeat(81) }, 'title'],
    [{ date: null }, 'date'],
    [{ date: '2027-02-29' }, 'date'],
    [{ originYearText: '1899' }, 'originYear'],
    [{ originYearText: '2028' }, 'originYear'],
    [{ originYearText: '19.5' }, 'originYear'],
    [{ repeat: 'custom', intervalText: '' }, 'intervalN'],
    [{ repeat: 'custom', intervalText: '0' }, 'intervalN'],
    [{ repeat: 'custom', intervalText: '1000' }, 'intervalN'],
    [{ reminderDaysText: '0' }, 'reminderDays'],
    [{ reminderDaysText: '366' }, 'reminderDays'],
    [{ note: 'x'.repeat(1001) }, 'note'],
  ])('case %# rejects only its own field', (fields, expectedField) => {
    expect(findInvalidFormFields(createForm(fields))).toEqual([expectedField]);
  });

  test('reports every invalid field at once', () => {
    const form = createForm({ title: '', repeat: 'custom', originYearText: '2030' });

    expect(findInvalidFormFields(form)).toEqual(['title', 'intervalN', 'originYear']);
  });

  test('counts an emoji as one character', () => {
    expect(findInvalidFormFields(createForm({ title: '🎂'.repeat(80) }))).toEqual([]);
  });
});

describe('toEventInput', () => {
  test('trims the title', () => {
    expect(toEventInput(createForm({ title: '  Sam ' })).title).toBe('Sam');
  });

  test.each(['1990', '١٩٩٠', '۱۹۹۰'])('reads the digits of %s', (originYearText) => {
    expect(toEventInput(createForm({ originYearText })).originYear).toBe(1990);
  });

  test('includes custom days that were typed but not added', () => {
    const form = createForm({ reminders: [], reminderDaysText: '30' });

    expect(toEventInput(form).reminders).toEqual([{ kind: 'customDays', days: 30 }]);
  });

  test('stores 7 custom days as the week-before reminder', () => {
    const form = createForm({ reminders: [], reminderDaysText: '7' });

    expect(toEventInput(form).reminders).toEqual([{ kind: 'weekBefore', days: null }]);
  });
});

describe('choosing a category', () => {
  test.each([
    ['anniversary', 'yearly'],
    ['work', 'once'],
  ])('%s sets the repeat to %s', (category, expectedRepeat) => {
    const form = createForm({ category: 'other', repeat: 'monthly' });

    expect(setFormCategory(form, category, TODAY).repeat).toBe(expectedRepeat);
  });

  test.each([
    ['work', '2020'],
    ['birthday', ''],
  ])(
    'Anniversary after %s, for a date in 2020, gives the origin year "%s"',
    (category, expectedText) => {
      const form = createForm({ category, date: '2020-04-15' });

      expect(setFormCategory(form, 'anniversary', TODAY).originYearText).toBe(expectedText);
    },
  );

  test('keeps a repeat that the user chose', () => {
    const form = setFormRepeat(createForm(), 'monthly');

    expect(setFormCategory(form, 'anniversary', TODAY).repeat).toBe('monthly');
  });
});

describe('choosing a date', () => {
  test('in an earlier year fills an empty origin year', () => {
    expect(setFormDate(createForm(), '1990-04-15', TODAY).originYearText).toBe('1990');
  });

  test('in this year leaves the origin year empty', () => {
    expect(setFormDate(createForm(), '2027-04-15', TODAY).originYearText).toBe('');
  });

  test('within the same earlier year invents no origin year', () => {
    const form = createForm({ date: '2024-02-29' });

    expect(setFormDate(form, '2024-02-28', TODAY).originYearText).toBe('');
  });

  test('keeps an origin year that the user typed', () => {
    const form = createForm({ originYearText: '1980' });

    expect(setFormDate(form, '1990-04-15', TODAY).originYearText).toBe('1980');
  });

  test('again corrects an origin year that came from the date', () => {
    const form = setFormDate(createForm(), '1990-04-15', TODAY);

    expect(setFormDate(form, '1991-04-15', TODAY).originYearText).toBe('1991');
  });
});

test('turning the time off removes the hour-before reminder', () => {
  const form = createForm({ time: '14:00', reminders: [{ kind: 'hourBefore', days: null }] });

  expect(setFormTime(form, null).reminders).toEqual([]);
});
