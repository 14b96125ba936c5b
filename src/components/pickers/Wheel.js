import WheelPicker, { withVirtualized } from '@quidone/react-native-wheel-picker';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from '../../hooks/useHaptics';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme/layout';
import { AppText } from '../common/AppText';

const VirtualizedWheelPicker = withVirtualized(WheelPicker);
const ITEM_HEIGHT = 48;
const MAX_FONT_SCALE = 1.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns wheel options for the integers from `firstValue` to `lastValue`. */
export function createWheelOptions(firstValue, lastValue, formatLabel) {
  return Array.from({ length: lastValue - firstValue + 1 }, (_, index) => ({
    value: firstValue + index,
    label: formatLabel(firstValue + index),
  }));
}

function renderOption({ item }) {
  return (
    <View style={styles.option}>
      <AppText
        variant="bodyStrong"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {item.label}
      </AppText>
    </View>
  );
}

/** `onChange` follows the option under the highlight, so a wheel that still turns is not stale. */
export function Wheel({ label, options, value, onChange, flex = 1 }) {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const selectedIndex = options.findIndex((option) => option.value === value);

  // The picker scrolls to any new `value`, which would stop its momentum. While `value` only
  // mirrors the scroll position, the picker keeps the value at which the scroll began.
  const [scroll, setScroll] = useState(null);
  const pickerValue = scroll?.currentValue === value ? scroll.startValue : value;

  function handleScroll({ item }) {
    setScroll({ startValue: pickerValue, currentValue: item.value });
    onChange(item.value);
    playSelection();
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const option = options[selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (option === undefined) return;
    setScroll(null);
    onChange(option.value);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={options[selectedIndex].label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={[styles.wheel, { flex }]}
    >
      <View aria-hidden>
        <VirtualizedWheelPicker
          data={options}
          value={pickerValue}
          itemHeight={ITEM_HEIGHT}
          initialNumToRender={5}
          windowSize={5}
          enableScrollByTapOnItem
          renderItem={renderOption}
          overlayItemStyle={[styles.highlight, { backgroundColor: colors.accentTint }]}
          onValueChanging={handleScroll}
          onValueChanged={() => setScroll(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { overflow: 'hidden' },
  option: { height: ITEM_HEIGHT, justifyContent: 'center' },
  highlight: { opacity: 1, borderRadius: RADII.input },
});
