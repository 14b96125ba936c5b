import pLimit from 'p-limit';

import { SyncError } from '../../domain/sync/SyncError';

const REQUEST_NAMES = ['getStatus', 'getManifest', 'createZone', 'pullChanges', 'pushChanges'];

/**
 * Returns `remote`, which forwards one request at a time to `syncStore`. After `closeConnection`,
 * the request in flight and all later ones reject with `canceled`.
 */
function createConnection(syncStore) {
  let closeError = null;
  let rejectRequest;

  const createRequest = (name) => (parameter) =>
    new Promise((resolve, reject) => {
      if (closeError !== null) throw closeError;
      rejectRequest = reject;
      syncStore[name](parameter).then(resolve, reject);
    });

  return {
    remote: Object.fromEntries(REQUEST_NAMES.map((name) => [name, createRequest(name)])),
    closeConnection() {
      closeError = new SyncError('canceled', 'The sync run was canceled');
      rejectRequest?.(closeError);
    },
  };
}

/** Serializes the calls of `runSync(remote)`, which must not reject, and the user's actions. */
export function createSyncQueue(syncStore, runSync) {
  const enqueueTask = pLimit(1);
  let connection = createConnection(syncStore);
  let queuedRun = null;

  /** Resolves when a run that starts after this call has ended. Waiting calls share that run. */
  function requestRun() {
    const { remote } = connection;
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return runSync(remote);
    });
    return queuedRun;
  }

  function cancelRuns() {
    connection.closeConnection();
    connection = createConnection(syncStore);
    queuedRun = null;
  }

  /** Runs `action` after the current run's storage writes, without waiting for its requests. */
  function runExclusively(action) {
    cancelRuns();
    const result = enqueueTask(action);
    requestRun();
    return result;
  }

  return { requestRun, cancelRuns, runExclusively };
}
