import { planRestore, restoreBackup, shareBackup } from '../../../src/services/backup';
import { captureBackup, createBackup } from '../../support/backups';
import { flushTasks, startRuntime } from '../../support/startRuntime';
import {
  advanceDays,
  deleteRow,
  editRow,
  getRecord,
  listTitles,
  setSyncEnabled,
  startSyncedDevices,
  syncDevices,
} from '../../support/syncDevices';

const SAM = { id: 'sam', title: 'Sam', reminders: [{ id: 'day' }], giftIdeas: [{ id: 'book' }] };

describe('backing up', () => {
  test('shares a JSON file named after the local date', async () => {
    const runtime = await startRuntime({ events: [SAM] });

    await shareBackup(runtime);

    expect(runtime.services.files.sharedFile).toMatchObject({
      name: 'yadgar-backup-2027-01-09.json',
      mimeType: 'application/json',
    });
  });

  test('omits deleted events', async () => {
    const runtime = await startRuntime({ events: [{ deleted: true }] });

    expect((await captureBackup(runtime)).records).toEqual([]);
  });

  test('refuses to write a file too large to restore', async () => {
    const runtime = await startRuntime({ events: Array(5000).fill({ note: '🎂'.repeat(1000) }) });

    await expect(shareBackup(runtime)).rejects.toMatchObject({ textKey: 'backupErrors.tooLarge' });
  });
});

describe('restoring events', () => {
  test('a preview writes nothing', async () => {
    const runtime = await startRuntime();

    await planRestore(runtime, createBackup([SAM], { theme: 'dark' }));

    expect(runtime.services.storage.items.size).toBe(0);
  });

  test('several write batches cause one reschedule', async () => {
    const runtime = await startRuntime();
    const { notifier } = runtime.services;
    notifier.scheduleCount = 0;

    await restoreBackup(runtime, createBackup(Array(450).fill({ reminders: [{}] })));
    await flushTasks();

    expect(notifier.scheduleCount).toBe(1);
  });

  test('a retry after a failed batch stores only the rest', async () => {
    const runtime = await startRuntime();
    const { storage } = runtime.services;
    const backup = createBackup(Array(450).fill({}));
    const failNextWrite = () => (storage.isFailing = true);
    await expect(restoreBackup(runtime, backup, failNextWrite)).rejects.toThrow();
    storage.isFailing = false;

    expect(await restoreBackup(runtime, backup)).toHaveLength(250);
  });

  test('a total past the event limit is refused, and nothing is stored', async () => {
    const runtime = await startRuntime({ events: [SAM] });

    await expect(
      restoreBackup(runtime, createBackup(Array(10_000).fill({}))),
    ).rejects.toMatchObject({ textKey: 'errors.eventLimit' });
    expect(listTitles(runtime)).toEqual(['Sam']);
  });
});

describe('restoring preferences', () => {
  test('keeps those chosen on this device and sets the others', async () => {
    const runtime = await startRuntime({ settings: { theme: 'system' } });

    await restoreBackup(runtime, createBackup([], { theme: 'dark', defaultReminderTime: '07:30' }));

    expect(runtime.stores.settings.getState()).toMatchObject({
      theme: 'system',
      defaultReminderTime: '07:30',
    });
  });

  test('does not turn sync on', async () => {
    const { phone } = await startSyncedDevices();
    const runtime = await startRuntime();

    await restoreBackup(runtime, await captureBackup(phone));

    expect(runtime.stores.settings.getState().syncEnabled).toBe(false);
  });

  test('ignores a widget event that the backup lacks', async () => {
    const plan = await planRestore(
      await startRuntime(),
      createBackup([], { widgetEventId: 'sam' }),
    );

    expect(plan.preferences).toEqual({});
  });
});

describe('restoring an event whose stored value is unreadable', () => {
  const UNREADABLE_VALUE = '{"version":2}';

  async function restoreOverUnreadableValue() {
    const runtime = await startRuntime({ storageEntries: [['event/sam', UNREADABLE_VALUE]] });
    await restoreBackup(runtime, createBackup([SAM], { widgetEventId: 'sam' }));
    return runtime;
  }

  test('adds a copy with its reminders and gift ideas', async () => {
    const runtime = await restoreOverUnreadableValue();

    expect(getRecord(runtime, 'copy-sam')).toMatchObject({
      event: { title: 'Sam' },
      reminders: [{ id: 'copy-day', eventId: 'copy-sam' }],
      giftIdeas: [{ id: 'copy-book', eventId: 'copy-sam' }],
    });
  });

  test('leaves the stored value untouched', async () => {
    const { services } = await restoreOverUnreadableValue();

    expect(services.storage.items.get('event/sam')).toBe(UNREADABLE_VALUE);
  });

  test('pins the widget to the copy', async () => {
    const { stores } = await restoreOverUnreadableValue();

    expect(stores.settings.getState().widgetEventId).toBe('copy-sam');
  });

  test('adds no second copy after an edit and a restart', async () => {
    const runtime = await restoreOverUnreadableValue();
    await editRow(runtime, 'copy-sam', { title: 'Samuel' });
    const restartedRuntime = await startRuntime({ storage: runtime.services.storage });

    await restoreBackup(restartedRuntime, createBackup([SAM]));

    expect(listTitles(restartedRuntime)).toEqual(['Samuel']);
  });
});

describe('restoring with sync', () => {
  test.each([1, 31])('an event deleted %i days ago returns on both devices', async (dayCount) => {
    const { phone, tablet } = await startSyncedDevices([SAM]);
    const backup = await captureBackup(phone);
    await deleteRow(tablet, 'sam');
    await syncDevices(tablet, phone);
    advanceDays(dayCount);
    await syncDevices(phone, tablet);

    await restoreBackup(phone, backup);
    await syncDevices(phone, tablet);

    expect([listTitles(phone), listTitles(tablet)]).toEqual([['Sam'], ['Sam']]);
  });

  test('an old backup on a new device does not undo a newer edit in iCloud', async () => {
    const { account, phone } = await startSyncedDevices([SAM]);
    const backup = await captureBackup(phone);
    await editRow(phone, 'sam', { title: 'Samuel' });
    await syncDevices(phone);
    const newPhone = await startRuntime({ iCloudAccount: account });

    await restoreBackup(newPhone, backup);
    await setSyncEnabled(newPhone, true);

    expect(listTitles(newPhone)).toEqual(['Samuel']);
  });
});
