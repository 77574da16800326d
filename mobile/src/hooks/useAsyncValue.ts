import { useEffect, useState } from 'react';

import { logError } from '~/utils/logError';

type LoadState<Value> = { status: 'loading' | 'failed' } | { status: 'ready'; value: Value };

export type AsyncValue<Value> = LoadState<Value> & { retryLoad: () => void };

/** Calls loadValue whenever its identity changes, and keeps the previous value until it settles. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [state, setState] = useState<LoadState<Value>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => {
        if (isCurrent) {
          setState({ status: 'ready', value });
        }
      },
      (error: unknown) => {
        logError('loadValue rejected.', error);
        if (isCurrent) {
          setState({ status: 'failed' });
        }
      }
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, retryCount]);

  function retryLoad(): void {
    setState({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { ...state, retryLoad };
}
