import { hasUnsentRows } from '../../domain/events/records';
import { SyncError } from '../../domain/sync/SyncError';
import { combineCleanups } from '../combineCleanups';
import { purgeLocalTombstones } from './localPurge';
import { pullRecords } from './pull';
import { pushRecords } from './push';
import { createSyncQueue } from './syncQueue';
import { readSyncState, removeSyncState, updateSyncState } from './syncState';
import { deleteLinkedZone, openZone } from './zoneLink';

/** What follows a run that fails with one of these codes. Any other failure is also logged. */
const EXPECTED_FAILURES = {
  conflict: { status: 'syncing', retryDelayMs: 1000 },
  offline: { status: 'offline', retryDelayMs: 60_000 },
  full: { status: 'full', retryDelayMs: 300_000 },
};
const UNEXPECTED_FAILURE = { status: 'failed', retryDelayMs: 60_000 };

/** Keeps the event store and the user's iCloud zone equal. docs/sync.md gives the rules. */
export function createSyncService({ services, stores }) {
  const { clock, logger, storage, syncStore, system } = services;
  const { events, settings, syncStatus } = stores;
  const { updateSettings } = settings.getState();
  const queue = createSyncQueue(syncStore, runSync);
  let hasPulledSinceLaunch = false;
  let isThrottled = false;
  let retryTimeoutId;

  const isEnabled = () => settings.getState().syncEnabled;
  const setStatus = (status) => syncStatus.setState({ status });

  async function exchangeRecords(remote) {
    if ((await remote.getStatus()) === 'unavailable') {
      throw new SyncError('zoneLost', 'No iCloud account is available');
    }
    const context = { remote, storage, events, clock };
    const { revision } = await openZone(context);
    // An update of the app can make a skipped event readable.
    const skippedIds = await pullRecords(context, { retriesSkipped: !hasPulledSinceLaunch });
    hasPulledSinceLaunch = true;
    await pushRecords(context, { revision, skippedIds });
    await updateSettings({ lastSyncAt: clock.getNow() });
    setStatus(skippedIds.size > 0 ? 'incomplete' : 'upToDate');
  }

  async function runWhileEnabled(remote) {
    if (isThrottled) return;
    cancelRetry();
    setStatus('syncing');
    try {
      await exchangeRecords(remote);
    } catch (error) {
      if (error.code !== 'zoneLost') throw error;
      await updateSettings({ syncEnabled: false });
      await updateSyncState(storage, { linkStatus: 'lost' });
    }
  }

  async function runWhileDisabled(remote) {
    await purgeLocalTombstones({ storage, events, clock });
    const { linkStatus } = await readSyncState(storage);
    if ((await remote.getStatus()) === 'unavailable') setStatus('unavailable');
    else setStatus(linkStatus === 'lost' ? 'disconnected' : 'off');
  }

  async function runSync(remote) {
    try {
      if (isEnabled()) await runWhileEnabled(remote);
      // The run may have turned sync off.
      if (!isEnabled()) await runWhileDisabled(remote);
    } catch (error) {
      if (error.code !== 'canceled') handleFailure(error);
    }
  }

  function handleFailure(error) {
    const failure = EXPECTED_FAILURES[error.code] ?? UNEXPECTED_FAILURE;
    if (failure === UNEXPECTED_FAILURE) logger.logError(error);
    setStatus(isEnabled() ? failure.status : 'off');

    cancelRetry();
    isThrottled = error.retryAfterMs !== undefined;
    retryTimeoutId = setTimeout(() => {
      isThrottled = false;
      queue.requestRun();
    }, error.retryAfterMs ?? failure.retryDelayMs);
  }

  function cancelRetry() {
    clearTimeout(retryTimeoutId);
    isThrottled = false;
  }

  function handleRecordsChange({ records }) {
    if (isEnabled() && [...records.values()].some(hasUnsentRows)) queue.requestRun();
  }

  function startService() {
    queue.requestRun();
    return combineCleanups([
      events.subscribe(handleRecordsChange),
      system.addForegroundListener(queue.requestRun),
      syncStore.addAvailabilityListener(queue.requestRun),
      queue.cancelRuns,
      cancelRetry,
    ]);
  }

  /** Resolves when the setting is stored. Without an iCloud account, sync stays off. */
  function enableSync() {
    return queue.runExclusively(async () => {
      if ((await syncStore.getStatus()) === 'unavailable') return;
      await updateSyncState(storage, { linkStatus: 'pending' });
      await updateSettings({ syncEnabled: true });
      setStatus('syncing');
    });
  }

  function disableSync() {
    return queue.runExclusively(() => updateSettings({ syncEnabled: false }));
  }

  /** Turns sync off and removes its state. If the zone cannot be deleted, nothing changes. */
  function eraseSyncData({ includesICloud }) {
    return queue.runExclusively(async () => {
      if (includesICloud) await deleteLinkedZone({ remote: syncStore, storage });
      await updateSettings({ syncEnabled: false });
      await removeSyncState(storage);
    });
  }

  return { startService, syncNow: queue.requestRun, enableSync, disableSync, eraseSyncData };
}
