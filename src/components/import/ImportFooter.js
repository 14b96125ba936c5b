import { router } from 'expo-router';

import { useTranslator } from '../../hooks/useStores';
import { formatError } from '../../i18n/errorText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Footer } from '../common/Footer';

export function ImportFooter({ source, selection, error, onImport }) {
  const translator = useTranslator();
  const { getText } = translator;
  const { newCount, selectedCandidates } = selection;
  const count = selectedCandidates.length;

  if (newCount === 0) {
    return (
      <Footer>
        <Button label={getText('common.done')} onPress={() => router.back()} />
      </Footer>
    );
  }
  return (
    <Footer>
      {error && <FieldError message={formatError(translator, error, 'importList.failed')} />}
      <Button
        label={count === 0 ? getText('importList.import') : getText(`${source}.import`, { count })}
        disabled={count === 0}
        onPress={() => onImport(selectedCandidates)}
      />
    </Footer>
  );
}
