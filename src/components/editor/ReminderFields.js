import { memo, useState } from 'react';

import {
  commitReminderDays,
  hasReminder,
  hasValidReminderDays,
  listReminderOptions,
  toggleReminder,
} from '../../domain/editor/eventForm';
import { getOffsetHours } from '../../domain/events/reminders';
import { MAX_REMINDER_COUNT } from '../../domain/limits';
import { useSettingStore, useTranslator } from '../../hooks/useStores';
import { formatReminder } from '../../i18n/eventText';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { FieldHint } from './FieldHint';
import { NumberCard } from './NumberCard';

export const ReminderFields = memo(function ReminderFields({ form, onChange, invalidFields }) {
  const translator = useTranslator();
  const { getText, formatTime } = translator;
  const defaultTime = useSettingStore((state) => state.defaultReminderTime);
  const [isEnteringDays, setIsEnteringDays] = useState(false);
  // An open days field reserves one of the reminders.
  const isAtLimit = form.reminders.length + (isEnteringDays ? 1 : 0) >= MAX_REMINDER_COUNT;

  function closeDaysField(changedForm) {
    onChange({ ...changedForm, reminderDaysText: '' });
    setIsEnteringDays(false);
  }

  return (
    <>
      <ChipGroup>
        {listReminderOptions(form).map((reminder) => {
          const isSelected = hasReminder(form, reminder);
          const needsTime = reminder.kind === 'hourBefore' && form.time === null;
          return (
            <Chip
              key={getOffsetHours(reminder)}
              role="checkbox"
              label={formatReminder(translator, reminder)}
              icon={isSelected ? 'checkmark' : undefined}
              isSelected={isSelected}
              disabled={needsTime || (isAtLimit && !isSelected)}
              onPress={() => onChange(toggleReminder(form, reminder))}
            />
          );
        })}
        <Chip
          role="button"
          aria-expanded={isEnteringDays}
          label={getText('editor.customDays')}
          icon={isEnteringDays ? 'close' : 'add'}
          disabled={isAtLimit && !isEnteringDays}
          onPress={() => (isEnteringDays ? closeDaysField(form) : setIsEnteringDays(true))}
        />
      </ChipGroup>
      {isEnteringDays && (
        <ReminderDaysCard
          form={form}
          onChange={onChange}
          invalidFields={invalidFields}
          onCommit={() => closeDaysField(commitReminderDays(form))}
        />
      )}
      {(isAtLimit || (form.reminders.length > 0 && form.time === null)) && (
        <FieldHint>
          {isAtLimit
            ? getText('editor.reminderLimit', { limit: MAX_REMINDER_COUNT })
            : getText('editor.reminderTime', { time: formatTime(defaultTime) })}
        </FieldHint>
      )}
    </>
  );
});

function ReminderDaysCard({ form, onChange, invalidFields, onCommit }) {
  const { getText } = useTranslator();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = hasValidReminderDays(form);
  const submitDays = () => (isValid ? onCommit() : setWasSubmitted(true));

  return (
    <NumberCard
      label={getText('editor.daysBefore')}
      value={form.reminderDaysText}
      onChangeText={(reminderDaysText) => onChange({ ...form, reminderDaysText })}
      onSubmitEditing={submitDays}
      field="reminderDays"
      invalidFields={wasSubmitted && !isValid ? ['reminderDays'] : invalidFields}
    >
      <Button isCompact label={getText('editor.addReminder')} onPress={submitDays} />
    </NumberCard>
  );
}
