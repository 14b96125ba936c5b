import { useEffect } from 'react';

import { useRuntime } from './useRuntime';
import { useStartupStore } from './useStores';

/** Loads the stored data, then runs the services. Returns `loading`, `ready` or `failed`. */
export function useStartup() {
  const { loadData, startServices, services } = useRuntime();
  const status = useStartupStore((state) => state.status);

  useEffect(() => {
    loadData().catch(services.logger.logError);
  }, [loadData, services]);

  useEffect(() => (status === 'ready' ? startServices() : undefined), [status, startServices]);

  return status;
}
