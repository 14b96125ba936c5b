import { listLiveEvents } from '../domain/events/records';
import { subscribeToFields } from '../store/subscribeToFields';
import { combineCleanups } from './combineCleanups';
import { createSerialTask } from './serialTask';
import { createWidgetSnapshot } from './widgetSnapshot';

/** Keeps the widgets' snapshot equal to the stored events, the pinned event and the language. */
export function createWidgetService({ services, stores }) {
  const { clock, logger, system, widgetStorage } = services;

  const task = createSerialTask(async () => {
    if (!widgetStorage.isSupported) return;

    const snapshot = createWidgetSnapshot({
      events: listLiveEvents(stores.events.getState().records),
      pinnedEventId: stores.settings.getState().widgetEventId,
      translator: stores.translator.getState(),
      now: clock.getNow(),
    });
    const json = JSON.stringify(snapshot);
    // iOS limits the number of reloads a day.
    if (json === widgetStorage.readSnapshot()) return;

    widgetStorage.writeSnapshot(json);
    widgetStorage.reloadWidgets();
  }, logger.logError);

  function startService() {
    task.scheduleRun();
    return combineCleanups([
      // The agenda changes with the events, and when an occurrence passes.
      stores.agenda.subscribe(task.scheduleRun),
      stores.translator.subscribe(task.scheduleRun),
      subscribeToFields(stores.settings, ['widgetEventId'], task.scheduleRun),
      subscribeToFields(stores.device, ['today'], task.scheduleRun),
      system.addForegroundListener(task.scheduleRun),
      task.cancelScheduledRun,
    ]);
  }

  return { startService, updateWidgets: task.runTask };
}
