import { useMemo, useState } from 'react';

import { createYearlessDate } from '../../domain/import/candidates';
import { createCsvPreview } from '../../domain/import/csvPreview';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { MessageState } from '../common/MessageState';
import { ImportPreview } from './ImportPreview';

const DATE_ORDERS = ['dayFirst', 'monthFirst'];

/** Asks for the date order if the file leaves it open, then lists the file's rows. */
export function FilePreview({ file, onChooseFile }) {
  const { name, csv } = file;
  const { getText } = useTranslator();
  const today = useDeviceStore((state) => state.today);
  const [chosenOrder, setChosenOrder] = useState(null);
  const preview = useMemo(() => {
    const needsOrder = csv.ambiguousDate !== null && chosenOrder === null;
    return needsOrder ? null : createCsvPreview(csv, chosenOrder, today);
  }, [chosenOrder, csv, today]);

  if (preview === null)
    return (
      <DateOrderQuestion
        ambiguousDate={csv.ambiguousDate}
        today={today}
        onChoose={setChosenOrder}
      />
    );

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

/** Both answers look the same, so that neither reads as a recommendation. */
function DateOrderQuestion({ ambiguousDate, today, onChoose }) {
  const { getText, formatDate } = useTranslator();
  return (
    <MessageState
      icon="calendar-outline"
      title={getText('fileImport.order.title', { date: ambiguousDate.text })}
      body={getText('fileImport.order.body')}
    >
      {DATE_ORDERS.map((order) => (
        <Button
          key={order}
          variant="secondary"
          label={getText('fileImport.order.answer', {
            date: formatDate(createYearlessDate(ambiguousDate[order], today), 'day'),
            order: getText(`fileImport.order.${order}`),
          })}
          onPress={() => onChoose(order)}
        />
      ))}
    </MessageState>
  );
}
