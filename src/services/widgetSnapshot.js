import { getAge } from '../domain/dates/age';
import { getLocalDate, toTimestamp } from '../domain/dates/localTime';
import { listWidgetItems } from '../domain/widgets/widgetItems';
import { createWidgetTimeline, formatFloatingTimestamp } from '../domain/widgets/widgetTimeline';
import {
  formatAge,
  formatCountdown,
  formatOccurrenceDate,
  selectShortDateFormat,
} from '../i18n/eventText';

/** Caches the results of `computeValue` by the key that `getKey` derives from its parameters. */
function memoizeByKey(computeValue, getKey) {
  const cache = new Map();
  return (...parameters) => {
    const key = getKey(...parameters);
    if (!cache.has(key)) cache.set(key, computeValue(...parameters));
    return cache.get(key);
  };
}

function describeLanguage({ language, direction }) {
  return {
    localeIdentifier: language === 'en' ? language : `${language}@numbers=arab`,
    isRightToLeft: direction === 'rtl',
    // The relative style needs the words for hours and minutes, which CLDR lacks in Sorani.
    usesTimerStyle: language === 'ckb',
  };
}

function describeOccurrence(translator, occurrence, today) {
  const { event, date, startAt } = occurrence;
  return {
    url: `yadgar://event/${event.id}`,
    title: event.title,
    category: event.category,
    start: formatFloatingTimestamp(startAt),
    dateText: formatOccurrenceDate(translator, occurrence, selectShortDateFormat(date, today)),
    compactDateText: formatOccurrenceDate(translator, occurrence, 'day'),
    // A widget never shows an occurrence after its `date`, so the text is never in the past tense.
    ageText: formatAge(translator, occurrence, date),
    isMilestone: getAge(occurrence)?.isMilestone ?? false,
  };
}

/** Returns `getOccurrenceIndex`, which appends an occurrence to `occurrences` on its first use. */
function createOccurrenceTable(translator, today) {
  const formatDate = memoizeByKey(translator.formatDate, (date, format) => `${date}/${format}`);
  const cachingTranslator = { ...translator, formatDate };
  const occurrences = [];

  function appendOccurrence(occurrence) {
    occurrences.push(describeOccurrence(cachingTranslator, occurrence, today));
    return occurrences.length - 1;
  }

  return {
    occurrences,
    getOccurrenceIndex: memoizeByKey(appendOccurrence, ({ event, date }) => `${event.id}/${date}`),
  };
}

function describeEntries(entries, translator, getOccurrenceIndex) {
  const formatDayCountdown = memoizeByKey(
    (occurrence, date) => formatCountdown(translator, occurrence, toTimestamp(date, '12:00')),
    (occurrence, date) => `${occurrence.date}/${date}`,
  );

  /** Returns null for a timed `occurrence` later on `entry.date`: the system counts down to it. */
  function formatEntryCountdown(occurrence, entry) {
    if (occurrence.event.time === null || occurrence.date !== entry.date) {
      return formatDayCountdown(occurrence, entry.date);
    }
    return entry.startAt < occurrence.startAt ? null : translator.getText('countdown.now');
  }

  const describeRow = (occurrence, entry) => ({
    occurrenceIndex: getOccurrenceIndex(occurrence),
    countdownText: formatEntryCountdown(occurrence, entry),
  });

  return entries.map((entry) => ({
    start: formatFloatingTimestamp(entry.startAt),
    featured: entry.featured === null ? null : describeRow(entry.featured, entry),
    upcoming: entry.upcoming.map((occurrence) => describeRow(occurrence, entry)),
  }));
}

/** Returns the object that targets/widget/Snapshot.swift decodes. */
export function createWidgetSnapshot({ events, pinnedEventId, translator, now }) {
  const today = getLocalDate(now);
  const { entries, endAt } = createWidgetTimeline(events, pinnedEventId, today);
  const { occurrences, getOccurrenceIndex } = createOccurrenceTable(translator, today);
  const timeline = describeEntries(entries, translator, getOccurrenceIndex);

  return {
    items: listWidgetItems(events, pinnedEventId, now),
    language: describeLanguage(translator),
    emptyText: translator.getText('widget.empty'),
    expiredText: translator.getText('widget.expired'),
    occurrences,
    timeline,
    timelineEnd: formatFloatingTimestamp(endAt),
  };
}
