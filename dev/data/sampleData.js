import { addDays, addMonths, splitDate } from '../../src/domain/dates/calendarDate';
import { getLocalDate } from '../../src/domain/dates/localTime';

/** Returns a family's dates, placed relative to `now`. */
export function createSampleData(now) {
  const getDate = (dayOffset) => addDays(getLocalDate(now), dayOffset);

  function createYearlyFields(category, dayOffset, yearCount) {
    const date = addMonths(getDate(dayOffset), -12 * yearCount);
    return { category, repeat: 'yearly', date, originYear: splitDate(date).year };
  }

  const events = [
    { id: 'sam', title: "Sam's birthday", ...createYearlyFields('birthday', 1, 27) },
    {
      id: 'lana',
      title: 'Lana & Aram',
      note: 'Dinner at the place by the citadel. Ask for the terrace.',
      ...createYearlyFields('anniversary', 5, 10),
    },
    { id: 'launch', title: 'Product launch', category: 'work', date: getDate(12), time: '14:00' },
    { id: 'dad', title: 'Dad', ...createYearlyFields('birthday', 19, 69) },
    { id: 'rent', title: 'Rent', category: 'other', date: getDate(22), repeat: 'monthly' },
    { id: 'newroz', title: 'Newroz', category: 'holiday', date: '2020-03-21', repeat: 'yearly' },
    { id: 'hana', title: 'زفاف هناء', category: 'wedding', date: getDate(96), time: '18:30' },
    { id: 'mother', title: 'دایە گیان', ...createYearlyFields('birthday', 140, 64) },
    { id: 'passport', title: 'Passport expires', category: 'other', date: getDate(520) },
    { id: 'review', title: 'Yearly review', category: 'work', date: getDate(-3), time: '10:30' },
    { id: 'trip', title: 'Trip to Istanbul', category: 'holiday', date: getDate(-41) },
  ];

  return {
    events,
    reminders: [
      ...events.map(({ id }) => ({ eventId: id, kind: 'sameDay' })),
      { eventId: 'launch', kind: 'hourBefore' },
      { eventId: 'dad', kind: 'weekBefore' },
    ],
    giftIdeas: [
      { eventId: 'sam', text: 'Film camera', bought: true, createdAt: now - 2 },
      { eventId: 'sam', text: 'Trail running socks', createdAt: now - 1 },
    ],
  };
}
