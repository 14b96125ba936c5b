import { useRef, useState } from 'react';

import { useServices } from './useRuntime';

/**
 * Returns `{ runAction, isPending, error }` for the async function `action`. `runAction` ignores
 * calls while one is pending, such as a double tap. A rejection is logged and kept in `error`,
 * which the caller must show.
 */
export function useAsyncAction(action) {
  const { logger } = useServices();
  const isPendingRef = useRef(false);
  const [state, setState] = useState({ isPending: false, error: null });

  async function runAction(...parameters) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...parameters);
      setState({ isPending: false, error: null });
    } catch (error) {
      logger.logError(error);
      setState({ isPending: false, error });
    } finally {
      isPendingRef.current = false;
    }
  }

  return { runAction, ...state };
}
