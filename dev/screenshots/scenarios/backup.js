import { serializeBackup } from '../../../src/domain/backup/backupFile';
import { DAY_MS } from '../../../src/domain/dates/calendarDate';
import { SETTING_DEFAULTS } from '../../../src/store/settings';
import { createTestRecord } from '../../../test/support/factories';
import { PREVIEW_NOW } from '../../browser/previewBrowser';
import { createSampleData } from '../../data/sampleData';
import { clickControl, LONG_TITLE } from '../actions';

const BACKUP_URL = '/settings/backup';
const CREATED_AT = PREVIEW_NOW - 9 * DAY_MS;
const [SAM, LANA, ...OTHER_EVENTS] = createSampleData(PREVIEW_NOW).events;

/** Against these events, the backup updates Sam, brings back Lana and adds the others. */
const LOCAL_EVENTS = [
  { ...SAM, title: 'Sam' },
  { ...LANA, deleted: true, updatedAt: PREVIEW_NOW },
];

function createBackupText(settings) {
  const events = [
    { ...SAM, updatedAt: CREATED_AT, giftIdeas: [{ id: 'scarf', text: 'Scarf' }] },
    LANA,
    { id: 'long', title: LONG_TITLE },
    ...OTHER_EVENTS,
  ];
  const records = events.map((event) =>
    createTestRecord({ ...event, reminders: [{ id: `${event.id}-reminder` }] }),
  );
  return serializeBackup(records, { ...SETTING_DEFAULTS, ...settings }, CREATED_AT);
}

/** Chooses a file that holds `text`, and then runs `continueScenario(page, getText)`. */
function createRestoreScenario(text, continueScenario) {
  return {
    url: BACKUP_URL,
    config: { events: LOCAL_EVENTS },
    async prepareScreen(page, getText) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        clickControl(page, getText('backup.choose.label')),
      ]);
      const buffer = Buffer.from(text);
      await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
      await continueScenario?.(page, getText);
    },
  };
}

function confirmRestore(page, getText) {
  return clickControl(page, getText('restore.confirm'));
}

export const SCENARIOS = {
  'backup-overview': { url: BACKUP_URL },
  'backup-empty': { url: BACKUP_URL, config: { events: [] } },
  'backup-unreadable': { url: BACKUP_URL, config: { storageEntries: [['event/broken', '{']] } },
  'backup-refused': createRestoreScenario(createBackupText().slice(0, 200)),
  'restore-preview': createRestoreScenario(createBackupText()),
  'restore-preferences': createRestoreScenario(
    createBackupText({ theme: 'dark', defaultReminderTime: '08:30', widgetEventId: 'lana' }),
  ),
  'restore-progress': createRestoreScenario(createBackupText(), async (page, getText) => {
    await page.evaluate('previewServices.storage.setItems = () => new Promise(() => {}); null');
    await confirmRestore(page, getText);
  }),
  'restore-failed': createRestoreScenario(createBackupText(), async (page, getText) => {
    await page.getByText(getText('restore.mergeNote')).waitFor();
    await page.evaluate('previewServices.storage.isFailing = true');
    await confirmRestore(page, getText);
  }),
  'restore-complete': createRestoreScenario(
    createBackupText({ defaultReminderTime: '08:30' }),
    confirmRestore,
  ),
  'restore-unneeded': createRestoreScenario(
    serializeBackup([createTestRecord(SAM)], SETTING_DEFAULTS, CREATED_AT),
  ),
};
