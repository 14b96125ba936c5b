import { useErrorToast } from './useErrorToast';
import { useSettingsStore } from './useStores';

/** Returns `[value, saveValue]` for the setting `name`. A failed save shows a toast. */
export function useSetting(name) {
  const showErrorToast = useErrorToast();
  const value = useSettingsStore((state) => state[name]);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return [value, (newValue) => updateSettings({ [name]: newValue }).catch(showErrorToast)];
}
