import { useState } from 'react';

import { getActiveReminders } from '../domain/events/reminders';
import { restoreBackup } from '../services/backup';
import { useAsyncAction } from './useAsyncAction';
import { useErrorToast } from './useErrorToast';
import { useHaptics } from './useHaptics';
import { usePendingGuard } from './usePendingGuard';
import { useReloadLock } from './useReloadLock';
import { useRuntime } from './useRuntime';
import { useTranslator } from './useStores';

/** `storedCount` is the number of records that the current or finished run has stored. */
export function useRestore(backup) {
  const runtime = useRuntime();
  const { getText } = useTranslator();
  const { playImpact } = useHaptics();
  const showErrorToast = useErrorToast();
  const [storedCount, setStoredCount] = useState(0);
  const [isComplete, setIsComplete] = useState(false);

  // A restored language can change the layout direction. The reload waits until the result closes.
  useReloadLock(true);

  const { runAction, isPending, error } = useAsyncAction(async () => {
    setStoredCount(0);
    const storedRecords = await restoreBackup(runtime, backup, (count) => setStoredCount(count));
    setIsComplete(true);
    playImpact();
    if (storedRecords.some((record) => getActiveReminders(record).length > 0)) {
      runtime.notifications.requestPermission().catch(showErrorToast);
    }
  });

  usePendingGuard(isPending, getText('restore.starting'));

  return { startRestore: runAction, isPending, isComplete, storedCount, error };
}
