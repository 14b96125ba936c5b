import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EventEditor } from '../../../src/components/editor/EventEditor';
import { EventNotFound } from '../../../src/components/events/EventNotFound';
import { createFormFromRecord, toEventInput } from '../../../src/domain/editor/eventForm';
import { useLiveRecord } from '../../../src/hooks/useLiveRecord';
import { useEventStore, useTranslator } from '../../../src/hooks/useStores';

export default function EditEventScreen() {
  const { id } = useLocalSearchParams();
  const { getText } = useTranslator();
  const editEvent = useEventStore((state) => state.editEvent);
  const record = useLiveRecord(id);
  // Read once, so that a change or deletion that sync delivers does not discard the user's input.
  const [initialForm] = useState(() => (record === null ? null : createFormFromRecord(record)));
  if (initialForm === null) return <EventNotFound />;

  return (
    <EventEditor
      title={getText('editor.editTitle')}
      initialForm={initialForm}
      onSave={(input) => editEvent(id, input, toEventInput(initialForm))}
    />
  );
}
