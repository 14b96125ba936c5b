import { MINUTE_MS } from '../domain/dates/localTime';
import { combineCleanups } from './combineCleanups';

/** Refreshes the device store at the start of every minute and on each return to the foreground. */
export function createDeviceMonitor({ services, stores }) {
  let timeoutId;

  function handleTick() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(handleTick, MINUTE_MS - (services.clock.getNow() % MINUTE_MS));
    stores.device.getState().refreshDeviceState();
  }

  function startService() {
    handleTick();
    return combineCleanups([
      services.system.addForegroundListener(handleTick),
      () => clearTimeout(timeoutId),
    ]);
  }

  return { startService };
}
