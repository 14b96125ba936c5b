import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampDate, getMonthLength, splitDate } from '../../domain/calendarDate';
import { MAX_YEAR, MIN_YEAR } from '../../domain/limits';
import { useTranslator } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { PickerSheet } from './PickerSheet';
import { createWheelOptions, Wheel } from './Wheel';

export function DateSheet({ initialDate, onConfirm, ...props }) {
  return (
    <PickerSheet
      Wheels={DateWheels}
      initialParts={splitDate(initialDate)}
      onConfirm={(parts) => onConfirm(clampDate(parts))}
      {...props}
    />
  );
}

function DateWheels({ parts, onChange }) {
  const { colors } = useTheme();
  const { getText, formatDate, formatNumber, calendarNames, isMonthFirst } = useTranslator();
  const monthLength = getMonthLength(parts.year, parts.month);
  const days = useMemo(
    () => createWheelOptions(1, monthLength, formatNumber),
    [monthLength, formatNumber],
  );
  const months = useMemo(
    () => createWheelOptions(1, 12, (month) => calendarNames.months[month - 1]),
    [calendarNames],
  );
  const years = useMemo(() => createWheelOptions(MIN_YEAR, MAX_YEAR, formatNumber), [formatNumber]);

  const dayWheel = (
    <Wheel
      label={getText('picker.day')}
      options={days}
      value={Math.min(parts.day, monthLength)}
      onChange={(day) => onChange({ day })}
    />
  );

  return (
    <>
      <View style={styles.wheels}>
        {!isMonthFirst && dayWheel}
        <Wheel
          flex={2}
          label={getText('picker.month')}
          options={months}
          value={parts.month}
          onChange={(month) => onChange({ month })}
        />
        {isMonthFirst && dayWheel}
        <Wheel
          label={getText('picker.year')}
          options={years}
          value={parts.year}
          onChange={(year) => onChange({ year })}
        />
      </View>
      <AppText variant="small" color={colors.secondaryText} align="center">
        {formatDate(clampDate(parts), 'longWithYear')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', gap: 8 },
});
