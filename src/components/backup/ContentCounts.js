import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** The number of events, reminders and gift ideas in the `records` of a backup. */
export const ContentCounts = memo(function ContentCounts({ records }) {
  const { colors, isLargeText } = useAppTheme();
  const { getText, formatNumber } = useTranslator();
  const countsByName = {
    events: records.length,
    reminders: records.flatMap((record) => record.reminders).length,
    giftIdeas: records.flatMap((record) => record.giftIdeas).length,
  };

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      {Object.entries(countsByName).map(([name, count]) => (
        <View accessible key={name} style={isLargeText ? styles.line : styles.column}>
          <AppText variant="caption" color={colors.secondaryText} align="center">
            {getText(`backup.contents.${name}`)}
          </AppText>
          <AppText variant="title" color={colors.accent} align="center">
            {formatNumber(count)}
          </AppText>
        </View>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 8 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
  },
});
