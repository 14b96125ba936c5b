import { dragTouch } from '../../browser/touch';
import { clickControl, LONG_TITLE, scrollToText } from '../actions';

const PAST_EVENTS = [
  { title: 'Stand-up', category: 'work', date: '2027-01-09', time: '08:30' },
  { title: 'Yearly review', category: 'work', date: '2027-01-06', time: '10:30' },
  { title: 'Trip to Istanbul', category: 'holiday', date: '2026-11-29' },
  { title: 'زفاف هناء', category: 'wedding', date: '2026-09-17' },
  { title: LONG_TITLE, category: 'birthday', date: '2026-05-02', originYear: 1926 },
];

/** Swipes the card of `title` towards the start edge, by `widthRatio` of the screen's width. */
async function swipeCard(page, title, widthRatio) {
  const directionSign = (await page.locator('html').getAttribute('dir')) === 'rtl' ? 1 : -1;
  await dragTouch(page.getByRole('button', { name: title }), {
    deltaX: directionSign * widthRatio * page.viewportSize().width,
  });
}

export const SCENARIOS = {
  'all-empty': { url: '/all', config: { events: [] } },
  'all-list': { url: '/all' },
  'all-past-last': {
    url: '/all',
    config: { events: [{ title: 'Passport expires', date: '2028-06-12' }, ...PAST_EVENTS] },
    prepareScreen: (page) => scrollToText(page, 'Stand-up'),
  },
  'all-search': {
    url: '/all',
    prepareScreen: (page, getText) => page.getByLabel(getText('all.search')).fill('la'),
  },
  'all-category': {
    url: '/all',
    prepareScreen: (page, getText) => clickControl(page, getText('category.birthday'), 'radio'),
  },
  'all-no-match': {
    url: '/all',
    prepareScreen: (page, getText) => page.getByLabel(getText('all.search')).fill('Dentist'),
  },
  'past-empty': { url: '/past', config: { events: [] } },
  'past-list': { url: '/past', config: { events: PAST_EVENTS } },
  'past-swiped-open': {
    url: '/past',
    config: { events: PAST_EVENTS },
    prepareScreen: (page) => swipeCard(page, 'Yearly review', 0.3),
  },
  'past-undo': {
    url: '/past',
    config: { events: PAST_EVENTS },
    async prepareScreen(page, getText) {
      await swipeCard(page, 'Yearly review', 0.8);
      await page.getByRole('button', { name: getText('past.undo') }).waitFor();
    },
  },
};
