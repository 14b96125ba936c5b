import { usePinnedEvent } from '../../hooks/usePinnedEvent';
import { useTranslator } from '../../hooks/useStores';
import { LinkRow } from '../settings/LinkRow';

export function WidgetEventRow() {
  const { getText } = useTranslator();
  const [pinnedEvent] = usePinnedEvent();
  return (
    <LinkRow
      icon="grid-outline"
      label={getText('widget.event')}
      value={pinnedEvent?.title ?? getText('widget.nearestValue')}
      href="/settings/widget"
    />
  );
}
