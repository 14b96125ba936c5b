import { createStore } from 'zustand/vanilla';

export function createSyncStatusStore() {
  return createStore(() => ({ status: 'off' }));
}
