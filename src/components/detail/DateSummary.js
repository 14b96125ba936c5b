import { StyleSheet } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { formatRepeat } from '../../i18n/eventText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PairRow } from '../common/PairRow';

export function DateSummary({ occurrence }) {
  const { event, date } = occurrence;
  const translator = useTranslator();
  const { getText, formatDate, formatTime } = translator;

  return (
    <PairRow>
      <SummaryCard
        label={getText(event.repeat === 'once' ? 'detail.date' : 'detail.nextDate')}
        value={formatDate(date, 'shortWithYear')}
        caption={event.time === null ? null : formatTime(event.time)}
      />
      <SummaryCard label={getText('detail.repeats')} value={formatRepeat(translator, event)} />
    </PairRow>
  );
}

function SummaryCard({ label, value, caption = null }) {
  const { colors } = useAppTheme();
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
  card: { flexGrow: 1, gap: 4 },
});
