import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

function createStoreHook(storeName) {
  return function useSelectedState(selector) {
    return useStore(useRuntime().stores[storeName], selector);
  };
}

export const useAgendaStore = createStoreHook('agenda');
export const useDeviceStore = createStoreHook('device');
export const useEventStore = createStoreHook('events');
export const useNotificationStore = createStoreHook('notifications');
export const useSettingStore = createStoreHook('settings');
export const useStartupStore = createStoreHook('startup');
export const useSyncStatusStore = createStoreHook('syncStatus');
export const useTranslator = createStoreHook('translator');
