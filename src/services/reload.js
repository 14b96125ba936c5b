import { encodeValue } from '../store/storageFormat';
import { RELOAD_DIRECTION_KEY } from '../store/storageKeys';
import { subscribeToFields } from '../store/subscribeToFields';
import { combineCleanups } from './combineCleanups';
import { createSerialTask } from './serialTask';

/**
 * Reloads the JavaScript runtime for the two values that it reads only at start: React Native's
 * layout direction and Hermes's time zone. A reload waits until no lock is held.
 */
export function createReloadService({ services, stores }) {
  const { locale, logger, storage, system } = services;
  const initialTimeZone = stores.device.getState().timeZone;
  let lockCount = 0;

  /** Resolves to whether a reload is needed. The stored marker allows one attempt per change. */
  async function applyLayoutDirection() {
    const { direction } = stores.translator.getState();
    locale.setLayoutDirection(direction);
    if (locale.getLayoutDirection() === direction) {
      await storage.removeItems([RELOAD_DIRECTION_KEY]);
      return false;
    }

    const marker = encodeValue(direction);
    const [[, storedMarker]] = await storage.getItems([RELOAD_DIRECTION_KEY]);
    if (storedMarker === marker) return false;
    await storage.setItems([[RELOAD_DIRECTION_KEY, marker]]);
    return true;
  }

  const task = createSerialTask(async () => {
    if (lockCount > 0) return;
    const hasDirectionChanged = await applyLayoutDirection();
    const hasTimeZoneChanged = stores.device.getState().timeZone !== initialTimeZone;
    if (hasDirectionChanged || hasTimeZoneChanged) await system.reloadApp();
  }, logger.logError);

  /** Defers any reload until the returned function is called. */
  function acquireLock() {
    lockCount += 1;
    return () => {
      lockCount -= 1;
      task.scheduleRun();
    };
  }

  function startService() {
    task.scheduleRun();
    return combineCleanups([
      subscribeToFields(stores.translator, ['direction'], task.scheduleRun),
      subscribeToFields(stores.device, ['timeZone'], task.scheduleRun),
      task.cancelScheduledRun,
    ]);
  }

  return { startService, acquireLock };
}
