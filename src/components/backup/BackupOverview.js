import { useMemo, useState } from 'react';

import { parseBackup, toBackupRecord } from '../../domain/backup/backupFile';
import { listLiveRecords } from '../../domain/events/records';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useEventStore, useTranslator } from '../../hooks/useStores';
import { formatError } from '../../i18n/errorText';
import { planRestore, shareBackup } from '../../services/backup';
import { pickTextFile } from '../../services/pickTextFile';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Footer } from '../common/Footer';
import { MessageState } from '../common/MessageState';
import { ContentCounts } from './ContentCounts';

/** `onPreview({ backup, plan })` follows the choice of a file that can be restored. */
export function BackupOverview({ onPreview }) {
  const runtime = useRuntime();
  const { colors } = useAppTheme();
  const translator = useTranslator();
  const { getText } = translator;
  const records = useEventStore((state) => state.records);
  const unreadableCount = useEventStore((state) => state.unreadableIds.size);
  const backupRecords = useMemo(() => listLiveRecords(records).map(toBackupRecord), [records]);
  const hasEvents = backupRecords.length > 0;
  const [lastActionName, setLastActionName] = useState(null);

  async function chooseBackup() {
    const file = await pickTextFile(runtime.services);
    if (file === null) return;
    const backup = parseBackup(file.text);
    onPreview({ backup, plan: await planRestore(runtime, backup) });
  }

  // Both buttons share one action, so that two system sheets never open at once.
  const { runAction, isPending, error } = useAsyncAction((actionName) => {
    setLastActionName(actionName);
    return actionName === 'share' ? shareBackup(runtime) : chooseBackup();
  });

  return (
    <>
      <MessageState
        icon="archive-outline"
        title={getText(hasEvents ? 'backup.intro.title' : 'backup.empty.title')}
        body={getText(hasEvents ? 'backup.intro.body' : 'backup.empty.body')}
        illustration={
          unreadableCount > 0 ? (
            <Banner
              icon="warning-outline"
              title={getText('unreadable.title', { count: unreadableCount })}
              body={getText('backup.unreadableBody')}
            />
          ) : null
        }
      >
        {hasEvents && (
          <>
            <ContentCounts records={backupRecords} />
            <AppText variant="caption" color={colors.secondaryText} align="center">
              {getText('backup.privacyNote')}
            </AppText>
          </>
        )}
      </MessageState>
      <Footer>
        {error !== null && (
          <FieldError message={formatError(translator, error, `backup.${lastActionName}.failed`)} />
        )}
        {hasEvents && (
          <Button
            icon="share-outline"
            label={getText('backup.share.label')}
            isBusy={isPending && lastActionName === 'share'}
            onPress={() => runAction('share')}
          />
        )}
        <Button
          variant={hasEvents ? 'secondary' : 'primary'}
          icon="folder-open-outline"
          label={getText('backup.choose.label')}
          isBusy={isPending && lastActionName === 'choose'}
          onPress={() => runAction('choose')}
        />
      </Footer>
    </>
  );
}
