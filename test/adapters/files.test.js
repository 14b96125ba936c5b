import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '../../src/adapters/files';

// expo-file-system runs on the in-memory native module that it ships for tests.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Makes the picker return a cached copy with the content `abc`, and returns that copy. */
function mockPickedFile(assetFields) {
  const cachedCopy = new File(Paths.cache, 'a1b2.csv');
  cachedCopy.write('abc');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: cachedCopy.uri, name: 'dates.csv', size: 3, ...assetFields }],
  });
  return cachedCopy;
}

/** Resolves to the file that the share sheet received. */
async function shareFile(name) {
  await files.shareTextFile({ name, text: '{"title":"هێمن"}', mimeType: 'application/json' });
  return new File(shareAsync.mock.lastCall[0]);
}

test('a cancelled picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test.each([3, null])('returns the name and byte count of an asset of size %p', async (size) => {
  mockPickedFile({ size });

  expect(await files.pickFile()).toMatchObject({ name: 'dates.csv', byteCount: 3 });
});

test('reads the bytes of the picked file', async () => {
  mockPickedFile();

  const file = await files.pickFile();

  expect([...(await file.readBytes())]).toEqual([0x61, 0x62, 0x63]);
});

test('releasing the picked file deletes its cached copy', async () => {
  const cachedCopy = mockPickedFile();
  const file = await files.pickFile();

  file.releaseFile();

  expect(cachedCopy.exists).toBe(false);
});

test('hands the share sheet a file with the given text', async () => {
  const sharedFile = await shareFile('backup.json');

  expect(await sharedFile.text()).toBe('{"title":"هێمن"}');
});

test('sharing deletes the previously shared file', async () => {
  const previousFile = await shareFile('first.json');

  await shareFile('second.json');

  expect(previousFile.exists).toBe(false);
});

test('rejects if the share sheet fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

  await expect(shareFile('backup.json')).rejects.toThrow('Failed to share the file');
});
