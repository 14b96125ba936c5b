/** Tops up the alerts and rewrites the widget snapshot. Resolves to whether both succeeded. */
export async function runBackgroundRefresh({ loadData, notifications, services, stores, widgets }) {
  stores.device.getState().refreshDeviceState();
  const loading = loadData();
  const results = await Promise.allSettled([
    loading.then(notifications.rescheduleNotifications),
    loading.then(widgets.updateWidgets),
  ]);

  const failures = results.filter((result) => result.status === 'rejected');
  failures.forEach((failure) => services.logger.logError(failure.reason));
  return failures.length === 0;
}
