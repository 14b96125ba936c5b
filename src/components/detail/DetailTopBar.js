import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { GUTTER, TRANSITION_MS } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

export const TOP_BAR_HEIGHT = 60;

/** Overlays the hero, and becomes opaque and shows the title once content scrolls under it. */
export function DetailTopBar({ event, isOpaque }) {
  const { categories, colors } = useAppTheme();
  const { getText } = useTranslator();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.bar, { height: insets.top + TOP_BAR_HEIGHT, paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      {isOpaque && (
        <Animated.View
          entering={FadeIn.duration(TRANSITION_MS)}
          style={[StyleSheet.absoluteFill, { backgroundColor: categories[event.category].dark }]}
        />
      )}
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
          {event.title}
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
