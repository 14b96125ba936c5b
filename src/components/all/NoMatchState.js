import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { IconCircle } from '../common/IconCircle';
import { MessageState } from '../common/MessageState';

/** The illustration is small so that the message and its button fit above the keyboard. */
export function NoMatchState({ onClear }) {
  const { getText } = useTranslator();
  const title = getText('all.noMatchTitle');
  useAnnouncement(title);

  return (
    <MessageState
      illustration={<IconCircle icon="search" tone="accent" size={64} />}
      title={title}
      body={getText('all.noMatchBody')}
    >
      <Button variant="secondary" label={getText('all.clearFilters')} onPress={onClear} />
    </MessageState>
  );
}
