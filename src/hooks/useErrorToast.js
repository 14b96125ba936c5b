import { useCallback } from 'react';

import { formatError } from '../i18n/errorText';
import { useServices } from './useRuntime';
import { useTranslator } from './useStores';

/** Returns a rejection handler that logs the error and tells the user that the action failed. */
export function useErrorToast() {
  const { logger, toast } = useServices();
  const translator = useTranslator();
  return useCallback(
    (error) => {
      logger.logError(error);
      toast.showToast(formatError(translator, error, 'errors.actionFailed'));
    },
    [logger, toast, translator],
  );
}
