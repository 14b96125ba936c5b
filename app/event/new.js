import { useLocalSearchParams } from 'expo-router';

import { EventEditor } from '../../src/components/editor/EventEditor';
import { isValidDate } from '../../src/domain/calendarDate';
import { createEmptyForm } from '../../src/domain/eventForm';
import { useEventStore, useTranslator } from '../../src/hooks/useStores';

export default function NewEventScreen() {
  const { date } = useLocalSearchParams();
  const { getText } = useTranslator();
  const addEvents = useEventStore((state) => state.addEvents);

  return (
    <EventEditor
      title={getText('editor.newTitle')}
      initialForm={createEmptyForm(isValidDate(date) ? date : null)}
      onSave={(input) => addEvents([input])}
    />
  );
}
