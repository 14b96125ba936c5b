import seedrandom from 'seedrandom/lib/alea';

import { addDays, splitDate } from '../../src/domain/dates/calendarDate';
import { getLocalDate, joinTime } from '../../src/domain/dates/localTime';

const FIRST_NAMES = ['Sam', 'Lana', 'Aram', 'Zoë', 'Omar', 'Nora', 'أحمد', 'ليلى', 'هێمن', 'ژیان'];
const LAST_NAMES = ['Karim', 'Miller', 'García', 'Aziz', 'Chen', 'الحسن', 'مەحموود', 'Okafor'];

/**
 * Returns `eventCount` events with their reminders and gift ideas, the same for the same `seed`:
 * 60% yearly, 20% one-time, 10% monthly and 10% custom.
 */
export function generateDataSet({ eventCount, seed, now }) {
  const getRandom = seedrandom(seed);
  const pickInteger = (min, max) => min + Math.floor(getRandom() * (max - min + 1));
  const pickItem = (items) => items[pickInteger(0, items.length - 1)];
  const pickDate = (minOffset, maxOffset) =>
    addDays(getLocalDate(now), pickInteger(minOffset, maxOffset));

  function pickSchedule() {
    const decile = pickInteger(1, 10);
    if (decile <= 6) {
      const date = pickDate(-30_000, -400);
      const category = decile <= 5 ? 'birthday' : 'anniversary';
      return { category, repeat: 'yearly', date, originYear: splitDate(date).year };
    }

    const schedule = {
      category: pickItem(['wedding', 'work', 'holiday', 'other']),
      date: pickDate(-700, 500),
      time: pickItem([null, joinTime({ hour: pickInteger(0, 23), minute: pickInteger(0, 59) })]),
    };
    if (decile <= 9) return { ...schedule, repeat: decile === 9 ? 'monthly' : 'once' };
    return {
      ...schedule,
      repeat: 'custom',
      intervalN: pickInteger(1, 12),
      intervalUnit: pickItem(['day', 'week', 'month']),
    };
  }

  const events = Array.from({ length: eventCount }, (_, index) => ({
    id: `generated-${index}`,
    title: `${pickItem(FIRST_NAMES)} ${pickItem(LAST_NAMES)} ${index + 1}`,
    note: pickItem([null, null, null, 'Call in the morning, before the family arrives.']),
    ...pickSchedule(),
  }));

  return {
    events,
    reminders: events.flatMap(({ id }) =>
      ['sameDay', 'dayBefore', 'weekBefore']
        .slice(0, pickItem([1, 1, 2, 3]))
        .map((kind) => ({ eventId: id, kind })),
    ),
    giftIdeas: events
      .filter(() => getRandom() < 0.2)
      .map(({ id }) => ({ eventId: id, text: 'A good book' })),
  };
}
