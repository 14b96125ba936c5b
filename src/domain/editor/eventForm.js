/** The editor's values. Number fields hold the text as typed; `toEventInput` parses it. */
import * as v from 'valibot';

import { splitDate } from '../dates/calendarDate';
import { isBirthdayOrAnniversary } from '../events/categories';
import {
  DEFAULT_REMINDER,
  getActiveReminders,
  getOffsetHours,
  hasSameOffset,
  includesOffset,
  PRESET_REMINDER_KINDS,
} from '../events/reminders';
import { findInvalidFields, reminderDaysSchema } from '../events/schemas';
import { parseInteger } from '../text';

const PRESET_REMINDERS = PRESET_REMINDER_KINDS.map((kind) => ({ kind, days: null }));

function findPreset(reminder) {
  return PRESET_REMINDERS.find((preset) => hasSameOffset(preset, reminder));
}

export function createEmptyForm(date) {
  return {
    title: '',
    category: 'birthday',
    date,
    time: null,
    originYearText: '',
    repeat: 'yearly',
    hasChosenRepeat: false,
    intervalText: '',
    intervalUnit: 'week',
    reminders: [DEFAULT_REMINDER],
    reminderDaysText: '',
    note: '',
    contactId: null,
  };
}

export function createFormFromRecord(record) {
  const { event } = record;
  return {
    title: event.title,
    category: event.category,
    date: event.date,
    time: event.time,
    originYearText: `${event.originYear ?? ''}`,
    repeat: event.repeat,
    hasChosenRepeat: true,
    intervalText: `${event.intervalN ?? ''}`,
    intervalUnit: event.intervalUnit ?? 'week',
    reminders: getActiveReminders(record).map(({ kind, days }) => ({ kind, days })),
    reminderDaysText: '',
    note: event.note ?? '',
    contactId: event.contactId,
  };
}

/** Copies the year of an earlier date into the origin year, unless the user typed another one. */
function fillOriginYear(form, previousDate, today) {
  if (form.date === null || !isBirthdayOrAnniversary(form.category)) return form;

  const { year } = splitDate(form.date);
  const originYear = parseInteger(form.originYearText);
  const followsDate = previousDate !== null && originYear === splitDate(previousDate).year;
  const shouldFill = year < splitDate(today).year && (originYear === null || followsDate);
  return shouldFill ? { ...form, originYearText: `${year}` } : form;
}

/** An unchanged year is not the user's choice: an imported birthday without one has a placeholder. */
export function setFormDate(form, date, today) {
  const changedForm = { ...form, date };
  const isSameYear = form.date !== null && splitDate(form.date).year === splitDate(date).year;
  return isSameYear ? changedForm : fillOriginYear(changedForm, form.date, today);
}

export function setFormCategory(form, category, today) {
  if (category === form.category) return form;
  const defaultRepeat = isBirthdayOrAnniversary(category) ? 'yearly' : 'once';
  const repeat = form.hasChosenRepeat ? form.repeat : defaultRepeat;
  const changedForm = { ...form, category, repeat };
  if (isBirthdayOrAnniversary(form.category)) return changedForm;
  return fillOriginYear(changedForm, form.date, today);
}

export function setFormRepeat(form, repeat) {
  return { ...form, repeat, hasChosenRepeat: true };
}

export function setFormTime(form, time) {
  const reminders = form.reminders.filter(({ kind }) => time !== null || kind !== 'hourBefore');
  return { ...form, time, reminders };
}

export function hasReminder(form, reminder) {
  return includesOffset(form.reminders, reminder);
}

export function toggleReminder(form, reminder) {
  const reminders = hasReminder(form, reminder)
    ? form.reminders.filter((selected) => !hasSameOffset(selected, reminder))
    : [...form.reminders, reminder];
  reminders.sort((first, second) => getOffsetHours(first) - getOffsetHours(second));
  return { ...form, reminders };
}

export function hasValidReminderDays(form) {
  return v.is(reminderDaysSchema, parseInteger(form.reminderDaysText));
}

/** Returns the presets, followed by the selected reminders that match no preset. */
export function listReminderOptions(form) {
  return [...PRESET_REMINDERS, ...form.reminders.filter((reminder) => !findPreset(reminder))];
}

/** Turns a valid typed number of days into a reminder: a preset, if one has the same offset. */
export function commitReminderDays(form) {
  if (!hasValidReminderDays(form)) return form;

  const reminder = { kind: 'customDays', days: parseInteger(form.reminderDaysText) };
  if (hasReminder(form, reminder)) return form;
  return toggleReminder(form, findPreset(reminder) ?? reminder);
}

/** The result may be invalid. Days that were typed but not yet added count as a reminder. */
export function toEventInput(form) {
  const isCustom = form.repeat === 'custom';
  return {
    title: form.title.trim(),
    date: form.date,
    time: form.time,
    category: form.category,
    repeat: form.repeat,
    intervalN: isCustom ? parseInteger(form.intervalText) : null,
    intervalUnit: isCustom ? form.intervalUnit : null,
    note: form.note.trim() || null,
    originYear: isBirthdayOrAnniversary(form.category) ? parseInteger(form.originYearText) : null,
    contactId: form.contactId,
    reminders: commitReminderDays(form).reminders,
  };
}

/** Returns the invalid fields of the form's input, and `reminderDays` if the typed days are. */
export function findInvalidFormFields(form) {
  const invalidFields = findInvalidFields(toEventInput(form));
  const areDaysInvalid = form.reminderDaysText !== '' && !hasValidReminderDays(form);
  return areDaysInvalid ? [...invalidFields, 'reminderDays'] : invalidFields;
}
