import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useCurrentOccurrence } from '../../hooks/useCurrentOccurrence';
import { useTranslator } from '../../hooks/useStores';
import { formatOccurrenceDate } from '../../i18n/eventText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CategoryTile } from '../events/CategoryTile';

/** An event as it will be after the restore. */
export function ChangeRow({ change }) {
  const { event } = change.record;
  const { colors, isLargeText } = useAppTheme();
  const translator = useTranslator();
  const occurrence = useCurrentOccurrence(event);

  return (
    <Card accessible style={styles.card}>
      {!isLargeText && <CategoryTile category={event.category} size={44} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{event.title}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {formatOccurrenceDate(translator, occurrence, 'shortWithYear')}
        </AppText>
        {change.kind === 'updated' && (
          <AppText variant="captionStrong" color={colors.accent}>
            {formatChangedParts(translator, change.changedParts)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

function formatChangedParts({ getText }, changedParts) {
  const partNames = changedParts.map((part) => getText(`restore.parts.${part}`));
  return getText('restore.changedParts', { parts: partNames.join(getText('restore.separator')) });
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: 8,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
