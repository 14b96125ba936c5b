import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { setFormDate, setFormTime } from '../../domain/editor/eventForm';
import { isBirthdayOrAnniversary } from '../../domain/events/categories';
import { useDeviceStore, useSettingStore, useTranslator } from '../../hooks/useStores';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { DateSheet } from '../pickers/DateSheet';
import { TimeSheet } from '../pickers/TimeSheet';
import { FieldHint } from './FieldHint';
import { OriginYearRow } from './OriginYearRow';
import { ValidationError } from './ValidationError';

export const DateFields = memo(function DateFields({
  form,
  onChange,
  invalidFields,
  visibleSheet,
  onSheetChange,
}) {
  const { getText, formatDate, formatTime } = useTranslator();
  const today = useDeviceStore((state) => state.today);
  const defaultTime = useSettingStore((state) => state.defaultReminderTime);
  const isPast = form.repeat === 'once' && form.date !== null && form.date < today;

  function openSheet(name) {
    Keyboard.dismiss();
    onSheetChange(name);
  }

  return (
    <>
      <RowGroup>
        <View style={invalidFields.includes('date') && styles.invalidRow}>
          <ListRow
            icon="calendar-outline"
            label={getText('editor.date')}
            value={
              form.date === null
                ? getText('editor.chooseDate')
                : formatDate(form.date, 'shortWithYear')
            }
            onPress={() => openSheet('date')}
          />
          <ValidationError field="date" invalidFields={invalidFields} />
        </View>
        <SwitchRow
          icon="time-outline"
          label={getText('editor.setTime')}
          isOn={form.time !== null}
          onChange={(isOn) => onChange(setFormTime(form, isOn ? defaultTime : null))}
        />
        {form.time !== null && (
          <ListRow
            icon="alarm-outline"
            label={getText('editor.time')}
            value={formatTime(form.time)}
            onPress={() => openSheet('time')}
          />
        )}
        {isBirthdayOrAnniversary(form.category) && (
          <View style={invalidFields.includes('originYear') && styles.invalidRow}>
            <OriginYearRow form={form} onChange={onChange} invalidFields={invalidFields} />
          </View>
        )}
      </RowGroup>
      {isPast && <FieldHint>{getText('editor.datePassed')}</FieldHint>}
      <DateSheet
        isVisible={visibleSheet === 'date'}
        title={getText('editor.date')}
        initialDate={form.date ?? today}
        onConfirm={(date) => onChange(setFormDate(form, date, today))}
        onClose={() => onSheetChange(null)}
      />
      <TimeSheet
        isVisible={visibleSheet === 'time'}
        title={getText('editor.time')}
        initialTime={form.time ?? defaultTime}
        onConfirm={(time) => onChange(setFormTime(form, time))}
        onClose={() => onSheetChange(null)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  invalidRow: { paddingBottom: 10 },
});
