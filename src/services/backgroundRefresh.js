/**
 * Reschedules the alerts, rewrites the widget snapshot and syncs. Once the data is loaded, a failed
 * step does not prevent the others. Resolves to whether no step was rejected.
 */
export async function runBackgroundRefresh(runtime) {
  const { loadData, notifications, services, stores, sync, widgets } = runtime;
  let hasFailed = false;

  function handleError(error) {
    hasFailed = true;
    services.logger.logError(error);
  }

  async function updateAlertsAndWidgets() {
    await notifications.rescheduleNotifications().catch(handleError);
    await widgets.updateWidgets().catch(handleError);
  }

  try {
    stores.device.getState().refreshDeviceState();
    await loadData();
    // The system can end the task before a slow sync does.
    await updateAlertsAndWidgets();

    const { records } = stores.events.getState();
    await sync.syncNow();
    if (stores.events.getState().records !== records) await updateAlertsAndWidgets();
  } catch (error) {
    handleError(error);
  }
  return !hasFailed;
}
