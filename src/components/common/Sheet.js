import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { GUTTER, RADII, TRANSITION_MS } from '../../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const MAX_HEIGHT_RATIO = 0.85;
const ANIMATION_CONFIG = { duration: TRANSITION_MS };

/**
 * A bottom sheet as tall as its content, up to most of the screen. `children` mount while it is
 * visible. Only the handle drags it, so wheels and lists inside scroll as they do anywhere else;
 * a child that scrolls must have `flexShrink: 1`.
 */
export function Sheet({ isVisible, title, onClose, children }) {
  const { getText } = useTranslator();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <Overlay isVisible={isVisible} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        animationConfigs={ANIMATION_CONFIG}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        onClose={onClose}
      >
        <BottomSheetView>
          <View
            style={[
              styles.content,
              { maxHeight: height * MAX_HEIGHT_RATIO, paddingBottom: insets.bottom + GUTTER },
            ]}
          >
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={getText('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </Overlay>
  );
}

// The library's own handle and background have English accessibility labels.
function SheetHandle() {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

function SheetBackground({ style }) {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.hero, borderTopRightRadius: RADII.hero },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: 10, borderRadius: 2 },
  content: { gap: 12, paddingHorizontal: GUTTER },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, paddingHorizontal: 4 },
});
