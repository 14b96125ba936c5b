import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../hooks/useStores';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

export function ExportActions({ occurrence }) {
  const { getText } = useTranslator();
  const { status, addToCalendar, openSettings } = useAddToCalendar(occurrence);
  const isAdded = status === 'added';

  return (
    <>
      <View style={styles.row}>
        <Button
          isCompact
          variant="secondary"
          icon="share-outline"
          label={getText('exportActions.shareCard')}
          onPress={() => router.navigate(`/event/${occurrence.event.id}/share`)}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          icon={isAdded ? 'checkmark-circle' : 'calendar-outline'}
          label={getText(isAdded ? 'exportActions.inCalendar' : 'exportActions.addToCalendar')}
          isBusy={status === 'pending'}
          // `disabled` would fade the label below the minimum contrast.
          aria-disabled={isAdded}
          onPress={isAdded ? undefined : addToCalendar}
          style={styles.button}
        />
      </View>
      {status === 'denied' && (
        <CalendarProblem
          status={status}
          actionLabel={getText('common.openSettings')}
          onAction={openSettings}
        />
      )}
      {(status === 'noCalendar' || status === 'failed') && (
        <CalendarProblem
          status={status}
          actionLabel={getText('common.retry')}
          onAction={addToCalendar}
        />
      )}
    </>
  );
}

function CalendarProblem({ status, ...actionProps }) {
  const { getText } = useTranslator();
  const title = getText(`addToCalendar.${status}.title`);
  useAnnouncement(title);

  return (
    <Banner
      icon="calendar-outline"
      title={title}
      body={getText(`addToCalendar.${status}.body`)}
      {...actionProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
