/** Tops up the alerts, rewrites the widget snapshot and syncs. Resolves to whether it succeeded. */
export async function runBackgroundRefresh(runtime) {
  const { loadData, notifications, services, stores, sync, widgets } = runtime;

  async function updateAlertsAndWidgets() {
    await notifications.rescheduleNotifications();
    await widgets.updateWidgets();
  }

  try {
    stores.device.getState().refreshDeviceState();
    await loadData();
    // The system can end the task before a slow sync does.
    await updateAlertsAndWidgets();

    const { records } = stores.events.getState();
    await sync.syncNow();
    if (stores.events.getState().records !== records) await updateAlertsAndWidgets();
    return true;
  } catch (error) {
    services.logger.logError(error);
    return false;
  }
}
