import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { GUTTER } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

export const TOP_BAR_HEIGHT = 60;

/** Overlays the hero, and becomes opaque and shows `title` once content scrolls under it. */
export function DetailTopBar({ title, isOpaque }) {
  const { colors } = useTheme();
  const { getText } = useTranslator();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      style={[
        styles.bar,
        { height: insets.top + TOP_BAR_HEIGHT, paddingTop: insets.top },
        isOpaque && { backgroundColor: colors.heroStart },
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      <IconButton
        variant="hero"
        icon="chevron-back"
        label={getText('common.back')}
        onPress={() => router.back()}
      />
      {isOpaque && (
        <AppText
          aria-hidden
          variant="heading"
          color={colors.onHero}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
});
