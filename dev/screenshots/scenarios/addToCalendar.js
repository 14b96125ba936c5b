import { clickControl, scrollToText } from '../actions';

/** Presses Add to Calendar, and scrolls to the text at `expectedTextKey`. */
function createScenario(expectedTextKey, config) {
  return {
    url: '/event/sam',
    config,
    async prepareScreen(page, getText) {
      await clickControl(page, getText('exportActions.addToCalendar'));
      await scrollToText(page, getText(expectedTextKey));
    },
  };
}

export const SCENARIOS = {
  'detail-calendar-added': createScenario('exportActions.inCalendar'),
  'detail-calendar-denied': createScenario('addToCalendar.denied.body', {
    permissions: { calendar: 'denied' },
  }),
  'detail-calendar-none-writable': createScenario('addToCalendar.noCalendar.body', {
    hasWritableCalendar: false,
  }),
  'detail-calendar-failed': createScenario('addToCalendar.failed.body', {
    isCalendarFailing: true,
  }),
};
