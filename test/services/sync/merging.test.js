import { createEventInput } from '../../../src/domain/events/records';
import { getActiveReminders } from '../../../src/domain/events/reminders';
import { createFakeICloudAccount } from '../../fakes/iCloudAccount';
import { createFakeStorage } from '../../fakes/storage';
import { startRuntime } from '../../support/startRuntime';
import {
  addEvent,
  advanceDays,
  deleteRow,
  editRow,
  getRecord,
  listTitles,
  SAM,
  setICloudState,
  setSyncEnabled,
  startDevice,
  startSyncedDevices,
  syncDevices,
} from '../../support/syncDevices';

test('an event arrives on the other device with its child rows', async () => {
  const { phone, tablet } = await startSyncedDevices([{ ...SAM, reminders: [{ id: 'alert' }] }]);

  expect(getRecord(tablet, 'sam')).toEqual({
    event: getRecord(phone, 'sam').event,
    reminders: [expect.objectContaining({ id: 'alert' })],
    giftIdeas: [expect.objectContaining({ text: 'Book' })],
    unsentIds: [],
  });
});

test('turning sync on merges the existing data of both sides', async () => {
  const iCloudAccount = createFakeICloudAccount();
  const phone = await startDevice({ iCloudAccount, events: [SAM] });
  const tablet = await startRuntime({ iCloudAccount, events: [{ title: 'Lana' }] });

  await setSyncEnabled(tablet, true);
  await syncDevices(phone);

  expect(listTitles(phone)).toEqual(['Lana', 'Sam']);
  expect(listTitles(tablet)).toEqual(['Lana', 'Sam']);
});

test('a merge reschedules alerts', async () => {
  const { phone, tablet } = await startSyncedDevices([]);
  await addEvent(phone, 'Lana');

  await syncDevices(tablet);

  expect(tablet.services.notifier.scheduledItems).toMatchObject([{ title: 'Lana' }]);
});

test('the newest edit wins, even if an older one is sent after it', async () => {
  const { phone, tablet } = await startSyncedDevices();
  await setICloudState(tablet, 'offline');
  await editRow(tablet, 'sam', { title: 'Older' });
  await editRow(phone, 'sam', { title: 'Newer' });

  await setICloudState(tablet, 'available');
  await syncDevices(phone);

  expect([phone, tablet].map(listTitles)).toEqual([['Newer'], ['Newer']]);
});

test('an edit wins over the version it replaced, even if the clock went back', async () => {
  const { phone, tablet } = await startSyncedDevices();
  await editRow(phone, 'sam', { title: 'First' });
  advanceDays(-2);

  await editRow(phone, 'sam', { title: 'Second' });
  await syncDevices(tablet);

  expect(listTitles(tablet)).toEqual(['Second']);
});

test('concurrent edits to different rows of one event are both kept', async () => {
  const { phone, tablet } = await startSyncedDevices();
  await editRow(phone, 'sam', { title: 'Samir' });

  await editRow(tablet, 'book', { bought: true });
  await syncDevices(phone);

  expect(getRecord(phone, 'sam')).toMatchObject({
    event: { title: 'Samir' },
    giftIdeas: [{ bought: true }],
  });
});

test('an undo restores the event and its gift ideas on the other device', async () => {
  const { phone, tablet } = await startSyncedDevices();
  await deleteRow(phone, 'sam');
  await syncDevices(tablet);

  await phone.stores.events.getState().restoreEvent('sam');
  await syncDevices(phone, tablet);

  expect(getRecord(tablet, 'sam')).toMatchObject({
    event: { deleted: false },
    giftIdeas: [{ text: 'Book', deleted: false }],
  });
});

test('after a merge each device has the same five distinct reminders', async () => {
  const { phone, tablet } = await startSyncedDevices();
  function setReminderDays({ stores }, dayCounts) {
    const reminders = dayCounts.map((days) => ({ kind: 'customDays', days }));
    const input = createEventInput({ title: 'Sam', date: '2027-01-10', reminders });
    return stores.events.getState().editEvent('sam', input);
  }
  const listReminderDays = (device) =>
    getActiveReminders(getRecord(device, 'sam')).map(({ days }) => days);
  await setReminderDays(phone, [2, 4, 6, 8]);
  await setReminderDays(tablet, [2, 3, 5, 9]);

  await syncDevices(phone, tablet, phone);

  expect(listReminderDays(phone)).toEqual([2, 3, 4, 5, 6]);
  expect(listReminderDays(tablet)).toEqual([2, 3, 4, 5, 6]);
});

test('a phone set up from an old device backup catches up with its original', async () => {
  const { account, phone } = await startSyncedDevices();
  const storage = createFakeStorage(phone.services.storage.items);
  await deleteRow(phone, 'sam');
  await addEvent(phone, 'Lana');

  const newPhone = await startRuntime({ storage, iCloudAccount: account });

  expect(listTitles(newPhone)).toEqual(['Lana']);
});
