import { listOccurrenceDates } from '../../../src/domain/dates/occurrences';
import { findAddedIds, searchCandidates } from '../../../src/domain/import/candidates';
import { createContactPreview } from '../../../src/domain/import/contactPreview';
import { createTestRecord } from '../../support/factories';

function previewContacts(...contacts) {
  const defaults = { name: 'Zoë', birthday: { year: 1990, month: 4, day: 15 } };
  return createContactPreview(
    contacts.map((fields, index) => ({ id: `contact-${index}`, ...defaults, ...fields })),
    '2027-01-09',
  );
}

const readInput = (contact) => previewContacts(contact).candidates[0].input;
const listTitles = (candidates) => candidates.map(({ input }) => input.title);

test('a contact becomes a yearly birthday with a reminder on the day', () => {
  expect(readInput({})).toMatchObject({
    title: 'Zoë',
    date: '1990-04-15',
    time: null,
    category: 'birthday',
    repeat: 'yearly',
    originYear: 1990,
    contactId: 'contact-0',
    reminders: [{ kind: 'sameDay', days: null }],
  });
});

test.each([
  ['--04-15', '2027-04-15'],
  ['1604-06-20', '2027-06-20'],
  ['--02-29', '2024-02-29'],
  [{ month: 4, day: 15 }, '2027-04-15'],
  [{ year: null, month: 1, day: 2 }, '2027-01-02'],
  [{ year: 1604, month: 6, day: 20 }, '2027-06-20'],
  [{ year: 2028, month: 6, day: 20 }, '2027-06-20'],
])('the birthday %j has no origin year', (birthday, date) => {
  expect(readInput({ birthday })).toMatchObject({ date, originYear: null });
});

test('29 February without a year occurs in common years and stays 29 February in leap years', () => {
  const input = readInput({ birthday: '--02-29' });

  expect(listOccurrenceDates(input, '2027-01-09', '2028-12-31')).toEqual([
    '2027-02-28',
    '2028-02-29',
  ]);
});

test.each([
  [{ birthday: 'spring 88' }, 'invalidDate'],
  [{ birthday: '03/04/1990' }, 'invalidDate'],
  [{ birthday: { year: 1990, month: 13, day: 1 } }, 'invalidDate'],
  [{ birthday: { year: 1990, month: 2, day: 29 } }, 'invalidDate'],
  [{ birthday: null, hasNonGregorianBirthday: true }, 'otherCalendar'],
  [{ name: ' ' }, 'missingTitle'],
  [{ name: null }, 'missingTitle'],
  [{ name: 'ARAM' }, 'duplicate'],
])('the contact %j is reported as %s and hides no other', (contact, cause) => {
  const { candidates, problems } = previewContacts({ name: 'Aram' }, contact, { name: 'Lana' });

  expect(listTitles(candidates)).toEqual(['Aram', 'Lana']);
  expect(problems).toMatchObject([{ id: 'contact-1', cause }]);
});

test('a contact without a birthday is left out', () => {
  expect(previewContacts({ birthday: null })).toEqual({ candidates: [], problems: [] });
});

test('a name over 80 characters is truncated between code points', () => {
  expect(readInput({ name: '🎂'.repeat(81) }).title).toBe(`${'🎂'.repeat(79)}…`);
});

test('candidates are sorted by name, ignoring case and accents', () => {
  const { candidates } = previewContacts({ name: 'Zoë' }, { name: 'Émile' }, { name: 'aram' });

  expect(listTitles(candidates)).toEqual(['aram', 'Émile', 'Zoë']);
});

test('search matches words in any order, ignoring case and accents', () => {
  const { candidates } = previewContacts({ name: 'Zoë García' }, { name: 'Zoë Chen' });

  expect(listTitles(searchCandidates(candidates, 'garcia ZOE'))).toEqual(['Zoë García']);
});

test.each([
  ['has its contactId', { contactId: 'contact-0', title: 'Renamed' }, true],
  ['is a birthday with its name and day', { title: 'zoe', category: 'birthday' }, true],
  ['has its contactId but is deleted', { contactId: 'contact-0', deleted: true }, false],
  [
    'is a birthday on another day',
    { title: 'Zoë', category: 'birthday', date: '1990-04-16' },
    false,
  ],
  ['is an anniversary with its name and day', { title: 'Zoë', category: 'anniversary' }, false],
])('whether a contact is added, if an event %s', (_, fields, expected) => {
  const record = createTestRecord({ date: '2027-04-15', repeat: 'yearly', ...fields });

  const addedIds = findAddedIds(
    previewContacts({}).candidates,
    new Map([[record.event.id, record]]),
  );

  expect(addedIds.has('contact-0')).toBe(expected);
});
