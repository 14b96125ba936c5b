import { ScrollView, StyleSheet } from 'react-native';

import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

/**
 * A single choice among a few `options`, each `{ value, label, caption }`. A press calls `onClose`
 * and then `onSelect(value)`. `children` appear under the options.
 */
export function OptionSheet({ options, selectedValue, onSelect, children, ...sheetProps }) {
  function selectOption(value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <ScrollView alwaysBounceVertical={false} style={styles.options}>
        {options.map(({ value, label, caption }) => (
          <OptionRow
            key={value}
            label={label}
            caption={caption}
            isSelected={value === selectedValue}
            onPress={() => selectOption(value)}
          />
        ))}
        {children}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexShrink: 1 },
});
