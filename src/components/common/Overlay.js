import { useIsFocused } from 'expo-router';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppTheme } from '../../hooks/useAppTheme';

/**
 * The native modal under sheets and dialogs. It covers the tab bar, confines screen readers and
 * receives Android's back button. On Android a modal needs its own gesture root.
 */
export function Overlay({ isVisible, onClose, style, children }) {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  // A modal would otherwise cover the screen that a notification or a link opens.
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.root, { backgroundColor: colors.backdrop }, style]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
