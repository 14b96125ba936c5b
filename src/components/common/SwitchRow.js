import { Switch } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { ListRow } from './ListRow';

export function SwitchRow({ isOn, onChange, disabled, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          accessibilityLabel={rowProps.label}
          value={isOn}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.switchOn }}
          ios_backgroundColor={colors.outline}
          thumbColor={colors.switchThumb}
        />
      }
    />
  );
}
