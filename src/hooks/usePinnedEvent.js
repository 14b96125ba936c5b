import { useSetting } from './useSetting';
import { useAgendaStore } from './useStores';

/**
 * Returns `[pinnedEvent, savePinnedEventId]`. `pinnedEvent` is null while the widgets show the
 * nearest event, which they also do once the pinned one is deleted or has passed.
 */
export function usePinnedEvent() {
  const [eventId, saveEventId] = useSetting('widgetEventId');
  const pinnedEvent = useAgendaStore(
    ({ upcoming }) => upcoming.find(({ event }) => event.id === eventId)?.event ?? null,
  );
  return [pinnedEvent, saveEventId];
}
