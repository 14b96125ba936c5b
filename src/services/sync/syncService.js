export function createSyncService() {
  return { startService: () => () => {} };
}
