import { CATEGORIES } from '../../../src/domain/events/categories';
import { toArabicIndicDigits } from '../../../src/domain/text';
import { getStableBox } from '../../browser/touch';
import { clickControl, LONG_TITLE } from '../actions';

const ANNIVERSARY = { category: 'anniversary', repeat: 'yearly', originYear: 2017 };

function createDayEvents(date, eventCount) {
  return Array.from({ length: eventCount }, (_, index) => ({
    title: index === 1 ? LONG_TITLE : `Visit ${index + 1}`,
    category: CATEGORIES[index % CATEGORIES.length],
    date,
  }));
}

async function openDay(page, dayText) {
  await page.getByText(new RegExp(`^(${dayText}|${toArabicIndicDigits(dayText)})$`)).click();
  await getStableBox(page.getByRole('dialog').getByRole('heading'));
}

export const SCENARIOS = {
  'calendar-month': { url: '/calendar' },
  'calendar-empty-month': { url: '/calendar', config: { events: [] } },
  'calendar-many-dots': {
    url: '/calendar',
    config: {
      events: [
        ...createDayEvents('2027-01-09', 4),
        ...createDayEvents('2027-01-13', 3),
        ...createDayEvents('2027-01-14', 6),
        ...createDayEvents('2027-01-15', 5),
      ],
    },
  },
  'calendar-return-to-today': {
    url: '/calendar',
    async prepareScreen(page, getText) {
      for (let index = 0; index < 2; index += 1) {
        await clickControl(page, getText('calendar.previousMonth'));
      }
    },
  },
  'calendar-day-sheet': {
    url: '/calendar',
    config: {
      events: [
        { title: 'Lana & Aram', date: '2017-01-14', ...ANNIVERSARY },
        { title: 'Quarterly review', category: 'work', date: '2027-01-14', time: '10:30' },
      ],
    },
    prepareScreen: (page) => openDay(page, '14'),
  },
  'calendar-empty-day-sheet': { url: '/calendar', prepareScreen: (page) => openDay(page, '13') },
  'calendar-full-day-sheet': {
    url: '/calendar',
    config: { events: createDayEvents('2027-01-14', 300) },
    prepareScreen: (page) => openDay(page, '14'),
  },
};
