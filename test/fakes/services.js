import { createFakeContacts } from './contacts';
import { createFakeDeviceCalendar } from './deviceCalendar';
import { createFakeFiles } from './files';
import { createFakeLocale } from './locale';
import { createFakeNotifier } from './notifier';
import { createFakeSharing } from './sharing';
import { createFakeStorage, createStorageEntries } from './storage';
import { createFakeSyncStore } from './syncStore';
import { createFakeSystem } from './system';
import { createFakeWidgetStorage } from './widgetStorage';

/**
 * Returns a fake of each adapter. `config` has the fields of `window.previewConfig`, and those
 * that single fakes read. `config.storage` reuses another instance's storage, as a restart does.
 */
export function createFakeServices(config = {}) {
  const { storageEntries = [], isStorageFailing, clockOffsetMs = 0 } = config;
  const system = createFakeSystem();
  const clock = { offsetMs: clockOffsetMs, getNow: () => Date.now() + clock.offsetMs };
  const errors = [];
  const messages = [];
  const effects = [];

  return {
    clock,
    contacts: createFakeContacts(config),
    deviceCalendar: createFakeDeviceCalendar(config),
    files: createFakeFiles(config),
    haptics: {
      effects,
      playSelection: async () => effects.push('selection'),
      playImpact: async () => effects.push('impact'),
    },
    idGenerator: { createId: () => crypto.randomUUID() },
    locale: createFakeLocale(config, system),
    logger: { errors, logError: (error) => errors.push(error) },
    notifier: createFakeNotifier(config),
    sharing: createFakeSharing(config),
    storage:
      config.storage ??
      createFakeStorage([...createStorageEntries(config), ...storageEntries], isStorageFailing),
    syncStore: createFakeSyncStore(config),
    system,
    toast: { messages, showToast: (message) => messages.push(message) },
    widgetStorage: createFakeWidgetStorage(config),
  };
}
