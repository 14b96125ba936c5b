import { useMemo } from 'react';

import { useServices } from './useRuntime';

export function useHaptics() {
  const { haptics, logger } = useServices();
  return useMemo(
    () => ({
      playSelection: () => haptics.playSelection().catch(logger.logError),
      playImpact: () => haptics.playImpact().catch(logger.logError),
    }),
    [haptics, logger],
  );
}
