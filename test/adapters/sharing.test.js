import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { sharing } from '../../src/adapters/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = { nativeTag: 7 };
const CAPTURE_REPLY = Platform.select({
  ios: '/cache/card.png',
  android: 'file:///cache/card.png',
});

beforeEach(() => {
  captureRef.mockReset().mockResolvedValue(CAPTURE_REPLY);
  shareAsync.mockReset().mockResolvedValue(null);
});

test('captures the view as a PNG file without resizing it', async () => {
  await sharing.shareViewAsImage(VIEW);

  expect(captureRef).toHaveBeenCalledWith(VIEW, { format: 'png', result: 'tmpfile' });
});

test('shares the capture by its file URI', async () => {
  await sharing.shareViewAsImage(VIEW);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/card.png', { mimeType: 'image/png' });
});

test('rejects without opening the share sheet if the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('No view found with reactTag: 7'));

  await expect(sharing.shareViewAsImage(VIEW)).rejects.toThrow('No view found');

  expect(shareAsync).not.toHaveBeenCalled();
});

test('rejects if the share sheet may not read the file', async () => {
  shareAsync.mockRejectedValue(new Error('Not allowed to read file under given URL.'));

  await expect(sharing.shareViewAsImage(VIEW)).rejects.toThrow('Not allowed to read file');
});
