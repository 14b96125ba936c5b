/** A three-way merge of the editor's input with a record that sync may have changed meanwhile. */
import { getActiveReminders, includesOffset } from '../events/reminders';
import { findInvalidFields } from '../events/schemas';
import { MAX_REMINDER_COUNT } from '../limits';

const REPEAT_FIELDS = ['repeat', 'intervalN', 'intervalUnit'];

function rebaseReminders(reminders, initialReminders, currentReminders) {
  const keptReminders = reminders.filter(
    (reminder) =>
      includesOffset(currentReminders, reminder) || !includesOffset(initialReminders, reminder),
  );
  const receivedReminders = currentReminders.filter(
    (reminder) => !includesOffset([...initialReminders, ...reminders], reminder),
  );
  return [...keptReminders, ...receivedReminders].slice(0, MAX_REMINDER_COUNT);
}

/** Returns an input with the current values of `record`, and the changes since `initialInput`. */
export function rebaseInput(input, initialInput, record) {
  const isEdited = (field) => input[field] !== initialInput[field];
  const editedFields = Object.keys(input).filter((field) =>
    REPEAT_FIELDS.includes(field) ? REPEAT_FIELDS.some(isEdited) : isEdited(field),
  );
  const rebasedInput = {
    ...record.event,
    ...Object.fromEntries(editedFields.map((field) => [field, input[field]])),
    reminders: rebaseReminders(input.reminders, initialInput.reminders, getActiveReminders(record)),
  };

  // One side's `originYear` can be later than the other side's `date`.
  const hasConflict = findInvalidFields(rebasedInput).includes('originYear');
  return hasConflict
    ? { ...rebasedInput, date: input.date, originYear: input.originYear }
    : rebasedInput;
}
