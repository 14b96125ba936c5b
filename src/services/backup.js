import { AppError } from '../domain/AppError';
import { PREFERENCE_NAMES, serializeBackup } from '../domain/backup/backupFile';
import { planRecordChanges, resolveRecordIds } from '../domain/backup/backupMerge';
import { getLocalDate } from '../domain/dates/localTime';
import { assertEventCapacity, listLiveRecords } from '../domain/events/records';
import { MAX_FILE_BYTE_COUNT, MAX_FILE_MEGABYTES } from '../domain/limits';
import { SETTING_KEY_PREFIX } from '../store/storageKeys';

/** Opens the share sheet with a backup file. Rejects if a restore would refuse that file. */
export async function shareBackup({ services, stores }) {
  const now = services.clock.getNow();
  const liveRecords = listLiveRecords(stores.events.getState().records);
  const text = serializeBackup(liveRecords, stores.settings.getState(), now);

  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new AppError(
      `Backup byteCount ${byteCount} exceeds ${MAX_FILE_BYTE_COUNT}`,
      'backupErrors.tooLarge',
      { limit: MAX_FILE_MEGABYTES },
    );
  }

  const name = `yadgar-backup-${getLocalDate(now)}.json`;
  await services.files.shareTextFile({ name, text, mimeType: 'application/json' });
}

function planEventChanges({ services, stores }, backup) {
  const eventState = stores.events.getState();
  const changes = planRecordChanges(backup.records, eventState, services.clock.getNow());
  assertEventCapacity(eventState.records, changes.filter(({ kind }) => kind !== 'updated').length);
  return changes;
}

function resolveWidgetEventId({ records, preferences }, eventState) {
  const pinnedRecord = records.find(({ event }) => event.id === preferences.widgetEventId);
  return pinnedRecord === undefined ? null : resolveRecordIds(pinnedRecord, eventState).event.id;
}

/** Preferences have no `updatedAt`. One that is in storage was chosen on this device, and stays. */
async function planPreferenceChanges({ services, stores }, backup) {
  const keys = PREFERENCE_NAMES.map((name) => SETTING_KEY_PREFIX + name);
  const storedValues = new Map(await services.storage.getItems(keys));
  const settings = stores.settings.getState();
  const widgetEventId = resolveWidgetEventId(backup, stores.events.getState());

  return Object.fromEntries(
    Object.entries({ ...backup.preferences, widgetEventId })
      .filter(([name]) => storedValues.get(SETTING_KEY_PREFIX + name) === null)
      .filter(([name, value]) => value !== settings[name]),
  );
}

/**
 * Resolves to `{ changes, preferences }`, which `restoreBackup` would store now. Rejects with an
 * `AppError` if the merged data would exceed a limit.
 */
export async function planRestore(runtime, backup) {
  return {
    changes: planEventChanges(runtime, backup),
    preferences: await planPreferenceChanges(runtime, backup),
  };
}

/**
 * Merges `backup`, and resolves to the stored records. It plans again, since sync can change the
 * data after a preview. After a rejection, another call stores the rest.
 */
export async function restoreBackup(runtime, backup, onProgress) {
  const { events, settings } = runtime.stores;
  const getChangedRecords = () => planEventChanges(runtime, backup).map(({ record }) => record);
  const storedRecords = await events.getState().updateRecords(getChangedRecords, onProgress);

  await settings.getState().updateSettings(await planPreferenceChanges(runtime, backup));
  return storedRecords;
}
