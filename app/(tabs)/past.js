import { MessageState } from '../../src/components/common/MessageState';
import { Screen } from '../../src/components/common/Screen';
import { TabHeader } from '../../src/components/common/TabHeader';
import { PastList } from '../../src/components/past/PastList';
import { UndoSnackbar } from '../../src/components/past/UndoSnackbar';
import { useAgendaStore, useTranslator } from '../../src/hooks/useStores';
import { useUndoableDeletion } from '../../src/hooks/useUndoableDeletion';

export default function PastScreen() {
  const { getText } = useTranslator();
  const occurrences = useAgendaStore((state) => state.past);
  const { deletedEvents, deleteEventWithUndo, undoDeletions } = useUndoableDeletion();

  return (
    <Screen>
      <TabHeader title={getText('tabs.past')} />
      {occurrences.length === 0 ? (
        <MessageState
          icon="time-outline"
          title={getText('past.emptyTitle')}
          body={getText('past.emptyBody')}
        />
      ) : (
        <PastList occurrences={occurrences} onDelete={deleteEventWithUndo} />
      )}
      {deletedEvents.length > 0 && (
        <UndoSnackbar deletedEvents={deletedEvents} onUndo={undoDeletions} />
      )}
    </Screen>
  );
}
