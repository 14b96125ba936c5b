import { formatAge } from '../i18n/eventText';
import { useDeviceStore, useTranslator } from './useStores';

/** Returns the age or anniversary reached at `occurrence`, or null if there is none. */
export function useAgeText(occurrence) {
  const translator = useTranslator();
  const today = useDeviceStore((state) => state.today);
  return formatAge(translator, occurrence, today);
}
