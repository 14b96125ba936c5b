import { StyleSheet, Switch, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { ListRow } from './ListRow';

/** The whole row is the control, since a switch alone is under 44 points high. */
export function SwitchRow({ isOn, onChange, disabled, ...rowProps }) {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      accessible
      aria-label={[rowProps.label, rowProps.caption].filter(Boolean).join(', ')}
      // `disabled` would fade the caption, which gives the reason, below the minimum contrast.
      aria-disabled={disabled}
      onPress={disabled ? undefined : () => onChange(!isOn)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            disabled={disabled}
            trackColor={{ false: colors.outline, true: colors.switchOn }}
            ios_backgroundColor={colors.outline}
            thumbColor={colors.switchThumb}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
