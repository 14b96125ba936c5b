import { createStore } from 'zustand/vanilla';

/**
 * With sync off, `status` is `off`, `unavailable` or `disconnected`. With sync on, it is `syncing`,
 * `upToDate`, `incomplete`, `offline`, `full` or `failed`.
 */
export function createSyncStatusStore() {
  return createStore(() => ({ status: 'off' }));
}
