import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { SyncError } from '../domain/sync/SyncError';
import { formatError } from '../i18n/errorText';
import { eraseAllData } from '../services/eraseData';
import { useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';
import { useTranslator } from './useStores';

/** Both steps have their button in the same position, so a double tap would confirm both. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;

const INITIAL_STATE = {
  isVisible: false,
  hasScopeChoice: false,
  scope: 'device',
  isFinalStep: false,
  canErase: false,
  wasSubmitted: false,
};

/** The state of the two confirmations before erasing. `scope` is `device` or `iCloud`. */
export function useEraseDialog() {
  const runtime = useRuntime();
  const { services, stores } = runtime;
  const translator = useTranslator();
  const [state, setState] = useState(INITIAL_STATE);
  const updateState = (changes) => setState((previous) => ({ ...previous, ...changes }));

  useEffect(() => {
    if (!state.isFinalStep) return undefined;
    const allowErase = () => setState((previous) => ({ ...previous, canErase: true }));
    const timeoutId = setTimeout(allowErase, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [state.isFinalStep]);

  const { runAction, isPending, error } = useAsyncAction(async () => {
    updateState({ wasSubmitted: true });
    await eraseAllData(runtime, { includesICloud: state.scope === 'iCloud' });
    updateState({ isVisible: false });
    // Erasing also resets the language.
    services.toast.showToast(stores.translator.getState().getText('erase.done'));
  });

  function openDialog() {
    const { syncEnabled } = stores.settings.getState();
    setState({ ...INITIAL_STATE, isVisible: true, hasScopeChoice: syncEnabled });
  }

  function confirmStep() {
    if (state.canErase) {
      runAction();
    } else {
      updateState({ isFinalStep: true });
      AccessibilityInfo.announceForAccessibility(translator.getText('erase.finalTitle'));
    }
  }

  function cancelDialog() {
    if (!isPending) updateState({ isVisible: false });
  }

  const fallbackKey = error instanceof SyncError ? 'erase.errors.iCloud' : 'erase.errors.device';
  const hasFailed = state.wasSubmitted && error !== null;
  return {
    ...state,
    isErasing: isPending,
    errorMessage: hasFailed ? formatError(translator, error, fallbackKey) : null,
    openDialog,
    selectScope: (scope) => updateState({ scope }),
    confirmStep,
    cancelDialog,
  };
}
