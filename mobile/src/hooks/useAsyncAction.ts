import { useRef, useState } from 'react';

import { useShowSnackbar } from '~/contexts/SnackbarContext';
import { logError } from '~/utils/logError';

export interface AsyncAction<Arguments extends unknown[] = []> {
  run: (...args: Arguments) => void;
  isRunning: boolean;
}

/**
 * Adapts an asynchronous action to a press handler. A call during a run is ignored, and a rejection
 * shows failureMessage in the snackbar.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  failureMessage: string
): AsyncAction<Arguments> {
  const showSnackbar = useShowSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      logError(failureMessage, error);
      showSnackbar(failureMessage);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    run: (...args) => {
      void runAction(args);
    },
    isRunning,
  };
}
