import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORT_DIRECTORY_NAME = 'exports';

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

function getExportDirectory() {
  return new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
}

/** Deletes the file that `shareTextFile` left in the cache directory, if there is one. */
function deleteSharedFile() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/**
 * Resolves when the share sheet closes; neither platform reports whether the file was saved. The
 * file stays until the next call, because an Android app can read it after the sheet has closed.
 */
async function shareTextFile({ name, text, mimeType }) {
  deleteSharedFile();
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export const files = { pickFile, shareTextFile, deleteSharedFile };
