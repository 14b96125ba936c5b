import { router } from 'expo-router';

import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../hooks/useStores';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { PairRow } from '../common/PairRow';

export function ExportActions({ occurrence }) {
  const { getText } = useTranslator();
  const { status, addToCalendar, openSettings } = useAddToCalendar(occurrence);
  const isAdded = status === 'added';

  return (
    <>
      <PairRow>
        <Button
          isCompact
          variant="secondary"
          icon="share-outline"
          label={getText('exportActions.shareCard')}
          onPress={() => router.navigate(`/event/${occurrence.event.id}/share`)}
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
        />
      </PairRow>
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
