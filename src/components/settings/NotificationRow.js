import { useErrorToast } from '../../hooks/useErrorToast';
import { useRuntime } from '../../hooks/useRuntime';
import { useDeviceStore, useNotificationStore, useTranslator } from '../../hooks/useStores';
import { formatInstant } from '../../i18n/eventText';
import { ListRow } from '../common/ListRow';

function selectStatus({ permission, hasFailed }) {
  if (permission === 'denied' || permission === 'undetermined') return permission;
  return hasFailed ? 'failed' : (permission ?? 'checking');
}

/** Shows whether alerts will arrive, and when the next one does. */
export function NotificationRow() {
  const { notifications, services } = useRuntime();
  const translator = useTranslator();
  const { getText } = translator;
  const showErrorToast = useErrorToast();
  const { now, today } = useDeviceStore();
  const status = useNotificationStore(selectStatus);
  const needsAction = status !== 'granted' && status !== 'checking';
  // The plan keeps the alerts that have fired since the last scheduling run.
  const nextItem = useNotificationStore(({ plannedItems }) =>
    plannedItems.find((item) => item.fireAt > now),
  );

  function formatCaption() {
    if (status === 'checking') return null;
    if (needsAction) return getText(`settings.notificationHint.${status}`);
    if (nextItem === undefined) return getText('settings.noNextAlert');
    return getText('settings.nextAlert', {
      instant: formatInstant(translator, nextItem.fireAt, today),
    });
  }

  function runStatusAction() {
    if (status === 'undetermined') return notifications.requestPermission();
    if (status === 'failed') return notifications.rescheduleNotifications();
    return services.system.openSettings();
  }

  return (
    <ListRow
      icon={needsAction ? 'notifications-off-outline' : 'notifications-outline'}
      tone={needsAction ? 'accent' : 'neutral'}
      label={getText('settings.notifications')}
      value={getText(`settings.notificationStatus.${status}`)}
      caption={formatCaption()}
      onPress={() => runStatusAction().catch(showErrorToast)}
    />
  );
}
