/** Makes react-native-web behave as React Native does on a phone. */
import {
  AccessibilityInfo,
  Dimensions,
  I18nManager,
  StyleSheet,
  Switch,
  Text,
  TextInput,
} from 'react-native';

const MIRRORED_ALIGNMENTS = { left: 'right', right: 'left' };

function mapProps(Component, getProps) {
  const { render } = Component;
  Component.render = (props, ref) => render({ ...props, ...getProps(props) }, ref);
}

export function simulateLayoutDirection(direction) {
  document.documentElement.dir = direction;
  I18nManager.isRTL = direction === 'rtl';
  I18nManager.getConstants = () => ({ isRTL: I18nManager.isRTL });
}

export function simulateNativeComponents() {
  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;
  mapProps(Text, ({ style }) => {
    const textAlign = MIRRORED_ALIGNMENTS[StyleSheet.flatten(style).textAlign];
    return I18nManager.isRTL && textAlign ? { style: [style, { textAlign }] } : {};
  });
  // react-native-web has no `submitBehavior`, and a multiline input submits only if it also blurs.
  mapProps(TextInput, ({ submitBehavior, multiline = false }) =>
    submitBehavior === 'submit' ? { blurOnSubmit: multiline } : {},
  );
  mapProps(Switch, ({ thumbColor }) => ({
    activeThumbColor: thumbColor,
    dir: 'ltr',
    style: { height: 26 },
  }));
}

export function simulateFontScale(fontScale) {
  mapProps(TextInput, ({ style, maxFontSizeMultiplier }) => {
    const scale = Math.min(fontScale, maxFontSizeMultiplier);
    return { style: [style, { fontSize: StyleSheet.flatten(style).fontSize * scale }] };
  });
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}

/** react-native-safe-area-context reads the insets from the padding of a hidden element. */
export function simulateSafeArea({ top, bottom }) {
  const style = document.createElement('style');
  style.textContent = `body > div[style*='safe-area-inset'] { padding: ${top}px 0 ${bottom}px !important; }`;
  document.head.append(style);
}

/** A swipe cancels the press on a phone, but a mouse drag ends in a click. */
export function suppressClickAfterDrag() {
  const minDragDistance = 12;
  let startX = 0;
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), true);
  document.addEventListener(
    'click',
    (event) => {
      const isDrag = event.detail > 0 && Math.abs(event.clientX - startX) > minDragDistance;
      if (event.pointerType !== 'touch' && isDrag) event.stopPropagation();
    },
    true,
  );
}
