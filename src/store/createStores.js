import { createStore } from 'zustand/vanilla';

import { createAgendaStore } from './agenda';
import { createDeviceStore } from './device';
import { createEventStore } from './events';
import { createSettingsStore } from './settings';
import { createSyncStatusStore } from './syncStatus';
import { createTranslatorStore } from './translator';

export function createStores(services) {
  const device = createDeviceStore(services);
  const events = createEventStore(services);
  const settings = createSettingsStore(services);

  return {
    device,
    events,
    settings,
    agenda: createAgendaStore({ events, device }),
    translator: createTranslatorStore({ settings, device }),
    syncStatus: createSyncStatusStore(),
    // `status` is `loading`, `ready` or `failed`.
    startup: createStore(() => ({ status: 'loading' })),
    // `permission` is null until the first scheduling run has read it.
    notifications: createStore(() => ({ permission: null, plannedItems: [], hasFailed: false })),
  };
}
