import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconCircle } from './IconCircle';

/** A notice within a screen, with an optional action. `tone` is `danger` or `accent`. */
export function Banner({ icon, tone = 'danger', title, body, actionLabel, onAction }) {
  const { colors, isLargeText } = useAppTheme();
  return (
    <Card style={styles.banner}>
      {!isLargeText && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.content}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" color={colors.secondaryText}>
          {body}
        </AppText>
        {onAction && (
          <Button isCompact label={actionLabel} onPress={onAction} style={styles.action} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { alignSelf: 'stretch', flexDirection: 'row', gap: 12 },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: 8 },
});
