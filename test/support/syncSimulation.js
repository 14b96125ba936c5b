/**
 * Three devices on one fake account, for the convergence test. A device is the sync service and its
 * stores alone, and syncs only on a `sync` command, so a history is cheap and reproducible.
 */
import { DAY_MS } from '../../src/domain/dates/calendarDate';
import { addGiftIdea } from '../../src/domain/events/giftIdeas';
import { createEventInput, isRowUnsent, listRows } from '../../src/domain/events/records';
import { SyncError } from '../../src/domain/sync/SyncError';
import { createSyncService } from '../../src/services/sync/syncService';
import { createEventStore } from '../../src/store/events';
import { createSettingsStore } from '../../src/store/settings';
import { createSyncStatusStore } from '../../src/store/syncStatus';
import { createFakeICloudAccount } from '../fakes/iCloudAccount';
import { createFakeServices } from '../fakes/services';
import { interceptRequest, storeRowChanges } from './syncDevices';

export const DEVICE_COUNT = 3;

function listRecords({ stores }) {
  return [...stores.events.getState().records.values()];
}

export function listDeviceRows(device) {
  return listRecords(device).flatMap(listRows);
}

export function listUnsentRows(device) {
  return listRecords(device).flatMap((record) =>
    listRows(record).filter((row) => isRowUnsent(record, row)),
  );
}

async function launchDevice(device) {
  const { services } = device;
  const events = createEventStore(services);
  const settings = createSettingsStore(services);
  await events.getState().loadEvents();
  await settings.getState().loadSettings();
  device.stores = { events, settings, syncStatus: createSyncStatusStore() };
  device.sync = createSyncService(device);
}

function selectItem(items, value) {
  return items[value % items.length];
}

async function changeRow(device, value, isCandidate, changes) {
  const row = selectItem(listDeviceRows(device).filter(isCandidate), value);
  if (row !== undefined) await storeRowChanges(device, row.id, changes);
}

/** Each takes `(device, value)`. `value` is a natural number that selects the details. */
export const ACTIONS = {
  addEvent: ({ stores }) =>
    stores.events.getState().addEvents([createEventInput({ title: 'New', date: '2027-06-01' })]),
  async addGiftIdea(device, value) {
    const eventId = selectItem(listRecords(device), value)?.event.id;
    if (eventId === undefined) return;
    const { updateRecord } = device.stores.events.getState();
    await updateRecord(eventId, (record, context) => addGiftIdea(record, 'New', context));
  },
  editEvent: (device, value) =>
    changeRow(device, value, (row) => 'title' in row && !row.deleted, { title: `${value}` }),
  editGiftIdea: (device, value) =>
    changeRow(device, value, (row) => 'text' in row && !row.deleted, { text: `${value}` }),
  deleteRow: (device, value) => changeRow(device, value, (row) => !row.deleted, { deleted: true }),
  undoDelete: (device, value) => changeRow(device, value, (row) => row.deleted, { deleted: false }),
  setICloudState: ({ services }, value) =>
    services.syncStore.setState(selectItem(['available', 'available', 'offline', 'full'], value)),
  toggleSync: ({ stores, sync }) =>
    stores.settings.getState().syncEnabled ? sync.disableSync() : sync.enableSync(),
  skewClock({ services }, value) {
    services.clock.offsetMs = selectItem([0, 1, -1000, DAY_MS, -DAY_MS], value);
  },
  advanceSecond: () => jest.setSystemTime(Date.now() + 1000),
  advanceMonth: () => jest.setSystemTime(Date.now() + 35 * DAY_MS),
  expireTokens: ({ services }) => services.syncStore.account.expireTokens(),
  restart: launchDevice,
  sync: (device) => device.sync.syncNow(),
};

/** What can happen to one request of a run. `runOtherCommand` runs while it is in flight. */
export const FAULTS = {
  async loseRequest() {
    throw new SyncError('offline', 'The request was lost');
  },
  async loseReply({ applyRequest }) {
    applyRequest();
    throw new SyncError('offline', 'The reply was lost');
  },
  async failStorage({ applyRequest, storage }) {
    storage.isFailing = true;
    return applyRequest();
  },
  async delayRequest({ applyRequest, runOtherCommand }) {
    await runOtherCommand();
    return applyRequest();
  },
  async delayReply({ applyRequest, runOtherCommand }) {
    const reply = applyRequest();
    await runOtherCommand();
    return reply;
  },
};

/** These would wait for the run that they interrupt. */
const BLOCKING_ACTIONS = ['restart', 'sync', 'toggleSync'];

/** `onAction(action, devices)` is called after each action, nested ones included. */
export async function createSimulation(onAction) {
  const account = createFakeICloudAccount({ pageSize: 2, batchLimit: 2 });
  account.createZone();
  let lastId = 0;
  const devices = Array.from({ length: DEVICE_COUNT }, () => ({
    services: {
      ...createFakeServices({ iCloudAccount: account, settings: { syncEnabled: true } }),
      idGenerator: { createId: () => `row-${(lastId += 1)}` },
    },
  }));
  await Promise.all(devices.map(launchDevice));

  async function runAction({ action, deviceIndex, value }) {
    const device = devices[deviceIndex];
    await ACTIONS[action](device, value);
    // A toggle starts a run, which has to end before the next command.
    if (action === 'toggleSync') await device.sync.syncNow();
    onAction(action, devices);
  }

  async function runFaultySync({ deviceIndex, fault, requestName, skipCount, otherCommand }) {
    const device = devices[deviceIndex];
    const { storage, syncStore } = device.services;
    const { handleRequest } = syncStore;
    async function runOtherCommand() {
      const isSameDevice = otherCommand.deviceIndex === deviceIndex;
      if (isSameDevice && BLOCKING_ACTIONS.includes(otherCommand.action)) return;
      await runAction(otherCommand);
    }
    const handleFault = (applyRequest) => FAULTS[fault]({ applyRequest, runOtherCommand, storage });

    interceptRequest(device, requestName, handleFault, skipCount);
    await device.sync.syncNow();
    syncStore.handleRequest = handleRequest;
    storage.isFailing = false;
  }

  /** Brings every device online, and syncs until tombstones have been sent, purged and pulled. */
  async function syncAllDevices() {
    for (const device of [...devices, ...devices, ...devices]) {
      device.services.syncStore.setState('available');
      if (!device.stores.settings.getState().syncEnabled) await device.sync.enableSync();
      await device.sync.syncNow();
    }
  }

  return {
    account,
    devices,
    runCommand: (command) => ('fault' in command ? runFaultySync(command) : runAction(command)),
    syncAllDevices,
  };
}
