import UnknownLinkScreen from '../+not-found';
import { Button } from '../../src/components/common/Button';
import { MessageState } from '../../src/components/common/MessageState';
import { Screen } from '../../src/components/common/Screen';
import { StackHeader } from '../../src/components/common/StackHeader';
import { openNewEvent } from '../../src/components/events/openEvent';
import { WidgetEventChooser } from '../../src/components/widgets/WidgetEventChooser';
import { useServices } from '../../src/hooks/useRuntime';
import { useAgendaStore, useTranslator } from '../../src/hooks/useStores';

export default function WidgetEventScreen() {
  const { widgetStorage } = useServices();
  const { getText } = useTranslator();
  const hasUpcomingEvents = useAgendaStore(({ upcoming }) => upcoming.length > 0);
  if (!widgetStorage.isSupported) return <UnknownLinkScreen />;

  return (
    <Screen>
      <StackHeader title={getText('widget.event')} />
      {hasUpcomingEvents ? (
        <WidgetEventChooser />
      ) : (
        <MessageState
          icon="grid-outline"
          title={getText('widget.noneTitle')}
          body={getText('widget.noneBody')}
        >
          <Button icon="add" label={getText('common.addEvent')} onPress={() => openNewEvent()} />
        </MessageState>
      )}
    </Screen>
  );
}
