import { SYNC_STATE_KEY } from '../../../src/store/storageKeys';
import { clickControl, scrollToText } from '../actions';

const SYNC_ON = { settings: { syncEnabled: true } };

function createStatusScenario(config) {
  return {
    url: '/settings',
    config,
    prepareScreen: (page, getText) => scrollToText(page, getText('sync.title')),
  };
}

function openEraseDialog(page, getText) {
  return clickControl(page, getText('erase.title'));
}

async function openFinalStep(page, getText) {
  await openEraseDialog(page, getText);
  await clickControl(page, getText('erase.continue'));
}

async function eraseWithICloud(page, getText) {
  await openEraseDialog(page, getText);
  await clickControl(page, getText('erase.scope.iCloud'), 'radio');
  await clickControl(page, getText('erase.continue'));
  // The final step ignores the second half of a double tap.
  await page.waitForTimeout(1000);
  await clickControl(page, getText('erase.confirm'));
}

export const SCENARIOS = {
  'sync-off': createStatusScenario(),
  'sync-unavailable': createStatusScenario({ iCloud: 'unavailable' }),
  'sync-disconnected': createStatusScenario({ ...SYNC_ON, storageEntries: [[SYNC_STATE_KEY, '']] }),
  'sync-syncing': createStatusScenario({ ...SYNC_ON, iCloud: 'slow' }),
  'sync-up-to-date': createStatusScenario(SYNC_ON),
  'sync-incomplete': createStatusScenario({ ...SYNC_ON, storageEntries: [['event/corrupt', '']] }),
  'sync-offline': createStatusScenario({ ...SYNC_ON, iCloud: 'offline' }),
  'sync-full': createStatusScenario({ ...SYNC_ON, iCloud: 'full' }),
  'sync-failed': createStatusScenario({ ...SYNC_ON, iCloud: 'failing' }),
  'erase-first': { url: '/settings', prepareScreen: openEraseDialog },
  'erase-choice': { url: '/settings', config: SYNC_ON, prepareScreen: openEraseDialog },
  'erase-final': { url: '/settings', prepareScreen: openFinalStep },
  'erase-pending': {
    url: '/settings',
    config: { ...SYNC_ON, iCloud: 'slow' },
    prepareScreen: eraseWithICloud,
  },
  'erase-failed': {
    url: '/settings',
    config: { ...SYNC_ON, iCloud: 'offline' },
    prepareScreen: eraseWithICloud,
  },
};
