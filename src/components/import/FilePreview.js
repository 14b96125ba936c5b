import { useMemo, useState } from 'react';

import { createCsvPreview } from '../../domain/import/csvPreview';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportPreview } from './ImportPreview';

/** Asks for the date order if it is ambiguous, then lists the file's rows. */
export function FilePreview({ file, onChooseFile }) {
  const { name, csv } = file;
  const { getText } = useTranslator();
  const today = useDeviceStore((state) => state.today);
  const [chosenOrder, setChosenOrder] = useState(null);
  const preview = useMemo(() => {
    const needsOrder = csv.ambiguousEntry !== null && chosenOrder === null;
    return needsOrder ? null : createCsvPreview(csv, chosenOrder, today);
  }, [chosenOrder, csv, today]);

  if (preview === null) {
    return <DateOrderQuestion entry={csv.ambiguousEntry} onChoose={setChosenOrder} />;
  }

  const header = (
    <RowGroup>
      <ListRow
        icon="document-text-outline"
        label={name}
        caption={getText('fileImport.chooseAnother')}
        onPress={onChooseFile}
      />
      {chosenOrder !== null && (
        <ListRow
          icon="swap-horizontal"
          label={getText('fileImport.order.label')}
          value={getText(`fileImport.order.${chosenOrder}`)}
          onPress={() => setChosenOrder(null)}
        />
      )}
    </RowGroup>
  );
  return <ImportPreview source="fileImport" preview={preview} header={header} />;
}
