import { useState } from 'react';

import { useAsyncAction } from './useAsyncAction';
import { useErrorToast } from './useErrorToast';
import { useHaptics } from './useHaptics';
import { useServices } from './useRuntime';
import { useDeviceStore, useTranslator } from './useStores';

/** `status` is `idle`, `pending`, `added`, `denied`, `noCalendar` or `failed`. */
export function useAddToCalendar(occurrence) {
  const { repeat, updatedAt } = occurrence.event;
  const { deviceCalendar, system, toast } = useServices();
  const { getText } = useTranslator();
  const { playImpact } = useHaptics();
  const showErrorToast = useErrorToast();
  const timeZone = useDeviceStore((state) => state.timeZone);
  const [lastResult, setLastResult] = useState(null);

  const { runAction, isPending, error } = useAsyncAction(async () => {
    const isGranted = (await deviceCalendar.requestPermission()) === 'granted';
    const status = isGranted ? await deviceCalendar.addEvent(occurrence, timeZone) : 'denied';
    setLastResult({ status, updatedAt });

    if (status === 'denied') toast.showToast(getText('addToCalendar.denied.toast'));
    if (status === 'added') {
      playImpact();
      const toastName = repeat === 'custom' ? 'nextDateToast' : 'toast';
      toast.showToast(getText(`addToCalendar.added.${toastName}`));
    }
  });

  function getStatus() {
    if (isPending) return 'pending';
    if (error !== null) return 'failed';
    // The calendar's copy does not follow edits, so an edited event can be added again.
    return lastResult?.updatedAt === updatedAt ? lastResult.status : 'idle';
  }

  function openSettings() {
    setLastResult(null);
    system.openSettings().catch(showErrorToast);
  }

  return { status: getStatus(), addToCalendar: runAction, openSettings };
}
