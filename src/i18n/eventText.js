/** The words for an event's countdown, age, date, repeat and reminders. */
import { getAge } from '../domain/dates/age';
import { countDays, splitDate } from '../domain/dates/calendarDate';
import { getCountdown } from '../domain/dates/countdown';
import { getLocalDate, getLocalTime } from '../domain/dates/localTime';

export function formatCountdown({ getText }, occurrence, now) {
  const { scale, count } = getCountdown(occurrence, now);
  return getText(`countdown.${scale}`, { count });
}

/** Returns text such as "Turns 27" or "10th anniversary", or null if no age is shown. */
export function formatAge({ getText, formatOrdinal }, occurrence, today) {
  const age = getAge(occurrence);
  if (age === null) return null;
  const { category } = occurrence.event;
  const isPastBirthday = category === 'birthday' && occurrence.date < today;
  return getText(isPastBirthday ? 'age.pastBirthday' : `age.${category}`, {
    count: age.yearCount,
    ordinal: formatOrdinal(age.yearCount),
  });
}

/** Returns the occurrence's date in `dateFormat`, followed by its time if it has one. */
export function formatOccurrenceDate(translator, { event, date }, dateFormat) {
  const dateText = translator.formatDate(date, dateFormat);
  if (event.time === null) return dateText;
  return translator.getText('time.withDate', {
    date: dateText,
    time: translator.formatTime(event.time),
  });
}

/** Returns the short date format, with the year only if `date` is not in the year of `today`. */
export function selectShortDateFormat(date, today) {
  return splitDate(date).year === splitDate(today).year ? 'short' : 'shortWithYear';
}

export function formatRepeat({ getText }, { repeat, intervalN, intervalUnit }) {
  if (repeat !== 'custom') return getText(`repeat.${repeat}`);
  return getText(`repeat.every.${intervalUnit}`, { count: intervalN });
}

export function formatReminder({ getText }, { kind, days }) {
  return getText(`reminder.${kind}`, { count: days });
}

/** Returns text such as "Tomorrow, 09:00" for the instant `timestamp`. */
export function formatInstant({ getText, formatDate, formatTime }, timestamp, today) {
  const date = getLocalDate(timestamp);
  const relativeDayKey = ['countdown.today', 'countdown.tomorrow'][countDays(today, date)];
  return getText('time.instant', {
    date: relativeDayKey
      ? getText(relativeDayKey)
      : formatDate(date, selectShortDateFormat(date, today)),
    time: formatTime(getLocalTime(timestamp)),
  });
}
