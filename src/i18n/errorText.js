import { AppError } from '../domain/AppError';

/** Returns the message of an `AppError`, or the one at `fallbackKey` for any other error. */
export function formatError({ getText }, error, fallbackKey) {
  return error instanceof AppError
    ? getText(error.textKey, error.textValues)
    : getText(fallbackKey);
}
