import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { CHANNEL_ID, scheduleNotifications } from './scheduleNotifications';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates or renames the Android channel. Android 13 shows no permission prompt without one. */
async function configureChannel(name) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getIosPermission() {
  // The top-level `status` reports provisional authorization as `undetermined`.
  const { ios } = await Notifications.getPermissionsAsync();
  if (ios.status === Notifications.IosAuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return ios.status === Notifications.IosAuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function getAndroidPermission() {
  // Android 13 reports `denied` before the first prompt.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return canAskAgain && !granted ? 'undetermined' : 'denied';

  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

/** Resolves to `granted`, `denied`, or `undetermined` if the system can still show its prompt. */
function getPermission() {
  return Platform.OS === 'ios' ? getIosPermission() : getAndroidPermission();
}

async function requestPermission() {
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

/** Calls `listener(eventId)` for each tapped notification, also the one that launched the app. */
function addResponseListener(listener) {
  function handleResponse(response) {
    // An uncleared response is delivered again after a reload.
    Notifications.clearLastNotificationResponse();
    const eventId = response.notification.request.content.data?.eventId;
    if (eventId !== undefined) listener(eventId);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const notifier = {
  configureChannel,
  getPermission,
  requestPermission,
  scheduleNotifications,
  cancelAllNotifications: () => Notifications.cancelAllScheduledNotificationsAsync(),
  dismissDeliveredNotifications: () => Notifications.dismissAllNotificationsAsync(),
  addResponseListener,
};
