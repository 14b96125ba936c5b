import { planAlerts } from '../domain/events/alerts';
import { listLiveRecords } from '../domain/events/records';
import { formatAlertBody } from '../i18n/alertText';
import { subscribeToFields } from '../store/subscribeToFields';
import { combineCleanups } from './combineCleanups';
import { createSerialTask } from './serialTask';

function createNotificationItems({ alerts, hasMore }, translator) {
  return alerts.map((alert, index) => {
    const body = formatAlertBody(translator, alert);
    const needsAppLaunch = hasMore && index === alerts.length - 1;
    return {
      notificationId: `${alert.reminder.id}_${alert.date}`,
      eventId: alert.event.id,
      reminderId: alert.reminder.id,
      fireAt: alert.fireAt,
      title: alert.event.title,
      body: needsAppLaunch ? `${body}\n${translator.getText('alert.openApp')}` : body,
    };
  });
}

/** Keeps the system's pending notifications equal to the nearest alerts of all events. */
export function createNotificationService({ services, stores }) {
  const { notifier, clock, logger, system } = services;

  async function applyAlertPlan() {
    const translator = stores.translator.getState();
    await notifier.configureChannel(translator.getText('alert.channelName'));
    const permission = await notifier.getPermission();

    const liveRecords = listLiveRecords(stores.events.getState().records);
    const { defaultReminderTime } = stores.settings.getState();
    const plan = planAlerts(liveRecords, defaultReminderTime, clock.getNow());
    const plannedItems = createNotificationItems(plan, translator);
    stores.notifications.setState({ permission, plannedItems });

    if (permission === 'granted') await notifier.scheduleNotifications(plannedItems);
    else await notifier.cancelAllNotifications();
  }

  const task = createSerialTask(async () => {
    try {
      await applyAlertPlan();
      stores.notifications.setState({ hasFailed: false });
    } catch (error) {
      stores.notifications.setState({ hasFailed: true });
      throw error;
    }
  }, logger.logError);

  /** Shows the system prompt unless it was answered. Call it after storing a reminder. */
  async function requestPermission() {
    if ((await notifier.getPermission()) !== 'undetermined') return;
    await notifier.requestPermission();
    task.scheduleRun();
  }

  /** An app that stays open gets no foreground event, and would run out of alerts. */
  function replaceFiredAlerts() {
    const { plannedItems } = stores.notifications.getState();
    if (plannedItems.some(({ fireAt }) => fireAt <= clock.getNow())) task.scheduleRun();
  }

  function startService() {
    task.scheduleRun();
    return combineCleanups([
      stores.events.subscribe(task.scheduleRun),
      stores.translator.subscribe(task.scheduleRun),
      subscribeToFields(stores.settings, ['defaultReminderTime'], task.scheduleRun),
      subscribeToFields(stores.device, ['timeZone'], task.scheduleRun),
      subscribeToFields(stores.device, ['now'], replaceFiredAlerts),
      system.addForegroundListener(task.scheduleRun),
      task.cancelScheduledRun,
    ]);
  }

  return { startService, requestPermission, rescheduleNotifications: task.runTask };
}
