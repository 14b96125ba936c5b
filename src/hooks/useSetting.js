import { useErrorToast } from './useErrorToast';
import { useSettingStore } from './useStores';

/** Returns `[value, saveValue]` for the setting `name`. A failed save shows a toast. */
export function useSetting(name) {
  const showErrorToast = useErrorToast();
  const value = useSettingStore((state) => state[name]);
  const updateSettings = useSettingStore((state) => state.updateSettings);
  return [value, (newValue) => updateSettings({ [name]: newValue }).catch(showErrorToast)];
}
