import { hasPassed } from '../../domain/dates/occurrences';
import { usePinnedEvent } from '../../hooks/usePinnedEvent';
import { useServices } from '../../hooks/useRuntime';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { RowGroup } from '../common/Card';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

export function WidgetPinSection({ occurrence }) {
  const { widgetStorage } = useServices();
  const { getText } = useTranslator();
  const [pinnedEvent, savePinnedEventId] = usePinnedEvent();
  const isPast = useDeviceStore(({ now }) => hasPassed(occurrence, now));
  if (!widgetStorage.isSupported || isPast) return null;

  const eventId = occurrence.event.id;
  const isPinned = pinnedEvent?.id === eventId;

  return (
    <Section title={getText('widget.section')}>
      <RowGroup>
        <SwitchRow
          icon="grid-outline"
          label={getText('widget.pin')}
          caption={
            pinnedEvent === null || isPinned
              ? getText('widget.pinCaption')
              : getText('widget.replaceCaption', { title: pinnedEvent.title })
          }
          isOn={isPinned}
          onChange={(isOn) => savePinnedEventId(isOn ? eventId : null)}
        />
      </RowGroup>
    </Section>
  );
}
