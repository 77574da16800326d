import type { StrokeSetup } from '@sideon/core/stroke/types';
import { useCallback } from 'react';

import { useAppContext } from '~/contexts/AppContext';
import { logError } from '~/utils/logError';

/** Returns a function that changes the choices with which the shot picker next opens. */
export function useRememberSetup(): (changes: Partial<StrokeSetup>) => void {
  const { settingsStore } = useAppContext().stores;

  return useCallback(
    (changes) => {
      const { settings, updateSettings } = settingsStore.getState();
      updateSettings({ lastSetup: { ...settings.lastSetup, ...changes } }).catch((error: unknown) =>
        logError('Storing lastSetup failed.', error)
      );
    },
    [settingsStore]
  );
}
