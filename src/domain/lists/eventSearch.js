import { createQueryMatcher, foldText } from '../text';

/**
 * Returns `filterOccurrences(occurrences, { query, category })`, which keeps the occurrences whose
 * title contains every word of `query`. A null `category` matches all categories. The function
 * caches each event's folded title, so a keystroke folds only the query.
 */
export function createOccurrenceFilter() {
  const foldedTitles = new WeakMap();

  function getFoldedTitle(event) {
    if (!foldedTitles.has(event)) foldedTitles.set(event, foldText(event.title));
    return foldedTitles.get(event);
  }

  return function filterOccurrences(occurrences, { query, category }) {
    const matchesQuery = createQueryMatcher(query);
    return occurrences.filter(
      ({ event }) =>
        (category === null || event.category === category) &&
        (query === '' || matchesQuery(getFoldedTitle(event))),
    );
  };
}

function createSectionRows(sectionName, occurrences) {
  if (occurrences.length === 0) return [];
  return [
    { type: 'section', key: `section:${sectionName}`, sectionName },
    ...occurrences.map((occurrence) => ({ type: 'card', key: occurrence.event.id, occurrence })),
  ];
}

/** Returns the rows of the All list: a `section` header and its `card` rows, `past` ones last. */
export function createAllRows({ upcoming, past }) {
  return [...createSectionRows('upcoming', upcoming), ...createSectionRows('past', past)];
}
