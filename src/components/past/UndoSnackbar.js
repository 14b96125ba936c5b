import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { GUTTER, RADII, RAISED_SHADOW, SIZES, TRANSITION_MS } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** The bottom padding that lets a list's last row scroll clear of the snackbar. */
export const SNACKBAR_CLEARANCE = SIZES.control + GUTTER * 1.5;

const ENTERING_ANIMATION = FadeInDown.duration(TRANSITION_MS);

export function UndoSnackbar({ deletedEvents, onUndo }) {
  const { colors, isLargeText } = useAppTheme();
  const { getText } = useTranslator();
  const message =
    deletedEvents.length === 1
      ? getText('past.deletedEvent', { title: deletedEvents[0].title })
      : getText('past.deletedCount', { count: deletedEvents.length });
  useAnnouncement(message);

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={[styles.snackbar, !isLargeText && styles.row, { backgroundColor: colors.primary }]}
    >
      <AppText
        variant="smallStrong"
        color={colors.onPrimary}
        numberOfLines={2}
        style={styles.message}
      >
        {message}
      </AppText>
      <Button
        isCompact
        variant="secondary"
        label={getText('past.undo')}
        onPress={onUndo}
        style={styles.button}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    start: GUTTER,
    end: GUTTER,
    bottom: GUTTER,
    gap: 8,
    padding: 10,
    borderRadius: RADII.hero,
    boxShadow: RAISED_SHADOW,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  message: { flexShrink: 1, paddingHorizontal: 12 },
  button: { minWidth: 80 },
});
