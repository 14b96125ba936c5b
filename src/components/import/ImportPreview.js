import { useEventImport } from '../../hooks/useEventImport';
import { useImportSelection } from '../../hooks/useImportSelection';
import { KeyboardSafeView } from '../common/KeyboardSafeView';
import { ImportFooter } from './ImportFooter';
import { ImportList } from './ImportList';
import { ImportProgress, ImportResult } from './ImportStatus';

/**
 * The steps that every import source shares: selection, progress and result. `source` is the
 * catalogue prefix of the source's texts, and `header` appears above the rows.
 */
export function ImportPreview({ source, preview, header }) {
  const selection = useImportSelection(preview.candidates);
  const { importCandidates, isPending, progress, importedCount, error } = useEventImport();

  if (importedCount !== null) {
    return (
      <ImportResult
        source={source}
        importedCount={importedCount}
        problemCount={preview.problems.length}
      />
    );
  }
  if (isPending) return <ImportProgress {...progress} />;
  return (
    <KeyboardSafeView>
      <ImportList source={source} preview={preview} selection={selection} header={header} />
      <ImportFooter
        source={source}
        selection={selection}
        error={error}
        onImport={importCandidates}
      />
    </KeyboardSafeView>
  );
}
