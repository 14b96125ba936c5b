import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { RADII } from '../../theme/layout';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';

export function ImportProgress({ storedCount, totalCount }) {
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  const title = getText('importList.importing');
  const width = `${(100 * storedCount) / totalCount}%`;
  useAnnouncement(title);

  return (
    <MessageState
      icon="download-outline"
      title={title}
      body={getText('importList.progress', { storedCount, totalCount })}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={storedCount}
        style={[styles.bar, { backgroundColor: colors.accentTint }]}
      >
        <View style={[styles.bar, { width, backgroundColor: colors.accent }]} />
      </View>
    </MessageState>
  );
}

export function ImportResult({ source, importedCount, problemCount }) {
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  const title = getText(`${source}.imported`, { count: importedCount });
  const body = getText('importList.resultBody', { count: importedCount });
  useAnnouncement(title);

  return (
    <MessageState icon="checkmark" title={title} body={body}>
      {problemCount > 0 && (
        <View style={styles.skipped}>
          <Badge
            isLarge
            icon="warning-outline"
            label={getText(`${source}.skipped`, { count: problemCount })}
            color={colors.danger}
            backgroundColor={colors.dangerTint}
          />
        </View>
      )}
      <Button label={getText('common.done')} onPress={() => router.back()} />
    </MessageState>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADII.pill },
  skipped: { alignItems: 'center', marginBottom: 10 },
});
