import * as Notifications from 'expo-notifications';

import { MINUTE_MS } from '../domain/dates/localTime';

export const CHANNEL_ID = 'reminders';

/** Doze can defer an exact alarm by this much. A request that is overdue by more has no alarm. */
const MAX_DELIVERY_DELAY_MS = 15 * MINUTE_MS;

/** An upper bound on the time between a call from JavaScript and its native execution. */
const MAX_NATIVE_LATENCY_MS = 5000;

function isAwaitingDelivery(fireAt, now) {
  return fireAt <= now && now - fireAt <= MAX_DELIVERY_DELAY_MS;
}

/** If `fireAt` has passed at the native call, iOS rejects and Android cancels the pending alarm. */
function needsScheduling({ fireAt }, pendingFireAt, now) {
  return fireAt > (fireAt === pendingFireAt ? now + MAX_NATIVE_LATENCY_MS : now);
}

/** Resolves to a map from identifier to `fireAt`. An iOS trigger has only a relative interval. */
async function getPendingFireTimes() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return new Map(requests.map(({ identifier, content }) => [identifier, content.data?.fireAt]));
}

function scheduleItem({ notificationId, eventId, fireAt, title, body }) {
  return Notifications.scheduleNotificationAsync({
    identifier: notificationId,
    content: { title, body, sound: true, data: { eventId, fireAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

/**
 * Makes `items` the only future notifications, and leaves those that are due to the system. One
 * that stays is replaced by its identifier and never cancelled, so an interrupted run loses none.
 * Rejects after every item has been attempted.
 */
export async function scheduleNotifications(items) {
  const pendingFireTimes = await getPendingFireTimes();
  const plannedIds = new Set(items.map((item) => item.notificationId));

  const cancelResults = await Promise.allSettled(
    [...pendingFireTimes]
      .filter(([id, fireAt]) => !plannedIds.has(id) && !isAwaitingDelivery(fireAt, Date.now()))
      .map(([id]) => Notifications.cancelScheduledNotificationAsync(id)),
  );
  // A force stop on Android removes the alarms but not the requests, so pending items are included.
  const scheduleResults = await Promise.allSettled(
    items
      .filter((item) =>
        needsScheduling(item, pendingFireTimes.get(item.notificationId), Date.now()),
      )
      .map(scheduleItem),
  );

  const results = [...cancelResults, ...scheduleResults];
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures.length > 0) {
    throw new Error(`${failures.length} of ${results.length} notification requests failed`, {
      cause: failures[0].reason,
    });
  }
}
