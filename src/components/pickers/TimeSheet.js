import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { padNumber } from '../../domain/dates/calendarDate';
import { joinTime, splitTime } from '../../domain/dates/localTime';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { PickerSheet } from './PickerSheet';
import { createWheelOptions, Wheel } from './Wheel';

export function TimeSheet({ initialTime, onConfirm, ...props }) {
  return (
    <PickerSheet
      Wheels={TimeWheels}
      initialParts={splitTime(initialTime)}
      onConfirm={(parts) => onConfirm(joinTime(parts))}
      {...props}
    />
  );
}

/** A period's value is the hour at which it starts, and an hour's value counts from there. */
function createTimeOptions({ getText, formatNumber, uses24HourClock }) {
  const formatPadded = (value) => formatNumber(padNumber(value));
  return {
    hours: uses24HourClock
      ? createWheelOptions(0, 23, formatPadded)
      : createWheelOptions(0, 11, (hour) => formatNumber(hour || 12)),
    minutes: createWheelOptions(0, 59, formatPadded),
    periods: [
      { value: 0, label: getText('time.am') },
      { value: 12, label: getText('time.pm') },
    ],
  };
}

function TimeWheels({ parts, onChange }) {
  const { isRightToLeft } = useAppTheme();
  const translator = useTranslator();
  const { getText, uses24HourClock } = translator;
  const { hours, minutes, periods } = useMemo(() => createTimeOptions(translator), [translator]);
  const periodStart = !uses24HourClock && parts.hour >= 12 ? 12 : 0;
  const hourInPeriod = parts.hour - periodStart;

  const hourWheel = (
    <Wheel
      label={getText('picker.hour')}
      options={hours}
      value={hourInPeriod}
      onChange={(hour) => onChange({ hour: periodStart + hour })}
    />
  );

  // Hours are to the left of minutes in both layout directions, as in a written time.
  return (
    <View style={styles.wheels}>
      {!isRightToLeft && hourWheel}
      <Wheel
        label={getText('picker.minute')}
        options={minutes}
        value={parts.minute}
        onChange={(minute) => onChange({ minute })}
      />
      {isRightToLeft && hourWheel}
      {!uses24HourClock && (
        <Wheel
          label={getText('picker.period')}
          options={periods}
          value={periodStart}
          onChange={(start) => onChange({ hour: start + hourInPeriod })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', gap: 8, paddingHorizontal: 32 },
});
