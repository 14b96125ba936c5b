import { useLocalSearchParams } from 'expo-router';

import { EventEditor } from '../../src/components/editor/EventEditor';
import { isValidDate } from '../../src/domain/dates/calendarDate';
import { getCurrentOccurrence } from '../../src/domain/dates/occurrences';
import { createEmptyForm } from '../../src/domain/editor/eventForm';
import { useServices } from '../../src/hooks/useRuntime';
import { useEventStore, useTranslator } from '../../src/hooks/useStores';
import { formatCountdown } from '../../src/i18n/eventText';

export default function NewEventScreen() {
  const { date } = useLocalSearchParams();
  const { clock, toast } = useServices();
  const translator = useTranslator();
  const { getText } = translator;
  const addEvents = useEventStore((state) => state.addEvents);

  // The new event may be far down the list, or on another tab.
  async function addEvent(input) {
    await addEvents([input]);
    const now = clock.getNow();
    const countdown = formatCountdown(translator, getCurrentOccurrence(input, now), now);
    toast.showToast(getText('editor.saved', { title: input.title, countdown }));
  }

  return (
    <EventEditor
      title={getText('editor.newTitle')}
      initialForm={createEmptyForm(isValidDate(date) ? date : null)}
      onSave={addEvent}
    />
  );
}
