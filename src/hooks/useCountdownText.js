import { formatCountdown } from '../i18n/eventText';
import { useDeviceStore, useTranslator } from './useStores';

/** Follows the minute tick, and renders the caller again only when the text changes. */
export function useCountdownText(occurrence) {
  const translator = useTranslator();
  return useDeviceStore((state) => formatCountdown(translator, occurrence, state.now));
}
