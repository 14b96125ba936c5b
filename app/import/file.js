import { Screen } from '../../src/components/common/Screen';
import { StackHeader } from '../../src/components/common/StackHeader';
import { FileImport } from '../../src/components/import/FileImport';
import { useTranslator } from '../../src/hooks/useStores';

export default function FileImportScreen() {
  const { getText } = useTranslator();
  return (
    <Screen>
      <StackHeader title={getText('fileImport.title')} />
      <FileImport />
    </Screen>
  );
}
