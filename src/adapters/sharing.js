import { captureRef } from 'react-native-view-shot';

import { shareFile } from './sharedFile';

/** Offers `view` as a PNG with one pixel per device pixel. Resolves when the share sheet closes. */
async function shareViewAsImage(view) {
  // A `tmpfile` result would be outside the directory that `deleteSharedFile` deletes.
  const content = await captureRef(view, { format: 'png', result: 'base64' });
  // Receiving apps cache an image by its URI, so each capture has its own name.
  const name = `yadgar-${Date.now()}.png`;
  await shareFile({ name, content, encoding: 'base64', mimeType: 'image/png' });
}

export const sharing = { shareViewAsImage };
