import { useEffect } from 'react';

import { useRuntime } from './useRuntime';
import { useStartupStore } from './useStores';

/** Loads the stored data. Returns `loading`, `ready` or `failed`. */
export function useStartup() {
  const { loadData, services } = useRuntime();
  const status = useStartupStore((state) => state.status);

  useEffect(() => {
    loadData().catch(services.logger.logError);
  }, [loadData, services]);

  return status;
}
