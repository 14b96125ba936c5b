/**
 * Erases every event, setting and alert on this device, and with `includesICloud` the iCloud zone
 * too. Sync is turned off first, so that no run restores or uploads anything meanwhile. After a
 * rejection, another call finishes the work.
 */
export async function eraseAllData(runtime, { includesICloud }) {
  const { services, stores, notifications, reload, sync, widgets } = runtime;
  const { files, storage } = services;

  // Resetting the language can change the layout direction, which reloads the app.
  const releaseLock = reload.acquireLock();
  try {
    await sync.eraseSyncData({ includesICloud });
    await stores.events.getState().eraseEvents();
    await stores.settings.getState().eraseSettings();

    // Another version of the app may have written keys that no store knows.
    await storage.removeItems(await storage.getAllKeys());
    files.deleteSharedFile();

    await Promise.all([notifications.rescheduleNotifications(), widgets.updateWidgets()]);
    await services.notifier.dismissDeliveredNotifications();
  } finally {
    releaseLock();
  }
}
