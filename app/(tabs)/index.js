import { router } from 'expo-router';

import { IconButton } from '../../src/components/common/IconButton';
import { Screen } from '../../src/components/common/Screen';
import { TabHeader } from '../../src/components/common/TabHeader';
import { AddEventButton } from '../../src/components/events/AddEventButton';
import { NoEventsState } from '../../src/components/events/NoEventsState';
import { UpcomingList } from '../../src/components/upcoming/UpcomingList';
import { useAgendaStore, useEventStore, useTranslator } from '../../src/hooks/useStores';

export default function UpcomingScreen() {
  const { getText } = useTranslator();
  const hasEvents = useAgendaStore(({ upcoming, past }) => upcoming.length + past.length > 0);
  const hasUnreadableEvents = useEventStore((state) => state.unreadableIds.size > 0);

  if (!hasEvents && !hasUnreadableEvents) {
    return (
      <Screen>
        <TabHeader title={getText('tabs.upcoming')} />
        <NoEventsState />
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader title={getText('tabs.upcoming')}>
        <IconButton
          icon="person-add-outline"
          label={getText('common.importBirthdays')}
          onPress={() => router.navigate('/import/contacts')}
        />
      </TabHeader>
      <UpcomingList />
      <AddEventButton />
    </Screen>
  );
}
