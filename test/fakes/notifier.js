import { createEmitter } from './emitter';

/**
 * `promptAnswer` is what the user chooses in the system prompt. `launchEventId` is the event of
 * the notification that launched the app.
 */
export function createFakeNotifier({ permissions, launchEventId }) {
  const responses = createEmitter();
  const pendingEventIds = launchEventId === undefined ? [] : [launchEventId];

  const notifier = {
    permission: permissions?.notifications ?? 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    scheduleCount: 0,
    dismissCount: 0,
    scheduledItems: [],
    channelName: null,
    emitResponse: responses.emitEvent,

    async configureChannel(name) {
      notifier.channelName = name;
    },
    getPermission: async () => notifier.permission,
    async requestPermission() {
      notifier.promptCount += 1;
      notifier.permission = notifier.promptAnswer;
      return notifier.permission;
    },
    async scheduleNotifications(items) {
      notifier.scheduleCount += 1;
      notifier.scheduledItems = items;
    },
    async cancelAllNotifications() {
      notifier.scheduledItems = [];
    },
    async dismissDeliveredNotifications() {
      notifier.dismissCount += 1;
    },
    addResponseListener(listener) {
      pendingEventIds.splice(0).forEach((eventId) => listener(eventId));
      return responses.addListener(listener);
    },
  };
  return notifier;
}
