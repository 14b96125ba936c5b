import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

/** Defers runtime reloads while `isLocked`, so that unsaved input survives a time zone change. */
export function useReloadLock(isLocked) {
  const { reload } = useRuntime();
  useEffect(() => (isLocked ? reload.acquireLock() : undefined), [isLocked, reload]);
}
