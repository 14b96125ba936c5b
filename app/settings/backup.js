import { useState } from 'react';

import { BackupOverview } from '../../src/components/backup/BackupOverview';
import { RestoreFlow } from '../../src/components/backup/RestoreFlow';
import { Screen } from '../../src/components/common/Screen';
import { StackHeader } from '../../src/components/common/StackHeader';
import { useTranslator } from '../../src/hooks/useStores';

export default function BackupScreen() {
  const { getText } = useTranslator();
  const [preview, setPreview] = useState(null);

  return (
    <Screen>
      <StackHeader title={getText(preview === null ? 'backup.title' : 'restore.title')} />
      {preview === null ? (
        <BackupOverview onPreview={setPreview} />
      ) : (
        <RestoreFlow {...preview} onCancel={() => setPreview(null)} />
      )}
    </Screen>
  );
}
