import { useEventStore } from './useStores';

/** Returns the record of `eventId`, or null if there is none or its event is deleted. */
export function useLiveRecord(eventId) {
  const record = useEventStore((state) => state.records.get(eventId));
  return record === undefined || record.event.deleted ? null : record;
}
