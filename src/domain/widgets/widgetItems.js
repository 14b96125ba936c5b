import { compareOccurrences, findNextOccurrence } from '../dates/occurrences';

const MAX_ITEM_COUNT = 10;

/** Returns the nearest events at `now`, in order. A more distant pinned event replaces the last. */
export function listWidgetItems(events, pinnedEventId, now) {
  const occurrences = events
    .map((event) => findNextOccurrence(event, now))
    .filter((occurrence) => occurrence !== null)
    .sort(compareOccurrences);

  const nearest = occurrences.slice(0, MAX_ITEM_COUNT);
  const pinnedIndex = occurrences.findIndex(({ event }) => event.id === pinnedEventId);
  if (pinnedIndex >= MAX_ITEM_COUNT) nearest[MAX_ITEM_COUNT - 1] = occurrences[pinnedIndex];

  return nearest.map(({ event, startAt }) => ({
    eventId: event.id,
    title: event.title,
    category: event.category,
    nextAt: startAt,
    allDay: event.time === null,
  }));
}
