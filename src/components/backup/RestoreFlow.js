import { router } from 'expo-router';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRestore } from '../../hooks/useRestore';
import { useTranslator } from '../../hooks/useStores';
import { formatError } from '../../i18n/errorText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Footer } from '../common/Footer';
import { MessageState } from '../common/MessageState';
import { PairRow } from '../common/PairRow';
import { RestorePreview } from './RestorePreview';

export function RestoreFlow({ backup, plan, onCancel }) {
  const translator = useTranslator();
  const { getText } = translator;
  const { startRestore, isPending, isComplete, storedCount, error } = useRestore(backup);
  const totalCount = plan.changes.length;
  const hasPreferences = Object.keys(plan.preferences).length > 0;

  if (totalCount === 0 && !hasPreferences) {
    return (
      <RestoreResult
        title={getText('restore.unneeded.title')}
        body={getText('restore.unneeded.body')}
      />
    );
  }
  if (isComplete) {
    const sentences = [
      totalCount > 0 && getText('restore.complete.events', { count: totalCount }),
      hasPreferences && getText('restore.complete.preferences'),
    ];
    return (
      <RestoreResult
        title={getText('restore.complete.title')}
        body={sentences.filter(Boolean).join('\n')}
      />
    );
  }

  return (
    <>
      <RestorePreview backup={backup} plan={plan} />
      <Footer>
        {error !== null && (
          <FieldError message={formatError(translator, error, 'restore.failed')} />
        )}
        {isPending ? (
          <Button
            isBusy
            label={getText(storedCount === 0 ? 'restore.starting' : 'restore.progress', {
              storedCount,
              totalCount,
            })}
          />
        ) : (
          <PairRow>
            <Button variant="secondary" label={getText('common.cancel')} onPress={onCancel} />
            <Button label={getText('restore.confirm')} onPress={startRestore} />
          </PairRow>
        )}
      </Footer>
    </>
  );
}

function RestoreResult({ title, body }) {
  const { getText } = useTranslator();
  useAnnouncement(title);

  return (
    <MessageState icon="checkmark" title={title} body={body}>
      <Button label={getText('common.done')} onPress={() => router.back()} />
    </MessageState>
  );
}
