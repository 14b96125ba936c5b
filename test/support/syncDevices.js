/** Helpers for tests in which each device is a runtime on a shared fake iCloud account. */
import { DAY_MS } from '../../src/domain/dates/calendarDate';
import {
  applyLocalChanges,
  createEventInput,
  listLiveRecords,
  listRows,
  updateRow,
} from '../../src/domain/events/records';
import { decodePayload } from '../../src/services/sync/payload';
import { createFakeICloudAccount } from '../fakes/iCloudAccount';
import { flushTasks, startRuntime } from './startRuntime';

export const SAM = { id: 'sam', title: 'Sam', giftIdeas: [{ id: 'book', text: 'Book' }] };

export function startDevice(config) {
  return startRuntime({ settings: { syncEnabled: true }, ...config });
}

/** Starts two devices that have both synced `events`. */
export async function startSyncedDevices(events = [SAM], accountOptions) {
  const account = createFakeICloudAccount(accountOptions);
  const phone = await startDevice({ iCloudAccount: account, events });
  const tablet = await startDevice({ iCloudAccount: account });
  return { account, phone, tablet };
}

export function restartDevice({ services, stopServices }, config) {
  stopServices();
  const { storage, syncStore } = services;
  return startRuntime({ storage, iCloudAccount: syncStore.account, ...config });
}

/** Syncs each device in turn. */
export async function syncDevices(...devices) {
  for (const device of devices) {
    await device.sync.syncNow();
    await flushTasks();
  }
}

export async function setICloudState(device, state) {
  device.services.syncStore.setState(state);
  await flushTasks();
}

export async function setSyncEnabled({ sync }, isEnabled) {
  await (isEnabled ? sync.enableSync() : sync.disableSync());
  await flushTasks();
}

/** Has `handler(applyRequest)` answer one request named `name`, after `skipCount` of them. */
export function interceptRequest({ services }, name, handler, skipCount = 0) {
  let requestIndex = -1;
  services.syncStore.handleRequest = (requestName, applyRequest) => {
    if (requestName !== name) return applyRequest();
    requestIndex += 1;
    return requestIndex === skipCount ? handler(applyRequest) : applyRequest();
  };
}

export function advanceDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
}

export async function addEvent({ stores }, title) {
  await stores.events.getState().addEvents([createEventInput({ title, date: '2027-06-01' })]);
  await flushTasks();
}

/** Stores `changes` to the event, reminder or gift idea that has `rowId`. */
export function storeRowChanges({ stores }, rowId, changes) {
  return stores.events.getState().updateRecords((records, { now }) => {
    const isTarget = (row) => row.id === rowId;
    const changeRow = (row) => (isTarget(row) ? updateRow(row, changes, now) : row);
    const record = [...records.values()].find((candidate) => listRows(candidate).some(isTarget));
    return [
      applyLocalChanges(record, {
        event: changeRow(record.event),
        reminders: record.reminders.map(changeRow),
        giftIdeas: record.giftIdeas.map(changeRow),
      }),
    ];
  });
}

export async function editRow(device, rowId, changes) {
  await storeRowChanges(device, rowId, changes);
  await flushTasks();
}

export function deleteRow(device, rowId) {
  return editRow(device, rowId, { deleted: true });
}

export function getRecord({ stores }, eventId) {
  return stores.events.getState().records.get(eventId);
}

export function listTitles({ stores }) {
  return listLiveRecords(stores.events.getState().records)
    .map(({ event }) => event.title)
    .sort();
}

export function listRemoteRecords(account) {
  return account.listRecords().map(({ id, payload }) => decodePayload(payload, id));
}

export function listRemoteTitles(account) {
  return listRemoteRecords(account)
    .map(({ event }) => event.title)
    .sort();
}

export function getSyncStatus({ stores }) {
  return stores.syncStatus.getState().status;
}

export function isSyncEnabled({ stores }) {
  return stores.settings.getState().syncEnabled;
}
