import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/**
 * Offers `view` as a PNG with one pixel per device pixel, and resolves when the share sheet closes.
 * The temporary file is left to the system, because an Android app can read it after that.
 */
async function shareViewAsImage(view) {
  const pathOrUri = await captureRef(view, { format: 'png', result: 'tmpfile' });
  const uri = Platform.OS === 'ios' ? `file://${pathOrUri}` : pathOrUri;
  await shareAsync(uri, { mimeType: 'image/png' });
}

export const sharing = { shareViewAsImage };
