import { clickControl, scrollToText } from '../actions';

const url = '/settings';

function createSheetScenario(labelKey) {
  return { url, prepareScreen: (page, getText) => clickControl(page, getText(labelKey)) };
}

function failScheduling() {
  const { notifier, system } = window.previewServices;
  notifier.scheduleNotifications = () => Promise.reject(new Error('Simulated scheduling failure'));
  system.emitForeground();
}

export const SCENARIOS = {
  'settings-top': { url },
  'settings-bottom': {
    url,
    prepareScreen: (page, getText) => scrollToText(page, getText('about.title')),
  },
  'settings-sheet-language': createSheetScenario('settings.language'),
  'settings-sheet-theme': createSheetScenario('settings.theme'),
  'settings-sheet-reminder-time': createSheetScenario('settings.defaultReminderTime'),
  'settings-notifications-denied': { url, config: { permissions: { notifications: 'denied' } } },
  'settings-notifications-undetermined': {
    url,
    config: { permissions: { notifications: 'undetermined' } },
  },
  'settings-notifications-failed': { url, prepareScreen: (page) => page.evaluate(failScheduling) },
  'settings-about': { url: '/settings/about' },
  'settings-about-credits': {
    url: '/settings/about',
    prepareScreen: (page, getText) => scrollToText(page, getText('about.credits')),
  },
};
