import AsyncStorage from '@react-native-async-storage/async-storage';

/** `multiGet` deduplicates the keys of concurrent requests in quadratic time. */
const READ_BATCH_SIZE = 500;

async function getItems(keys) {
  const entries = [];
  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    entries.push(...(await AsyncStorage.multiGet(keys.slice(index, index + READ_BATCH_SIZE))));
  }
  return entries;
}

/** Key-value storage of strings. An entry is `[key, value]`; a missing key's value is null. */
export const storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItems,

  // `multiSet` throws for an empty list.
  async setItems(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
};
