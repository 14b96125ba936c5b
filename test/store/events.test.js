import { createEventInput } from '../../src/domain/events/records';
import { createEventStore } from '../../src/store/events';
import { createFakeServices } from '../fakes/services';
import { createTestRecord } from '../support/factories';

const INPUT = createEventInput({ title: 'Sam', date: '2027-01-10' });

async function loadStore(config) {
  const services = createFakeServices(config);
  const store = createEventStore(services);
  await store.getState().loadEvents();
  return { store, storage: services.storage, ...store.getState() };
}

test('an added event is loaded again after a restart', async () => {
  const { addEvents, storage } = await loadStore();
  const addedRecords = await addEvents([INPUT]);

  const { records } = await loadStore({ storage });

  expect([...records.values()]).toEqual(addedRecords);
});

test('an invalid input is rejected before any write', async () => {
  const { addEvents, storage } = await loadStore();

  await expect(addEvents([{ ...INPUT, date: '2027-02-31' }])).rejects.toThrow('2027-02-31');
  expect(storage.items.size).toBe(0);
});

test('a failed write leaves the state unchanged', async () => {
  const { store, storage, editEvent, records } = await loadStore({ events: [{ id: 'sam' }] });
  storage.isFailing = true;

  await expect(editEvent('sam', INPUT)).rejects.toThrow('Fake storage failure');
  expect(store.getState().records).toBe(records);
});

test('concurrent actions on one event both take effect', async () => {
  const { store, editEvent, deleteEvent } = await loadStore({ events: [{ id: 'sam' }] });

  await Promise.all([editEvent('sam', INPUT), deleteEvent('sam')]);

  expect(store.getState().records.get('sam').event).toMatchObject({ title: 'Sam', deleted: true });
});

test('adding past the event limit is refused before any write', async () => {
  const { addEvents, storage } = await loadStore();

  await expect(addEvents(Array(10_001).fill(INPUT))).rejects.toMatchObject({
    textKey: 'errors.eventLimit',
  });
  expect(storage.items.size).toBe(0);
});

describe.each([
  ['missing under a listed key', null],
  ['corrupt', '{"version":1,"da'],
  ['invalid', JSON.stringify({ version: 1, data: createTestRecord({ id: 'lana', date: 'soon' }) })],
  ['from a newer version', JSON.stringify({ version: 2, data: createTestRecord({ id: 'lana' }) })],
])('a stored value that is %s', (_, value) => {
  const config = { events: [{ id: 'sam' }], storageEntries: [['event/lana', value]] };

  test('is reported as unreadable', async () => {
    const { unreadableIds } = await loadStore(config);

    expect([...unreadableIds]).toEqual(['lana']);
  });

  test('does not hide the other events', async () => {
    const { records } = await loadStore(config);

    expect([...records.keys()]).toEqual(['sam']);
  });

  test('is never overwritten', async () => {
    const { updateRecords, storage } = await loadStore(config);

    await expect(updateRecords(() => [createTestRecord({ id: 'lana' })])).rejects.toThrow(
      'unreadable',
    );
    expect(storage.items.get('event/lana')).toBe(value);
  });
});
