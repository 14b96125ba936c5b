import { clickControl, LONG_TITLE, scrollToText } from '../actions';

const LONG_EVENT = {
  id: 'long',
  title: LONG_TITLE,
  date: '2027-01-09',
  note: 'Order the cake a week ahead, and ask who needs a lift from the station. '.repeat(12),
};

export const SCENARIOS = {
  'detail-birthday': { url: '/event/sam' },
  'detail-anniversary-milestone': { url: '/event/lana' },
  'detail-wedding': { url: '/event/hana' },
  'detail-work-timed': { url: '/event/launch' },
  'detail-holiday-past': { url: '/event/trip' },
  'detail-other-today-no-reminders': { url: '/event/long', config: { events: [LONG_EVENT] } },
  'detail-long-note': {
    url: '/event/long',
    config: { events: [LONG_EVENT] },
    prepareScreen: (page, getText) => scrollToText(page, getText('editor.note')),
  },
  'detail-delete-dialog': {
    url: '/event/sam',
    prepareScreen: (page, getText) => clickControl(page, getText('detail.deleteEvent')),
  },
  'detail-not-found': { url: '/event/unknown' },
};
