import { toSettingEntries } from '../../src/store/settings';
import { encodeValue } from '../../src/store/storageFormat';
import { EVENT_KEY_PREFIX } from '../../src/store/storageKeys';
import { createTestRecord } from '../support/factories';

function groupByEventId(rows) {
  const groups = new Map();
  for (const row of rows) groups.set(row.eventId, [...(groups.get(row.eventId) ?? []), row]);
  return groups;
}

/** Returns the storage entries for the given rows. Missing fields get the factories' defaults. */
export function createStorageEntries({
  events = [],
  reminders = [],
  giftIdeas = [],
  settings = {},
}) {
  const remindersByEventId = groupByEventId(reminders);
  const giftIdeasByEventId = groupByEventId(giftIdeas);
  const records = events.map((event) =>
    createTestRecord({
      reminders: remindersByEventId.get(event.id),
      giftIdeas: giftIdeasByEventId.get(event.id),
      ...event,
    }),
  );
  return [
    ...records.map((record) => [EVENT_KEY_PREFIX + record.event.id, encodeValue(record)]),
    ...toSettingEntries(settings),
  ];
}

/** While `isFailing` is set, every method rejects. */
export function createFakeStorage(initialEntries = [], isFailing = false) {
  const items = new Map(initialEntries);

  const createMethod = (operation) => async (parameter) => {
    if (storage.isFailing) throw new Error('Fake storage failure');
    return operation(parameter);
  };

  const storage = {
    items,
    isFailing,
    getAllKeys: createMethod(() => [...items.keys()]),
    getItems: createMethod((keys) => keys.map((key) => [key, items.get(key) ?? null])),
    setItems: createMethod((entries) => entries.forEach(([key, value]) => items.set(key, value))),
    removeItems: createMethod((keys) => keys.forEach((key) => items.delete(key))),
  };
  return storage;
}
