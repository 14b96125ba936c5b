import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EventDetail } from '../../../src/components/detail/EventDetail';
import { EventNotFound } from '../../../src/components/events/EventNotFound';
import { useErrorToast } from '../../../src/hooks/useErrorToast';
import { useLiveRecord } from '../../../src/hooks/useLiveRecord';
import { useEventStore } from '../../../src/hooks/useStores';

export default function EventDetailScreen() {
  const { id } = useLocalSearchParams();
  const showErrorToast = useErrorToast();
  const deleteEvent = useEventStore((state) => state.deleteEvent);
  const liveRecord = useLiveRecord(id);
  // Keeps a deleted event on screen during the closing transition.
  const [closingRecord, setClosingRecord] = useState(null);
  const record = closingRecord ?? liveRecord;
  if (record === null) return <EventNotFound />;

  async function deleteEventAndCloseScreen() {
    if (closingRecord !== null) return;
    setClosingRecord(record);
    try {
      await deleteEvent(id);
      router.back();
    } catch (error) {
      setClosingRecord(null);
      showErrorToast(error);
    }
  }

  return <EventDetail key={id} record={record} onDelete={deleteEventAndCloseScreen} />;
}
