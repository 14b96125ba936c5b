import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { files } from '../../src/adapters/files';
import { sharing } from '../../src/adapters/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = { nativeTag: 7 };
const PNG_BYTES = [0x89, 0x50, 0x4e, 0x47];

/** Resolves to the file that the share sheet received. */
async function shareView() {
  await sharing.shareViewAsImage(VIEW);
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  captureRef.mockReset().mockResolvedValue(Buffer.from(PNG_BYTES).toString('base64'));
  shareAsync.mockReset().mockResolvedValue(null);
});

test('captures the view as a PNG without resizing it', async () => {
  await shareView();

  expect(captureRef).toHaveBeenCalledWith(VIEW, { format: 'png', result: 'base64' });
});

test('shares a file with the captured bytes', async () => {
  const sharedFile = await shareView();

  expect([...(await sharedFile.bytes())]).toEqual(PNG_BYTES);
});

test('declares the format by extension for iOS and by MIME type for Android', async () => {
  await shareView();

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\.png$/), {
    mimeType: 'image/png',
  });
});

test('a later capture has another URI', async () => {
  const firstFile = await shareView();
  jest.advanceTimersByTime(1000);

  const secondFile = await shareView();

  expect(secondFile.uri).not.toBe(firstFile.uri);
});

test('deleteSharedFile deletes the image', async () => {
  const sharedFile = await shareView();

  files.deleteSharedFile();

  expect(sharedFile.exists).toBe(false);
});

test('rejects without opening the share sheet if the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('No view found with reactTag: 7'));

  await expect(shareView()).rejects.toThrow('No view found');

  expect(shareAsync).not.toHaveBeenCalled();
});

test('rejects if the share sheet may not read the file', async () => {
  shareAsync.mockRejectedValue(new Error('Not allowed to read file under given URL.'));

  await expect(shareView()).rejects.toThrow('Not allowed to read file');
});
