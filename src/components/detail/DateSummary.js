import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { formatRepeat } from '../../i18n/eventText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function DateSummary({ occurrence }) {
  const { event, date } = occurrence;
  const translator = useTranslator();
  const { getText, formatDate, formatTime } = translator;

  return (
    <View style={styles.row}>
      <SummaryCard
        label={getText(event.repeat === 'once' ? 'detail.date' : 'detail.nextDate')}
        value={formatDate(date, 'shortWithYear')}
        caption={event.time === null ? null : formatTime(event.time)}
      />
      <SummaryCard label={getText('detail.repeats')} value={formatRepeat(translator, event)} />
    </View>
  );
}

function SummaryCard({ label, value, caption = null }) {
  const { colors } = useTheme();
  return (
    <Card accessible style={styles.card}>
      <AppText variant="sectionLabel" color={colors.secondaryText}>
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
      {caption !== null && <AppText variant="small">{caption}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  card: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: 4 },
});
