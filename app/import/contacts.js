import { Screen } from '../../src/components/common/Screen';
import { StackHeader } from '../../src/components/common/StackHeader';
import { ContactImport } from '../../src/components/import/ContactImport';
import { useTranslator } from '../../src/hooks/useStores';

export default function ContactImportScreen() {
  const { getText } = useTranslator();
  return (
    <Screen>
      <StackHeader title={getText('common.importBirthdays')} />
      <ContactImport />
    </Screen>
  );
}
