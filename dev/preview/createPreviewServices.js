import { createFakeICloudAccount } from '../../test/fakes/iCloudAccount';
import { createFakeServices } from '../../test/fakes/services';
import { createStorageEntries } from '../../test/fakes/storage';
import { generateDataSet } from '../data/generateDataSet';
import { SAMPLE_CONTACTS } from '../data/sampleContacts';
import { createSampleData } from '../data/sampleData';
import { browserFiles } from './browserFiles';
import { browserSharing } from './browserSharing';
import { createBrowserStorage } from './browserStorage';
import { browserToast } from './browserToast';
import { readPanelOptions } from './panelOptions';

const ICLOUD_ZONE_KEY = 'previewICloudZone';
const DATA_SETS = {
  sample: () => createSampleData(Date.now()),
  empty: () => ({}),
  '5,000 events': () => generateDataSet({ eventCount: 5000, seed: 1, now: Date.now() }),
};

function getBrowserLocaleInfo() {
  const locale = new Intl.Locale(navigator.language).maximize();
  const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTags: navigator.languages,
    regionCode: locale.region,
    timeZone,
    uses24HourClock: !hour12,
    // Firefox has no `getWeekInfo`.
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
  };
}

function createPersistentICloudAccount() {
  const exportedZone = JSON.parse(localStorage.getItem(ICLOUD_ZONE_KEY));
  const account = createFakeICloudAccount({ exportedZone });
  window.addEventListener('pagehide', () => {
    // If the zone exceeds the quota, no zone is safer than an outdated one.
    localStorage.removeItem(ICLOUD_ZONE_KEY);
    localStorage.setItem(ICLOUD_ZONE_KEY, JSON.stringify(account.exportZone()));
  });
  return account;
}

/** Returns the equivalent of `window.previewConfig` for the panel's options. */
export function createPanelConfig() {
  const { data, fontScale, iCloud, ...permissions } = readPanelOptions();
  return {
    contacts: SAMPLE_CONTACTS,
    fontScale: Number(fontScale),
    iCloud,
    iCloudAccount: createPersistentICloudAccount(),
    permissions,
    safeArea: window.frameElement ? { top: 44, bottom: 28 } : undefined,
    storage: createBrowserStorage(() => createStorageEntries(DATA_SETS[data]())),
  };
}

/** The fakes, with the browser's own locale, files and console. */
export function createPreviewServices(config) {
  const services = createFakeServices(config);
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') services.system.emitForeground();
  });
  services.locale.getLocaleInfo = getBrowserLocaleInfo;

  return {
    ...services,
    files: browserFiles,
    logger: { logError: (error) => console.error(error) },
    sharing: browserSharing,
    toast: browserToast,
  };
}
