import { startRuntime } from '../support/startRuntime';

/** Values as format version 1 stores them. Every later release must open them, so never edit them. */
const VERSION_1_RECORD = {
  event: {
    id: 'sam',
    title: 'Sam',
    date: '2000-01-31',
    time: '14:00',
    category: 'birthday',
    repeat: 'custom',
    intervalN: 6,
    intervalUnit: 'month',
    note: 'Call first',
    originYear: 2000,
    contactId: 'contact-1',
    createdAt: 1,
    updatedAt: 2,
    deleted: false,
  },
  reminders: [
    { id: 'early', eventId: 'sam', kind: 'customDays', days: 3, updatedAt: 2, deleted: false },
  ],
  giftIdeas: [
    {
      id: 'lens',
      eventId: 'sam',
      text: 'Lens',
      bought: true,
      createdAt: 1,
      updatedAt: 2,
      deleted: false,
    },
  ],
  unsentIds: ['lens'],
};
const VERSION_1_ENTRIES = [
  ['event/sam', JSON.stringify({ version: 1, data: VERSION_1_RECORD })],
  ['setting/defaultReminderTime', '{"version":1,"data":"07:30"}'],
];

test('a record of format version 1 opens whole', async () => {
  const { stores } = await startRuntime({ storageEntries: VERSION_1_ENTRIES });

  expect(stores.events.getState().records.get('sam')).toEqual(VERSION_1_RECORD);
});

test('a setting of format version 1 opens', async () => {
  const { stores } = await startRuntime({ storageEntries: VERSION_1_ENTRIES });

  expect(stores.settings.getState().defaultReminderTime).toBe('07:30');
});
