import { getAge } from '../domain/dates/age';
import { countDays } from '../domain/dates/calendarDate';
import { getLocalDate } from '../domain/dates/localTime';

function formatRelativeDay({ getText, formatDate }, { date, fireAt }) {
  const dayCount = countDays(getLocalDate(fireAt), date);
  if (dayCount <= 0) return getText('alert.today');
  if (dayCount === 1) return getText('alert.tomorrow');
  return getText('alert.later', {
    countdown: getText('countdown.days', { count: dayCount }),
    date: formatDate(date, 'long'),
  });
}

/** Returns a notification body that is true at `alert.fireAt`, such as "Turns 27 today". */
export function formatAlertBody(translator, alert) {
  const { getText, formatOrdinal, formatTime } = translator;
  const { time, category } = alert.event;

  const day = formatRelativeDay(translator, alert);
  const when = time === null ? day : getText('alert.atTime', { day, time: formatTime(time) });

  const age = getAge(alert);
  if (age === null) return when[0].toUpperCase() + when.slice(1);
  return getText(`alert.${category}`, {
    age: age.yearCount,
    ordinal: formatOrdinal(age.yearCount),
    when,
  });
}
