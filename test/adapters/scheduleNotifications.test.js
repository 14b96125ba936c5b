import * as Notifications from 'expo-notifications';

import { scheduleNotifications } from '../../src/adapters/scheduleNotifications';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates/localTime';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

function createItem(notificationId, delayMs = HOUR_MS) {
  const fireAt = Date.now() + delayMs;
  return { notificationId, eventId: 'sam', fireAt, title: 'Sam', body: 'Today' };
}

function mockPendingItems(items) {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
    items.map(({ notificationId, fireAt }) => ({
      identifier: notificationId,
      content: { data: { fireAt } },
    })),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  mockPendingItems([]);
});

test('schedules an item as a one-shot date trigger', async () => {
  const item = createItem('first');

  await scheduleNotifications([item]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'first',
    content: {
      title: 'Sam',
      body: 'Today',
      sound: true,
      data: { eventId: 'sam', fireAt: item.fireAt },
    },
    trigger: { type: 'date', date: item.fireAt, channelId: 'reminders' },
  });
});

test('cancels only the pending notifications that are no longer planned', async () => {
  mockPendingItems([createItem('planned'), createItem('obsolete')]);

  await scheduleNotifications([createItem('planned')]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['obsolete']]);
});

test('schedules a pending item again, which restores its alarm after a force stop', async () => {
  mockPendingItems([createItem('planned')]);

  await scheduleNotifications([createItem('planned')]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('attempts every item before it reports a failed one', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
  const items = ['a', 'b', 'c'].map((id) => createItem(id));

  await expect(scheduleNotifications(items)).rejects.toThrow('1 of 3');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(3);
});

describe('near the fire time', () => {
  test.each([0, 9 * MINUTE_MS])('keeps a notification that is %i ms overdue', async (overdueMs) => {
    mockPendingItems([createItem('due', -overdueMs)]);

    await scheduleNotifications([]);

    expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['is due in a second', 1000],
    ['is an hour overdue', -HOUR_MS],
  ])('cancels an unplanned notification that %s', async (_, delayMs) => {
    mockPendingItems([createItem('obsolete', delayMs)]);

    await scheduleNotifications([]);

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('obsolete');
  });

  test('does not replace a pending notification that is due in a second', async () => {
    mockPendingItems([createItem('imminent', 1000)]);

    await scheduleNotifications([createItem('imminent', 1000)]);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('replaces a pending notification whose fire time moved to the next second', async () => {
    mockPendingItems([createItem('moved', HOUR_MS)]);

    await scheduleNotifications([createItem('moved', 1000)]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('skips an item that was delivered after planning', async () => {
    await scheduleNotifications([createItem('delivered', -1)]);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
