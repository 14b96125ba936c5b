import { AppError } from './AppError';

/** Drops a leading byte order mark. Throws an `AppError` if `bytes` is not valid UTF-8. */
export function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new AppError(`bytes is not valid UTF-8: ${error.message}`, 'pickedFile.notUtf8');
  }
}
