import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { deleteSharedFile, shareFile } from './sharedFile';

/**
 * Resolves to `{ name, byteCount, readBytes, releaseFile }`, or to null if the user cancels. The
 * picker copies the file to the cache directory, and `releaseFile` deletes that copy.
 */
async function pickFile() {
  // No `type` filter: Android's providers disagree on the MIME types of CSV and JSON files.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;

  const [{ name, uri }] = assets;
  const cachedCopy = new File(uri);
  return {
    name,
    // The asset's own `size` is null if the Android provider does not report one.
    byteCount: cachedCopy.size,
    readBytes: () => cachedCopy.bytes(),
    releaseFile: () => cachedCopy.delete(),
  };
}

/** Resolves when the share sheet closes. */
function shareTextFile({ name, text, mimeType }) {
  return shareFile({ name, content: text, encoding: 'utf8', mimeType });
}

export const files = { pickFile, shareTextFile, deleteSharedFile };
