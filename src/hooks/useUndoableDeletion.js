import { useEffect, useState } from 'react';

import { useErrorToast } from './useErrorToast';
import { useHaptics } from './useHaptics';
import { useEventStore } from './useStores';

const UNDO_TIMEOUT_MS = 5000;

/**
 * A deletion is stored at once. `deletedEvents` accumulates until `UNDO_TIMEOUT_MS` after the
 * latest one, and `undoDeletions` restores them all. Both actions report a failure in a toast.
 */
export function useUndoableDeletion() {
  const deleteEvent = useEventStore((state) => state.deleteEvent);
  const restoreEvent = useEventStore((state) => state.restoreEvent);
  const { playImpact } = useHaptics();
  const showErrorToast = useErrorToast();
  const [deletedEvents, setDeletedEvents] = useState([]);

  useEffect(() => {
    if (deletedEvents.length === 0) return undefined;
    const timeoutId = setTimeout(() => setDeletedEvents([]), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [deletedEvents]);

  function addUndoableEvent(event) {
    setDeletedEvents((events) => [...events.filter(({ id }) => id !== event.id), event]);
  }

  /** Resolves to whether the deletion was stored. */
  async function deleteEventWithUndo(event) {
    try {
      await deleteEvent(event.id);
      addUndoableEvent(event);
      playImpact();
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  async function undoDeletions() {
    setDeletedEvents([]);
    try {
      await Promise.all(deletedEvents.map(({ id }) => restoreEvent(id)));
    } catch (error) {
      deletedEvents.forEach(addUndoableEvent);
      showErrorToast(error);
    }
  }

  return { deletedEvents, deleteEventWithUndo, undoDeletions };
}
