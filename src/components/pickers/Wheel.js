import WheelPicker, { withVirtualized } from '@quidone/react-native-wheel-picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useHaptics } from '../../hooks/useHaptics';
import { RADII } from '../../theme/layout';
import { AppText } from '../common/AppText';

const VirtualizedWheelPicker = withVirtualized(WheelPicker);
const ITEM_HEIGHT = 48;
const MAX_FONT_SCALE = 1.25;

// iOS needs only the handler, and would list these English names as extra actions.
const ACCESSIBILITY_ACTIONS = Platform.select({
  android: [{ name: 'increment' }, { name: 'decrement' }],
});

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
      <AppText variant="bodyStrong" align="center" numberOfLines={1} maxFontScale={MAX_FONT_SCALE}>
        {item.label}
      </AppText>
    </View>
  );
}

/** `onChange` follows the option under the highlight, also while the wheel is scrolling. */
export function Wheel({ label, options, value, onChange, flex = 1 }) {
  const { colors } = useAppTheme();
  const { playSelection } = useHaptics();
  const selectedIndex = options.findIndex((option) => option.value === value);

  // The picker scrolls to any new `value`, which would stop its momentum. While `value` only
  // mirrors the scroll position, the picker keeps the value at which the scroll began.
  const [scrollValues, setScrollValues] = useState(null);
  const pickerValue = scrollValues?.currentValue === value ? scrollValues.startValue : value;

  function handleScroll({ item }) {
    setScrollValues({ startValue: pickerValue, currentValue: item.value });
    onChange(item.value);
    playSelection();
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const option = options[selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (option === undefined) return;
    setScrollValues(null);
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
          onValueChanged={() => setScrollValues(null)}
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
