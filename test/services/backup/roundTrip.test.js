import * as fc from 'fast-check';

import { parseBackup } from '../../../src/domain/backup/backupFile';
import { addDays } from '../../../src/domain/dates/calendarDate';
import { CATEGORIES } from '../../../src/domain/events/categories';
import { listLiveRecords, listRows } from '../../../src/domain/events/records';
import { getOffsetHours, PRESET_REMINDER_KINDS } from '../../../src/domain/events/reminders';
import * as schemas from '../../../src/domain/events/schemas';
import { planRestore, restoreBackup, shareBackup } from '../../../src/services/backup';
import { eraseAllData } from '../../../src/services/eraseData';
import { pickTextFile } from '../../../src/services/pickTextFile';
import { captureBackup } from '../../support/backups';
import { startRuntime } from '../../support/startRuntime';

const PARAMETERS = { seed: 7, numRuns: 60 };

function createTextArbitrary(maxLength) {
  return fc.string({ unit: 'binary', maxLength }).filter((text) => text.trim() !== '');
}

/** Few ids and timestamps, so that two data sets share rows and sometimes tie. */
const rowArbitraries = {
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
  updatedAt: fc.integer({ min: 1, max: 4 }).map((offset) => Date.parse('2027-01-01') + offset),
  deleted: fc.constantFrom(false, false, true),
};

const reminderArbitrary = fc.oneof(
  fc.record({ ...rowArbitraries, kind: fc.constantFrom(...PRESET_REMINDER_KINDS) }),
  fc.record({
    ...rowArbitraries,
    kind: fc.constant('customDays'),
    days: fc.integer({ min: 1, max: 9 }),
  }),
);

const giftIdeaArbitrary = fc.record({
  ...rowArbitraries,
  text: createTextArbitrary(200),
  bought: fc.boolean(),
});

const eventArbitrary = fc
  .record({
    ...rowArbitraries,
    title: createTextArbitrary(80),
    date: fc.nat(100_000).map((dayCount) => addDays('1900-01-01', dayCount)),
    time: fc.constantFrom(null, '00:00', '23:59'),
    category: fc.constantFrom(...CATEGORIES),
    repeat: fc.constantFrom(...schemas.REPEATS),
    intervalN: fc.integer({ min: 1, max: 999 }),
    intervalUnit: fc.constantFrom(...schemas.INTERVAL_UNITS),
    note: fc.option(createTextArbitrary(1000)),
    originYear: fc.constantFrom(null, 1900),
    contactId: fc.option(fc.string()),
    reminders: fc.uniqueArray(reminderArbitrary, { selector: getOffsetHours, maxLength: 5 }),
    giftIdeas: fc.uniqueArray(giftIdeaArbitrary, { selector: (row) => row.id }),
  })
  .map((event) => ({
    ...event,
    reminders: event.reminders
      .filter(({ kind }) => kind !== 'hourBefore' || event.time !== null)
      .map((row) => ({ ...row, id: `${event.id}-${row.kind}-${getOffsetHours(row)}` })),
    giftIdeas: event.giftIdeas.map((row) => ({ ...row, id: `${event.id}-${row.id}` })),
  }));

const dataArbitrary = fc.record({
  events: fc.uniqueArray(eventArbitrary, { selector: (event) => event.id }),
  settings: fc.record({
    language: fc.constantFrom(...schemas.LANGUAGE_SETTINGS),
    theme: fc.constantFrom(...schemas.THEME_SETTINGS),
    defaultReminderTime: fc.constantFrom('09:00', '21:45'),
  }),
});

function getLiveRowsById({ stores }) {
  const rows = listLiveRecords(stores.events.getState().records).flatMap(listRows);
  return new Map(rows.filter((row) => !row.deleted).map((row) => [row.id, row]));
}

test('back up, erase and restore gives the same data after a restart', async () => {
  const property = fc.asyncProperty(dataArbitrary, async (data) => {
    const widgetEventId = data.events.find((event) => !event.deleted)?.id ?? null;
    const settings = { ...data.settings, widgetEventId };
    const runtime = await startRuntime({ ...data, settings });
    const { files, storage } = runtime.services;
    const expectedRows = getLiveRowsById(runtime);

    await shareBackup(runtime);
    files.pickedFile = files.sharedFile;
    await eraseAllData(runtime, { includesICloud: false });
    await restoreBackup(runtime, parseBackup((await pickTextFile({ files })).text));

    const restartedRuntime = await startRuntime({ storage });
    expect(getLiveRowsById(restartedRuntime)).toEqual(expectedRows);
    expect(restartedRuntime.stores.settings.getState()).toMatchObject(settings);
  });

  await fc.assert(property, PARAMETERS);
});

/** Runs `checkProperty(runtime, backup)` on devices whose data overlaps the backup's. */
function assertMergeProperty(checkProperty) {
  const property = fc.asyncProperty(dataArbitrary, dataArbitrary, async (localData, backupData) => {
    const backup = await captureBackup(await startRuntime(backupData));
    await checkProperty(await startRuntime({ events: localData.events }), backup);
  });
  return fc.assert(property, PARAMETERS);
}

test('a second restore has nothing to change', async () => {
  await assertMergeProperty(async (runtime, backup) => {
    await restoreBackup(runtime, backup);

    expect(await planRestore(runtime, backup)).toEqual({ changes: [], preferences: {} });
  });
});

test('a restore deletes no row', async () => {
  await assertMergeProperty(async (runtime, backup) => {
    const previousIds = [...getLiveRowsById(runtime).keys()];

    await restoreBackup(runtime, backup);

    expect([...getLiveRowsById(runtime).keys()]).toEqual(expect.arrayContaining(previousIds));
  });
});
