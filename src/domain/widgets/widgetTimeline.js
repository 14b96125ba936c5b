/**
 * What the widgets show while the app is closed. `startAt` and `endAt` here are floating
 * timestamps: wall-clock values read as if they were UTC, and so the same in every time zone.
 */
import { addDays, DAY_MS } from '../dates/calendarDate';
import { MINUTE_MS } from '../dates/localTime';
import { compareOccurrences, findOccurrenceDate, hasPassed } from '../dates/occurrences';

/** Today and 60 more days, with one day on each side for a move to another time zone. */
const DAY_COUNT = 63;

/** Keeps the snapshot under the 4 MB of iOS's user defaults. It never cuts today short. */
const MAX_ENTRY_COUNT = 1500;
const ROW_COUNT = 3;

function toFloatingTimestamp(date, time) {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Returns `YYYY-MM-DDTHH:mm`. */
export function formatFloatingTimestamp(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 16);
}

/** Returns the first occurrence on or after `startDate` of each event that has one. */
function listFirstOccurrences(events, startDate) {
  return events.flatMap((event) => {
    const date = findOccurrenceDate(event, startDate);
    if (date === null) return [];
    const startAt = toFloatingTimestamp(date, event.time ?? '00:00');
    return { event, date, startAt, endAt: startAt + (event.time === null ? DAY_MS : MINUTE_MS) };
  });
}

/** Groups occurrences by their day's index from `firstDate`, so that no day scans every event. */
function createDayBuckets(firstDate) {
  const firstStartAt = toFloatingTimestamp(firstDate, '00:00');
  // The extra bucket holds the earliest occurrences after the last day.
  const buckets = Array.from({ length: DAY_COUNT + 1 }, () => []);
  const listDayOccurrences = (dayIndex) => buckets[dayIndex].sort(compareOccurrences);

  function addOccurrences(occurrences) {
    for (const occurrence of occurrences) {
      const dayIndex = Math.floor((occurrence.startAt - firstStartAt) / DAY_MS);
      buckets[Math.min(dayIndex, DAY_COUNT)].push(occurrence);
    }
    buckets[DAY_COUNT] = listDayOccurrences(DAY_COUNT).slice(0, ROW_COUNT);
  }

  /** Returns the `ROW_COUNT` earliest occurrences after the day at `dayIndex`. */
  function listEarliestAfter(dayIndex) {
    const earliest = [];
    for (let index = dayIndex + 1; index <= DAY_COUNT && earliest.length < ROW_COUNT; index += 1) {
      earliest.push(...listDayOccurrences(index).slice(0, ROW_COUNT - earliest.length));
    }
    return earliest;
  }

  return { addOccurrences, listDayOccurrences, listEarliestAfter };
}

/**
 * Returns an entry for midnight on `date`, and one for each start and end of a visible occurrence.
 * `due` holds the occurrences on `date`, `later` the earliest after it, and `pinned` those of the
 * pinned event. All three are sorted.
 */
function createDayEntries(date, { due, later, pinned }) {
  const entries = [];
  let startAt = toFloatingTimestamp(date, '00:00');
  const dayEndAt = startAt + DAY_MS;
  const isCurrent = (occurrence) => !hasPassed(occurrence, startAt);
  let visibleDue = [];
  let dueIndex = 0;

  while (startAt < dayEndAt) {
    visibleDue = visibleDue.filter(isCurrent);
    for (; dueIndex < due.length && visibleDue.length < ROW_COUNT; dueIndex += 1) {
      if (isCurrent(due[dueIndex])) visibleDue.push(due[dueIndex]);
    }
    const dueEvents = visibleDue.map(({ event }) => event);
    const visibleLater = later.filter(({ event }) => !dueEvents.includes(event));
    const upcoming = [...visibleDue, ...visibleLater].slice(0, ROW_COUNT);
    const currentPinned = pinned.filter(isCurrent);
    entries.push({ date, startAt, featured: currentPinned[0] ?? upcoming[0] ?? null, upcoming });

    const boundaries = [...currentPinned, ...visibleDue].map((occurrence) =>
      occurrence.startAt > startAt ? occurrence.startAt : occurrence.endAt,
    );
    startAt = Math.min(dayEndAt, ...boundaries);
  }
  return entries;
}

/**
 * Returns `{ entries, endAt }`. An entry is `{ date, startAt, featured, upcoming }` and lasts until
 * the next one, or until `endAt`. `upcoming` holds the occurrences of the next three events.
 * `featured` is that of the pinned event, else the nearest one, else null.
 */
export function createWidgetTimeline(events, pinnedEventId, today) {
  const pinnedEvents = events.filter(({ id }) => id === pinnedEventId);
  const entries = [];
  let date = addDays(today, -1);
  const buckets = createDayBuckets(date);
  buckets.addOccurrences(listFirstOccurrences(events, date));

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    const nextDate = addDays(date, 1);
    const due = buckets.listDayOccurrences(dayIndex);
    const dueEvents = due.map(({ event }) => event);
    buckets.addOccurrences(listFirstOccurrences(dueEvents, nextDate));

    const dayEntries = createDayEntries(date, {
      due,
      later: buckets.listEarliestAfter(dayIndex),
      pinned: [date, nextDate].flatMap((startDate) =>
        listFirstOccurrences(pinnedEvents, startDate),
      ),
    });
    if (date > today && entries.length + dayEntries.length > MAX_ENTRY_COUNT) break;
    entries.push(...dayEntries);
    date = nextDate;
  }
  return { entries, endAt: toFloatingTimestamp(date, '00:00') };
}
