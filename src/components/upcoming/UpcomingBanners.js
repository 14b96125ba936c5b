import { StyleSheet, View } from 'react-native';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useRuntime } from '../../hooks/useRuntime';
import { useEventStore, useNotificationStore, useTranslator } from '../../hooks/useStores';
import { Banner } from '../common/Banner';
import { CARD_SPACING } from '../events/EventCard';

function selectAlertProblem({ permission, plannedItems, hasFailed }) {
  if (permission === 'denied') return 'denied';
  if (permission === 'undetermined' && plannedItems.length > 0) return 'undetermined';
  return hasFailed ? 'failed' : null;
}

/** Reports what keeps a reminder from arriving or a date from showing. */
export function UpcomingBanners() {
  const { notifications, services } = useRuntime();
  const { getText } = useTranslator();
  const showErrorToast = useErrorToast();
  const alertProblem = useNotificationStore(selectAlertProblem);
  const unreadableCount = useEventStore((state) => state.unreadableIds.size);
  if (alertProblem === null && unreadableCount === 0) return null;

  const resolveProblem = {
    denied: services.system.openSettings,
    undetermined: notifications.requestPermission,
    failed: notifications.rescheduleNotifications,
  }[alertProblem];

  return (
    <View style={styles.banners}>
      {alertProblem !== null && (
        <Banner
          icon="notifications-off-outline"
          title={getText(`alertBanner.${alertProblem}.title`)}
          body={getText(`alertBanner.${alertProblem}.body`)}
          actionLabel={getText(`alertBanner.${alertProblem}.action`)}
          onAction={() => resolveProblem().catch(showErrorToast)}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          icon="warning-outline"
          title={getText('unreadable.title', { count: unreadableCount })}
          body={getText('unreadable.body')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { alignSelf: 'stretch', gap: CARD_SPACING, marginBottom: CARD_SPACING },
});
