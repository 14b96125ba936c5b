import { createStore } from 'zustand/vanilla';

import { compareOccurrences, getCurrentOccurrence, hasPassed } from '../domain/dates/occurrences';
import { listLiveEvents } from '../domain/events/records';

/**
 * Derives one occurrence per live event: `upcoming`, nearest first, and `past`, newest first.
 * An occurrence keeps its identity until its event changes or it passes, and both arrays keep
 * theirs across a minute tick that changes nothing.
 */
export function createAgendaStore({ events, device }) {
  const store = createStore(() => ({ upcoming: [], past: [] }));
  let occurrenceCache = new WeakMap();

  function getCachedOccurrence(event, now) {
    const cached = occurrenceCache.get(event);
    if (cached !== undefined && (event.repeat === 'once' || !hasPassed(cached, now))) return cached;

    const occurrence = getCurrentOccurrence(event, now);
    occurrenceCache.set(event, occurrence);
    return occurrence;
  }

  function rebuildAgenda() {
    const { now } = device.getState();
    const occurrences = listLiveEvents(events.getState().records)
      .map((event) => getCachedOccurrence(event, now))
      .sort(compareOccurrences);
    store.setState({
      upcoming: occurrences.filter((occurrence) => !hasPassed(occurrence, now)),
      past: occurrences.filter((occurrence) => hasPassed(occurrence, now)).reverse(),
    });
  }

  events.subscribe(rebuildAgenda);
  device.subscribe(({ now, timeZone }, previous) => {
    if (now < previous.now || timeZone !== previous.timeZone) {
      occurrenceCache = new WeakMap();
      rebuildAgenda();
    } else if (store.getState().upcoming.some((occurrence) => hasPassed(occurrence, now))) {
      rebuildAgenda();
    }
  });
  return store;
}
