import { StyleSheet } from 'react-native';

import { createYearlessDate } from '../../domain/import/candidates';
import { readTitle } from '../../domain/import/csvEntry';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { MessageState } from '../common/MessageState';

const DATE_ORDERS = ['dayFirst', 'monthFirst'];

/** Both answers look the same, so that neither reads as a recommendation. */
export function DateOrderQuestion({ entry, onChoose }) {
  const { getText, formatDate } = useTranslator();
  const today = useDeviceStore((state) => state.today);
  return (
    <MessageState
      illustration={<EntryCard entry={entry} />}
      title={getText('fileImport.order.title')}
      body={getText('fileImport.order.body')}
    >
      {DATE_ORDERS.map((order) => (
        <Button
          key={order}
          variant="secondary"
          label={getText('fileImport.order.answer', {
            date: formatDate(createYearlessDate(entry.parsedDate[order], today), 'day'),
            order: getText(`fileImport.order.${order}`),
          })}
          onPress={() => onChoose(order)}
        />
      ))}
    </MessageState>
  );
}

/** The date is its own text: after Arabic letters, "03-04-1990" would be displayed reversed. */
function EntryCard({ entry }) {
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  return (
    <Card accessible style={styles.card}>
      <AppText variant="bodyStrong" align="center" numberOfLines={2}>
        {readTitle(entry) || getText('importList.noName')}
      </AppText>
      <AppText variant="screenTitle" align="center" color={colors.accent}>
        {entry.fields[entry.dateField]}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 320, gap: 4, paddingVertical: 24 },
});
