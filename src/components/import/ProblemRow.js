import { StyleSheet, View } from 'react-native';

import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, MAX_YEAR, MIN_YEAR } from '../../domain/limits';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { AVATAR_SIZE, ROW_SPACING } from './CandidateRow';

const LIMIT_VALUES = {
  minYear: MIN_YEAR,
  maxYear: MAX_YEAR,
  maxTitleLength: MAX_TITLE_LENGTH,
  maxNoteLength: MAX_NOTE_LENGTH,
};

export function ProblemRow({ source, problem }) {
  const { rowNumber, cause, value } = problem;
  const { colors, isLargeText } = useAppTheme();
  const { getText } = useTranslator();
  const title = problem.title || getText('importList.noName');

  return (
    <Card accessible style={styles.card}>
      {!isLargeText && <IconCircle icon="warning-outline" size={AVATAR_SIZE} tone="danger" />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {rowNumber === undefined ? title : getText('importList.rowTitle', { rowNumber, title })}
        </AppText>
        {Boolean(value) && (
          <AppText variant="captionStrong" color={colors.danger} numberOfLines={2}>
            {value}
          </AppText>
        )}
        <AppText variant="caption" color={colors.secondaryText}>
          {getText(`${source}.cause.${cause}`, LIMIT_VALUES)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, marginBottom: ROW_SPACING, paddingVertical: 12 },
  texts: { flex: 1 },
});
