import { parseLocalTime } from './time';

/**
 * Returns `{ featured, upcoming, message }`: what the widgets show for `snapshot` at `timestamp`,
 * in the current time zone. It repeats the selection of targets/widget/WidgetEntry.swift.
 */
export function readWidgets(snapshot, timestamp) {
  const entry = snapshot.timeline.findLast(({ start }) => parseLocalTime(start) <= timestamp);
  if (entry === undefined || timestamp >= parseLocalTime(snapshot.timelineEnd)) {
    const message = snapshot.items.length === 0 ? snapshot.emptyText : snapshot.expiredText;
    return { featured: null, upcoming: [], message };
  }
  if (entry.featured === null) return { featured: null, upcoming: [], message: snapshot.emptyText };

  const createCard = ({ occurrenceIndex, countdownText }) => ({
    ...snapshot.occurrences[occurrenceIndex],
    countdownText,
  });
  return {
    featured: createCard(entry.featured),
    upcoming: entry.upcoming.map(createCard),
    message: null,
  };
}

/** Returns what the widgets show now for the snapshot that the app last wrote. */
export function readCurrentWidgets({ widgetStorage, clock }) {
  return readWidgets(JSON.parse(widgetStorage.snapshotJson), clock.getNow());
}
