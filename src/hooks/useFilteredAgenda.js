import { useMemo, useState } from 'react';

import { createOccurrenceFilter } from '../domain/lists/eventSearch';
import { useAgendaStore } from './useStores';

/** Returns the `{ upcoming, past }` occurrences that match `filter`, a `{ query, category }`. */
export function useFilteredAgenda(filter) {
  const { upcoming, past } = useAgendaStore();
  const [filterOccurrences] = useState(createOccurrenceFilter);

  return useMemo(
    () => ({
      upcoming: filterOccurrences(upcoming, filter),
      past: filterOccurrences(past, filter),
    }),
    [filterOccurrences, upcoming, past, filter],
  );
}
