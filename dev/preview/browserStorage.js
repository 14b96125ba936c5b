import * as database from 'idb-keyval';

const SEEDED_KEY = 'previewSeeded';

export const clearBrowserStorage = () => database.clear();

/** The storage interface on IndexedDB. An empty database gets the `createSeedEntries()` result. */
export function createBrowserStorage(createSeedEntries) {
  async function seedDatabase() {
    if (await database.get(SEEDED_KEY)) return;
    await database.setMany([...createSeedEntries(), [SEEDED_KEY, true]]);
  }

  const seeding = seedDatabase();
  return {
    getAllKeys: () => seeding.then(() => database.keys()),
    getItems: async (keys) =>
      (await database.getMany(keys)).map((value, index) => [keys[index], value ?? null]),
    setItems: (entries) => database.setMany(entries),
    removeItems: (keys) => database.delMany(keys),
  };
}
