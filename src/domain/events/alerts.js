import { addDays } from '../dates/calendarDate';
import { getLocalDate, HOUR_MS, toTimestamp } from '../dates/localTime';
import { findFollowingDate, findOccurrenceDate } from '../dates/occurrences';
import { MAX_ALERT_COUNT } from '../limits';
import { getActiveReminders, getOffsetDays } from './reminders';

function getFireTime(event, reminder, date, defaultTime) {
  if (reminder.kind === 'hourBefore') return toTimestamp(date, event.time) - HOUR_MS;
  return toTimestamp(addDays(date, -getOffsetDays(reminder)), event.time ?? defaultTime);
}

/**
 * Returns the reminder's first alert after `now`, or null if there is none. An alert is
 * `{ event, reminder, date, fireAt }`, where `date` is that of the occurrence it announces.
 */
export function findNextAlert({ event, reminder }, defaultTime, now) {
  let date = findOccurrenceDate(event, addDays(getLocalDate(now), getOffsetDays(reminder)));
  while (date !== null) {
    const fireAt = getFireTime(event, reminder, date, defaultTime);
    if (fireAt > now) return { event, reminder, date, fireAt };
    date = findFollowingDate(event, date);
  }
  return null;
}

function compareAlerts(first, second) {
  return first.fireAt - second.fireAt;
}

/**
 * Returns `{ alerts, hasMore }`: the nearest `MAX_ALERT_COUNT` alerts across all future
 * occurrences of `liveRecords`, and whether any alert comes after them.
 */
export function planAlerts(liveRecords, defaultTime, now) {
  const candidates = liveRecords
    .flatMap((record) =>
      getActiveReminders(record).map((reminder) =>
        findNextAlert({ event: record.event, reminder }, defaultTime, now),
      ),
    )
    .filter((alert) => alert !== null)
    .sort(compareAlerts)
    .slice(0, MAX_ALERT_COUNT + 1);

  const alerts = [];
  while (candidates.length > 0 && alerts.length < MAX_ALERT_COUNT) {
    const alert = candidates.shift();
    alerts.push(alert);

    const successor = findNextAlert(alert, defaultTime, alert.fireAt);
    if (successor !== null) {
      candidates.push(successor);
      candidates.sort(compareAlerts);
    }
  }
  return { alerts, hasMore: candidates.length > 0 };
}
