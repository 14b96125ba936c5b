import { AppError } from '../domain/AppError';
import { decodeUtf8 } from '../domain/decodeUtf8';
import { MAX_FILE_BYTE_COUNT, MAX_FILE_MEGABYTES } from '../domain/limits';

/**
 * Opens the system file picker. Resolves to `{ name, text }`, or to null if the user cancels.
 * Rejects with an `AppError` if the file exceeds `MAX_FILE_BYTE_COUNT` or is not UTF-8.
 */
export async function pickTextFile({ files }) {
  const file = await files.pickFile();
  if (file === null) return null;

  try {
    if (file.byteCount > MAX_FILE_BYTE_COUNT) {
      throw new AppError(
        `byteCount ${file.byteCount} exceeds ${MAX_FILE_BYTE_COUNT}`,
        'pickedFile.tooLarge',
        { limit: MAX_FILE_MEGABYTES },
      );
    }
    return { name: file.name, text: decodeUtf8(await file.readBytes()) };
  } finally {
    file.releaseFile();
  }
}
