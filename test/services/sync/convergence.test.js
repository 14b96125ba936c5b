import * as fc from 'fast-check';

import { indexById, listRows } from '../../../src/domain/events/records';
import { getSyncStatus, listRemoteRecords } from '../../support/syncDevices';
import {
  ACTIONS,
  createSimulation,
  DEVICE_COUNT,
  FAULTS,
  listDeviceRows,
  listUnsentRows,
} from '../../support/syncSimulation';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 100);
const TIMEOUT_PER_HISTORY_MS = 1000;

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const syncCommand = fc.record({ action: fc.constant('sync'), deviceIndex });
const actionCommand = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  deviceIndex,
  value: fc.nat(59),
});
const faultySyncCommand = fc.record({
  deviceIndex,
  fault: fc.constantFrom(...Object.keys(FAULTS)),
  requestName: fc.constantFrom('getManifest', 'pullChanges', 'pushChanges', 'pushChanges'),
  skipCount: fc.constantFrom(0, 0, 1),
  otherCommand: fc.oneof(actionCommand, syncCommand),
});
const history = fc.array(
  fc.oneof(
    { arbitrary: actionCommand, weight: 6 },
    { arbitrary: syncCommand, weight: 1 },
    { arbitrary: faultySyncCommand, weight: 2 },
  ),
  { maxLength: 80, size: 'max' },
);

/** Every history starts with two events and a gift idea on all devices. */
const INITIAL_COMMANDS = [
  ...['addEvent', 'addEvent', 'addGiftIdea'].map((action) => ({
    action,
    deviceIndex: 0,
    value: 0,
  })),
  ...[0, 1, 2].map((index) => ({ action: 'sync', deviceIndex: index })),
];

/** Records every version of a row that a device writes, without the merge code. */
function createModel() {
  const newestVersionsById = new Map();
  const deletedIds = new Set();
  const restorableIds = new Set();
  const purgeableIds = new Set();

  function recordVersion(row) {
    const versions = [...(newestVersionsById.get(row.id) ?? []), row];
    const updatedAt = Math.max(...versions.map((version) => version.updatedAt));
    const newestVersions = versions.filter((version) => version.updatedAt === updatedAt);
    newestVersionsById.set(row.id, [...new Set(newestVersions)]);
    if (row.deleted) deletedIds.add(row.id);
  }

  function recordAction(action, devices) {
    const unsentRows = devices.flatMap(listUnsentRows);
    unsentRows.forEach(recordVersion);
    if (action !== 'advanceMonth') return;

    deletedIds.forEach((id) => purgeableIds.add(id));
    // An edit that stays unsent for over 30 days has no tombstone left to be compared with.
    unsentRows.filter((row) => !row.deleted).forEach((row) => restorableIds.add(row.id));
  }

  function expectNewestVersions(finalRows) {
    for (const [id, versions] of newestVersionsById) {
      // The purge of an event takes its child rows with it.
      if (purgeableIds.has(versions[0].eventId)) continue;

      const liveRow = finalRows.find((row) => row.id === id && !row.deleted);
      const liveVersions = versions.filter((version) => !version.deleted);
      if (liveVersions.length > 0) expect(liveVersions).toContainEqual(liveRow);
      else if (!restorableIds.has(id)) expect(liveRow).toBeUndefined();
    }
  }

  return { recordAction, expectNewestVersions };
}

async function checkHistory(commands) {
  const model = createModel();
  const simulation = await createSimulation(model.recordAction);

  for (const command of [...INITIAL_COMMANDS, ...commands]) await simulation.runCommand(command);
  await simulation.syncAllDevices();

  const remoteRows = listRemoteRecords(simulation.account).flatMap(listRows);
  model.expectNewestVersions(remoteRows);
  for (const device of simulation.devices) {
    expect(indexById(listDeviceRows(device))).toEqual(indexById(remoteRows));
    expect(listUnsentRows(device)).toEqual([]);
    expect(getSyncStatus(device)).toBe('upToDate');
  }
}

test(
  'three devices converge on the newest version of every row after any history',
  () => fc.assert(fc.asyncProperty(history, checkHistory), { seed: 1, numRuns: HISTORY_COUNT }),
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
