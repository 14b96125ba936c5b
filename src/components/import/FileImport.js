import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCsvFile } from '../../hooks/useCsvFile';
import { useTranslator } from '../../hooks/useStores';
import { formatError } from '../../i18n/errorText';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';
import { ExampleTable } from './ExampleTable';
import { FilePreview } from './FilePreview';

export function FileImport() {
  const { file, chooseFile, isPending, error } = useCsvFile();
  const { getText } = useTranslator();

  if (error !== null) return <RefusedState error={error} onChooseFile={chooseFile} />;
  if (file !== null) return <FilePreview key={file.id} file={file} onChooseFile={chooseFile} />;
  return (
    <MessageState
      illustration={<ExampleTable />}
      title={getText('fileImport.intro.title')}
      body={getText('fileImport.intro.body')}
    >
      <Button
        icon="folder-open-outline"
        label={getText('fileImport.choose')}
        isBusy={isPending}
        onPress={chooseFile}
      />
    </MessageState>
  );
}

function RefusedState({ error, onChooseFile }) {
  const translator = useTranslator();
  const { getText } = translator;
  const message = formatError(translator, error, 'fileImport.errors.unreadable');
  useAnnouncement(message);

  return (
    <MessageState
      icon="warning-outline"
      tone="danger"
      title={getText('fileImport.refused')}
      body={message}
    >
      <Button label={getText('fileImport.chooseAnother')} onPress={onChooseFile} />
    </MessageState>
  );
}
