import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { Rings } from './Rings';

const FULL_SIZE_WINDOW_HEIGHT = 640;

/**
 * An empty or error state that fills its parent: `header`, `illustration` or a ringed `icon`, a
 * title, a body, and `children` as its buttons.
 */
export function MessageState({
  header,
  icon,
  tone = 'accent',
  illustration,
  title,
  body,
  bottomPadding = 48,
  children,
}) {
  const { colors } = useAppTheme();
  const scale = useWindowDimensions().height >= FULL_SIZE_WINDOW_HEIGHT ? 1 : 0.6;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      {header}
      {illustration ?? (
        <Rings radii={[58 * scale, 78 * scale]} color={colors.border}>
          <IconCircle icon={icon} size={80 * scale} tone={tone} />
        </Rings>
      )}
      <View style={styles.block}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color={colors.secondaryText} align="center">
          {body}
        </AppText>
      </View>
      {children && <View style={styles.block}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: 24,
  },
  block: { width: '100%', maxWidth: 320, gap: 10 },
});
