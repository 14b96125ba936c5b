import { useState } from 'react';

import { useAsyncAction } from './useAsyncAction';
import { useErrorToast } from './useErrorToast';
import { useHaptics } from './useHaptics';
import { useServices } from './useRuntime';
import { useDeviceStore, useTranslator } from './useStores';

function getToastKey(status, { repeat }) {
  if (status !== 'added') return `addToCalendar.${status}.title`;
  return repeat === 'custom' ? 'addToCalendar.addedNextDate' : 'addToCalendar.added';
}

/** `status` is `idle`, `pending`, `added`, `denied`, `noCalendar` or `failed`. */
export function useAddToCalendar(occurrence) {
  const { event } = occurrence;
  const { deviceCalendar, logger, system, toast } = useServices();
  const { getText } = useTranslator();
  const { playImpact } = useHaptics();
  const showErrorToast = useErrorToast();
  const timeZone = useDeviceStore((state) => state.timeZone);
  const [lastResult, setLastResult] = useState(null);

  async function copyEvent() {
    try {
      if ((await deviceCalendar.requestPermission()) === 'denied') return 'denied';
      return await deviceCalendar.addEvent(occurrence, timeZone);
    } catch (error) {
      logger.logError(error);
      return 'failed';
    }
  }

  const { runAction, isPending } = useAsyncAction(async () => {
    const status = await copyEvent();
    setLastResult({ status, updatedAt: event.updatedAt });
    toast.showToast(getText(getToastKey(status, event)));
    if (status === 'added') playImpact();
  });

  function openSettings() {
    setLastResult(null);
    system.openSettings().catch(showErrorToast);
  }

  // The calendar's copy does not follow edits, so an edited event can be added again.
  const settledStatus = lastResult?.updatedAt === event.updatedAt ? lastResult.status : 'idle';
  return { status: isPending ? 'pending' : settledStatus, addToCalendar: runAction, openSettings };
}
