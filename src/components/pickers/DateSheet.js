import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getMonthLength,
  getMonthStart,
  isValidDate,
  joinDate,
  splitDate,
} from '../../domain/dates/calendarDate';
import { MAX_YEAR, MIN_YEAR } from '../../domain/limits';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { PickerSheet } from './PickerSheet';
import { createWheelOptions, Wheel } from './Wheel';

/** No wheel moves another: turning the month past February must not change a chosen 31st. */
export function DateSheet({ initialDate, onConfirm, ...props }) {
  return (
    <PickerSheet
      Wheels={DateWheels}
      initialParts={splitDate(initialDate)}
      isValid={(parts) => isValidDate(joinDate(parts))}
      onConfirm={(parts) => onConfirm(joinDate(parts))}
      {...props}
    />
  );
}

function DateWheels({ parts, onChange }) {
  const { colors } = useAppTheme();
  const { getText, formatDate, formatNumber, calendarNames, isMonthFirst } = useTranslator();
  const date = joinDate(parts);
  const days = useMemo(() => createWheelOptions(1, 31, formatNumber), [formatNumber]);
  const months = useMemo(
    () => createWheelOptions(1, 12, (month) => calendarNames.months[month - 1]),
    [calendarNames],
  );
  const years = useMemo(() => createWheelOptions(MIN_YEAR, MAX_YEAR, formatNumber), [formatNumber]);

  const dayWheel = (
    <Wheel
      label={getText('picker.day')}
      options={days}
      value={parts.day}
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
      {isValidDate(date) ? (
        <AppText variant="caption" color={colors.secondaryText} align="center">
          {formatDate(date, 'longWithYear')}
        </AppText>
      ) : (
        <FieldError
          message={getText('picker.dayOutOfRange', {
            month: formatDate(getMonthStart(date), 'monthWithYear'),
            dayCount: getMonthLength(parts.year, parts.month),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', gap: 8 },
});
