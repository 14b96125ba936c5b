import { useEffect, useMemo, useState } from 'react';

import { combineCleanups } from '../services/combineCleanups';
import { createSerialTask } from '../services/serialTask';
import { useErrorToast } from './useErrorToast';
import { useServices } from './useRuntime';

const LOADING_STATE = { status: 'loading', contacts: [] };

/**
 * Reads the contacts, and again on each return to the foreground, since the user may have changed
 * them or the permission. `status` is `loading`, `failed` or the permission.
 */
export function useContacts() {
  const { contacts: adapter, logger, system } = useServices();
  const showErrorToast = useErrorToast();
  const [state, setState] = useState(LOADING_STATE);

  const loadTask = useMemo(() => {
    async function loadContacts() {
      const permission = await adapter.getPermission();
      const hasAccess = permission === 'granted' || permission === 'limited';
      setState({ status: permission, contacts: hasAccess ? await adapter.listContacts() : [] });
    }
    return createSerialTask(loadContacts, (error) => {
      logger.logError(error);
      setState({ status: 'failed', contacts: [] });
    });
  }, [adapter, logger]);

  useEffect(() => {
    loadTask.scheduleRun();
    return combineCleanups([
      system.addForegroundListener(loadTask.scheduleRun),
      loadTask.cancelScheduledRun,
    ]);
  }, [loadTask, system]);

  function reloadContacts() {
    setState(LOADING_STATE);
    loadTask.scheduleRun();
  }

  return {
    ...state,
    reloadContacts,
    requestAccess: () => adapter.requestPermission().then(reloadContacts, showErrorToast),
    extendAccess: () => adapter.presentAccessPicker().then(loadTask.scheduleRun, showErrorToast),
    openSettings: () => system.openSettings().catch(showErrorToast),
  };
}
