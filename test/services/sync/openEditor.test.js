/** The phone's editor is open while sync delivers an edit from the tablet. */
import { createFormFromRecord, toEventInput } from '../../../src/domain/editor/eventForm';
import { getActiveReminders } from '../../../src/domain/events/reminders';
import { getRecord, startSyncedDevices, syncDevices } from '../../support/syncDevices';

function createReminders(dayCounts) {
  return dayCounts.map((days) => ({ kind: 'customDays', days }));
}

/** Returns `saveForm(changes)`, which saves the form as it was on opening, with `changes`. */
function openEditor(device) {
  const initialForm = createFormFromRecord(getRecord(device, 'sam'));
  const { editEvent } = device.stores.events.getState();
  return (changes) =>
    editEvent('sam', toEventInput({ ...initialForm, ...changes }), toEventInput(initialForm));
}

async function saveBothEdits({ eventFields, tabletChanges, phoneChanges }) {
  const { phone, tablet } = await startSyncedDevices([{ id: 'sam', ...eventFields }]);
  const savePhoneForm = openEditor(phone);
  const saveTabletForm = openEditor(tablet);
  await saveTabletForm(tabletChanges);
  await syncDevices(tablet, phone);
  await savePhoneForm(phoneChanges);
  return getRecord(phone, 'sam');
}

test('saving a new note keeps the date that sync delivered', async () => {
  const { event } = await saveBothEdits({
    tabletChanges: { date: '2027-04-15' },
    phoneChanges: { note: 'Tulips' },
  });

  expect(event).toMatchObject({ date: '2027-04-15', note: 'Tulips' });
});

test('a field changed on both devices takes the value saved last', async () => {
  const { event } = await saveBothEdits({
    tabletChanges: { title: 'Samir' },
    phoneChanges: { title: 'Samuel' },
  });

  expect(event.title).toBe('Samuel');
});

test('a changed interval is saved with the unit that the editor showed', async () => {
  const { event } = await saveBothEdits({
    eventFields: { repeat: 'custom', intervalN: 2, intervalUnit: 'week' },
    tabletChanges: { repeat: 'yearly' },
    phoneChanges: { intervalText: '3' },
  });

  expect(event).toMatchObject({ repeat: 'custom', intervalN: 3, intervalUnit: 'week' });
});

test('a delivered origin year that is later than the saved date is dropped', async () => {
  const { event } = await saveBothEdits({
    eventFields: { category: 'birthday' },
    tabletChanges: { originYearText: '2000' },
    phoneChanges: { date: '1990-04-15' },
  });

  expect(event).toMatchObject({ date: '1990-04-15', originYear: null });
});

test.each([
  [[2, 3], [2], [2, 3]],
  [[], [2], []],
  [[2, 3], [4], [3, 4]],
  [
    [2, 3],
    [2, 4, 5, 6, 8],
    [2, 4, 5, 6, 8],
  ],
])(
  'reminder days [2], changed to %j on the tablet and saved as %j, become %j',
  async (tabletDays, phoneDays, expectedDays) => {
    const record = await saveBothEdits({
      eventFields: { reminders: createReminders([2]) },
      tabletChanges: { reminders: createReminders(tabletDays) },
      phoneChanges: { reminders: createReminders(phoneDays) },
    });

    expect(getActiveReminders(record).map(({ days }) => days)).toEqual(expectedDays);
  },
);
