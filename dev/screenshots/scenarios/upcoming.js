import { LONG_TITLE } from '../actions';

const BIRTHDAY = { category: 'birthday', repeat: 'yearly', originYear: 1927 };

export const SCENARIOS = {
  'upcoming-many': {},
  'upcoming-empty': { config: { events: [] } },
  'upcoming-none-within-year': { config: { events: [{ date: '2030-01-01' }] } },
  'upcoming-one': {
    config: { events: [{ title: 'Newroz', category: 'holiday', date: '2027-03-21' }] },
  },
  'upcoming-today': {
    config: {
      events: [
        { title: 'Grandma', date: '2027-01-09', ...BIRTHDAY },
        { title: 'Dinner with Dilan', date: '2027-01-09', time: '19:30' },
        { title: 'Stand-up', category: 'work', date: '2027-01-09', time: '10:45' },
      ],
    },
  },
  'upcoming-alerts-off': { config: { permissions: { notifications: 'denied' } } },
  'upcoming-long-title': {
    config: {
      events: ['2027-01-30', '2027-11-02'].map((date) => ({
        title: LONG_TITLE,
        date,
        ...BIRTHDAY,
      })),
    },
  },
};
