import { createAllRows, createOccurrenceFilter } from '../../../src/domain/lists/eventSearch';
import { createEvent } from '../../support/factories';

function findTitles(eventFields, filter) {
  const occurrences = eventFields.map((fields) => ({ event: createEvent(fields) }));
  const filterOccurrences = createOccurrenceFilter();
  return filterOccurrences(occurrences, { query: '', category: null, ...filter }).map(
    ({ event }) => event.title,
  );
}

describe('filterOccurrences', () => {
  test.each([
    ['case', 'SAM', "Sam's birthday"],
    ['accents in the title', 'zoe', 'Zoë'],
    ['accents in the query', 'García', 'Garcia'],
    ['Arabic vowel marks', 'محمد', 'مُحَمَّد'],
    ['hamza above alef', 'احمد', 'أحمد'],
    ['hamza below alef', 'ابراهيم', 'إبراهيم'],
    ['madda above alef', 'امنة', 'آمنة'],
    ['the dots of final yeh', 'ليلي', 'ليلى'],
    ['Arabic or Sorani yeh', 'ژيان', 'ژیان'],
    ['Arabic or Sorani kaf', 'كاوە', 'کاوە'],
    ['the numeral system', '2027', 'رحلة ٢٠٢٧'],
    ['a typographic apostrophe', 'sam’s', "Sam's birthday"],
    ['word order and extra spaces', ' birthday  sam ', "Sam's birthday"],
  ])('ignores %s', (_, query, title) => {
    expect(findTitles([{ title }, { title: 'Rent' }], { query })).toEqual([title]);
  });

  test('requires every word of the query', () => {
    const events = [{ title: 'Sam Karim' }, { title: 'Sam Miller' }];

    expect(findTitles(events, { query: 'sam mil' })).toEqual(['Sam Miller']);
  });

  test('keeps every event for a blank query', () => {
    const events = [{ title: 'Dad' }, { title: 'Rent' }];

    expect(findTitles(events, { query: '  ' })).toEqual(['Dad', 'Rent']);
  });

  test('matches regular expression characters literally', () => {
    const events = [{ title: 'Exam (.*)' }, { title: 'Rent' }];

    expect(findTitles(events, { query: '(.*' })).toEqual(['Exam (.*)']);
  });

  test('does not search notes', () => {
    expect(findTitles([{ title: 'Dad', note: 'Call Sam' }], { query: 'sam' })).toEqual([]);
  });

  test('combines the query with the category', () => {
    const events = [
      { title: 'Sam', category: 'birthday' },
      { title: 'Sam & Nora', category: 'wedding' },
      { title: 'Hana', category: 'wedding' },
    ];

    expect(findTitles(events, { query: 'sam', category: 'wedding' })).toEqual(['Sam & Nora']);
  });

  test('reads a title once across keystrokes', () => {
    const getTitle = jest.fn(() => 'Sam');
    const event = Object.defineProperty(createEvent(), 'title', { get: getTitle });
    const filterOccurrences = createOccurrenceFilter();

    for (const query of ['s', 'sa', 'sam']) {
      filterOccurrences([{ event }], { query, category: null });
    }

    expect(getTitle).toHaveBeenCalledTimes(1);
  });
});

describe('createAllRows', () => {
  const upcoming = [{ event: createEvent({ id: 'dad' }) }];
  const past = [{ event: createEvent({ id: 'trip' }) }];

  test('puts past events last, under their own header', () => {
    const keys = createAllRows({ upcoming, past }).map((row) => row.key);

    expect(keys).toEqual(['section:upcoming', 'dad', 'section:past', 'trip']);
  });

  test('omits the header of an empty section', () => {
    const keys = createAllRows({ upcoming: [], past }).map((row) => row.key);

    expect(keys).toEqual(['section:past', 'trip']);
  });
});
