import { parseBackup, serializeBackup } from '../../src/domain/backup/backupFile';
import { shareBackup } from '../../src/services/backup';
import { SETTING_DEFAULTS } from '../../src/store/settings';
import { createTestRecord } from './factories';

/** Returns the text of a backup file. Each of `events` has the fields of `createTestRecord`. */
export function createBackupText(events, settings) {
  const records = events.map((event) => createTestRecord(event));
  return serializeBackup(records, { ...SETTING_DEFAULTS, ...settings }, Date.now());
}

export function createBackup(events, settings) {
  return parseBackup(createBackupText(events, settings));
}

/** Backs `runtime` up through the share sheet, and resolves to the parsed file. */
export async function captureBackup(runtime) {
  await shareBackup(runtime);
  return parseBackup(runtime.services.files.sharedFile.text);
}
