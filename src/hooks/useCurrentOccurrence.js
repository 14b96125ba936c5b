import { useMemo } from 'react';

import { getCurrentOccurrence } from '../domain/dates/occurrences';
import { useDeviceStore } from './useStores';

export function useCurrentOccurrence(event) {
  const now = useDeviceStore((state) => state.now);
  return useMemo(() => getCurrentOccurrence(event, now), [event, now]);
}
