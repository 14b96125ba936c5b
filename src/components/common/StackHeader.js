import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { GUTTER, SIZES } from '../../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

const TEXT_BUTTON_WIDTH = 88;

/**
 * The header of a pushed screen. It has a back button or, with `closeLabel`, a text button, which
 * becomes an icon at large text sizes to leave room for the title.
 */
export function StackHeader({ title, closeLabel }) {
  const { fontScale, isLargeText } = useAppTheme();
  const { getText } = useTranslator();
  const hasTextButton = closeLabel !== undefined && !isLargeText;
  const width = hasTextButton ? TEXT_BUTTON_WIDTH * fontScale : SIZES.touchTarget;

  return (
    <View style={styles.header}>
      {hasTextButton ? (
        <TextButton label={closeLabel} onPress={() => router.back()} style={{ minWidth: width }} />
      ) : (
        <IconButton
          icon={closeLabel === undefined ? 'chevron-back' : 'close'}
          label={closeLabel ?? getText('common.back')}
          onPress={() => router.back()}
        />
      )}
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.spacer, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // Centres a short title, and shrinks before a long one wraps.
  spacer: { flexShrink: 100_000 },
});
