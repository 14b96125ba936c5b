import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORT_DIRECTORY_NAME = 'exports';

function getExportDirectory() {
  return new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
}

/** Deletes the file that `shareFile` left in the cache directory, if there is one. */
export function deleteSharedFile() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/**
 * Resolves when the share sheet closes; neither platform reports whether the file was saved. The
 * file stays until the next call, because an Android app can read it after the sheet has closed.
 * `encoding` is that of the string `content`: `utf8` or `base64`.
 */
export async function shareFile({ name, content, encoding, mimeType }) {
  deleteSharedFile();
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}
