import { useCallback, useMemo, useState } from 'react';

import { findAddedIds, searchCandidates } from '../domain/import/candidates';
import { useHaptics } from './useHaptics';
import { useEventStore } from './useStores';

/** The search and the checkboxes of an import. Every candidate that is not added starts selected. */
export function useImportSelection(candidates) {
  const records = useEventStore((state) => state.records);
  const { playSelection } = useHaptics();
  const [query, setQuery] = useState('');
  const [deselectedIds, setDeselectedIds] = useState(() => new Set());

  const addedIds = useMemo(() => findAddedIds(candidates, records), [candidates, records]);
  const matches = useMemo(() => {
    const results = searchCandidates(candidates, query);
    return {
      newMatches: results.filter(({ id }) => !addedIds.has(id)),
      addedMatches: results.filter(({ id }) => addedIds.has(id)),
    };
  }, [addedIds, candidates, query]);

  const setCandidatesSelected = useCallback(
    (changedCandidates, isSelected) => {
      playSelection();
      setDeselectedIds((previousIds) => {
        const ids = new Set(previousIds);
        for (const { id } of changedCandidates) {
          if (isSelected) ids.delete(id);
          else ids.add(id);
        }
        return ids;
      });
    },
    [playSelection],
  );

  const isSelected = ({ id }) => !addedIds.has(id) && !deselectedIds.has(id);

  return {
    ...matches,
    query,
    setQuery,
    isSelected,
    setCandidatesSelected,
    newCount: candidates.length - addedIds.size,
    selectedCandidates: candidates.filter(isSelected),
  };
}
