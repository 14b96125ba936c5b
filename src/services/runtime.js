import pLimit from 'p-limit';

import { createStores } from '../store/createStores';
import { combineCleanups } from './combineCleanups';
import { createDeviceMonitor } from './deviceMonitor';
import { createNotificationService } from './notifications';
import { createReloadService } from './reload';
import { createSyncService } from './sync/syncService';
import { createWidgetService } from './widgets';

/** Builds one instance of the app's stores and long-running services on the adapters in `services`. */
export function createRuntime(services) {
  const stores = createStores(services);
  const dependencies = { services, stores };
  const deviceMonitor = createDeviceMonitor(dependencies);
  const notifications = createNotificationService(dependencies);
  const reload = createReloadService(dependencies);
  const sync = createSyncService(dependencies);
  const widgets = createWidgetService(dependencies);
  const enqueueLoad = pLimit(1);

  async function loadStores() {
    if (stores.startup.getState().status === 'ready') return;
    try {
      await stores.settings.getState().loadSettings();
      await stores.events.getState().loadEvents();
      stores.startup.setState({ status: 'ready' });
    } catch (error) {
      stores.startup.setState({ status: 'failed' });
      throw error;
    }
  }

  /**
   * Reads storage once, even if a launch and a background refresh overlap. Rejects on failure, and
   * can then be called again.
   */
  function loadData() {
    return enqueueLoad(loadStores);
  }

  /** Call after `loadData`, since empty stores would cancel every alert. Returns the stop function. */
  function startServices() {
    return combineCleanups(
      [deviceMonitor, reload, notifications, widgets, sync].map((service) =>
        service.startService(),
      ),
    );
  }

  return { services, stores, notifications, reload, sync, widgets, loadData, startServices };
}
