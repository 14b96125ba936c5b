import { useState } from 'react';

import { useAsyncAction } from './useAsyncAction';
import { useErrorToast } from './useErrorToast';
import { useHaptics } from './useHaptics';
import { usePendingGuard } from './usePendingGuard';
import { useRuntime } from './useRuntime';
import { useEventStore, useTranslator } from './useStores';

/** Stores candidates as events. `importedCount` is null until an import has succeeded. */
export function useEventImport() {
  const { notifications } = useRuntime();
  const addEvents = useEventStore((state) => state.addEvents);
  const { getText } = useTranslator();
  const { playImpact } = useHaptics();
  const showErrorToast = useErrorToast();
  const [progress, setProgress] = useState(null);
  const [importedCount, setImportedCount] = useState(null);

  const { runAction, isPending, error } = useAsyncAction(async (candidates) => {
    setProgress({ storedCount: 0, totalCount: candidates.length });
    const records = await addEvents(
      candidates.map(({ input }) => input),
      (storedCount, totalCount) => setProgress({ storedCount, totalCount }),
    );
    setImportedCount(records.length);
    playImpact();
    notifications.requestPermission().catch(showErrorToast);
  });

  // The store publishes the events at the end. A second import before that would offer them again.
  usePendingGuard(isPending, getText('importList.stillImporting'));

  return { importCandidates: runAction, isPending, progress, importedCount, error };
}
