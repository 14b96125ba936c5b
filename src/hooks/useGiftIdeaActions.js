import {
  addGiftIdea,
  deleteGiftIdea,
  editGiftIdea,
  setGiftIdeaBought,
} from '../domain/events/giftIdeas';
import { useEventStore } from './useStores';

/** Returns the functions that store changes to the gift ideas of `eventId`. Each can reject. */
export function useGiftIdeaActions(eventId) {
  const updateRecord = useEventStore((state) => state.updateRecord);
  return {
    addGiftIdea: (text) =>
      updateRecord(eventId, (record, context) => addGiftIdea(record, text, context)),
    editGiftIdea: (id, text) =>
      updateRecord(eventId, (record, context) => editGiftIdea(record, id, text, context)),
    setGiftIdeaBought: (id, bought) =>
      updateRecord(eventId, (record, context) => setGiftIdeaBought(record, id, bought, context)),
    deleteGiftIdea: (id) =>
      updateRecord(eventId, (record, context) => deleteGiftIdea(record, id, context)),
  };
}
