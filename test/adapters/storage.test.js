import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from '../../src/adapters/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('reads more keys than fit in one batch', async () => {
  const entries = Array.from({ length: 1201 }, (_, index) => [`key-${index}`, `${index}`]);
  await storage.setItems(entries);

  expect(await storage.getItems(entries.map(([key]) => key))).toEqual(entries);
});

test('reads a removed key as null', async () => {
  await storage.setItems([['removed', 'value']]);

  await storage.removeItems(['removed']);

  expect(await storage.getItems(['removed'])).toEqual([['removed', null]]);
});

test('rejects when a read fails', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Database is locked'));

  await expect(storage.getItems(['key'])).rejects.toThrow('Database is locked');
});

test('never passes an empty list to multiSet', async () => {
  await storage.setItems([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalledWith([]);
});
