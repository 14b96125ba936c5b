import { SearchableEventList } from '../../src/components/all/SearchableEventList';
import { MessageState } from '../../src/components/common/MessageState';
import { Screen } from '../../src/components/common/Screen';
import { TabHeader } from '../../src/components/common/TabHeader';
import { NoEventsState } from '../../src/components/events/NoEventsState';
import { useAgendaStore, useEventStore, useTranslator } from '../../src/hooks/useStores';

export default function AllScreen() {
  const { getText } = useTranslator();
  const hasEvents = useAgendaStore(({ upcoming, past }) => upcoming.length + past.length > 0);

  return (
    <Screen>
      <TabHeader title={getText('all.title')} />
      {hasEvents ? <SearchableEventList /> : <EmptyState />}
    </Screen>
  );
}

function EmptyState() {
  const { getText } = useTranslator();
  const unreadableCount = useEventStore((state) => state.unreadableIds.size);
  if (unreadableCount === 0) return <NoEventsState />;

  return (
    <MessageState
      icon="warning-outline"
      tone="danger"
      title={getText('unreadable.title', { count: unreadableCount })}
      body={getText('unreadable.body')}
    />
  );
}
