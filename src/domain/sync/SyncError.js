/**
 * A failed `SyncStore` call. `code` is `offline`, `full`, `conflict`, `limitExceeded`,
 * `tokenExpired`, `zoneLost`, `canceled` or `failed`. `retryAfterMs` is the server's minimum delay
 * before the next request, if it set one.
 */
export class SyncError extends Error {
  constructor(code, message, retryAfterMs) {
    super(message);
    this.name = 'SyncError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
