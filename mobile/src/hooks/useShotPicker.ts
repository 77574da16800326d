import type { StrokeSetup } from '@sideon/core/stroke/types';
import { useEffect, useState } from 'react';

import { useSettingsStore } from './useStores';

import { logError } from '~/utils/logError';

interface ShotPicker {
  setup: StrokeSetup;
  changeSetup: (setup: StrokeSetup) => void;
}

/** Starts from initialSetup, or else from the previous choices, and remembers every change. */
export function useShotPicker(initialSetup: StrokeSetup | undefined): ShotPicker {
  const lastSetup = useSettingsStore((state) => state.settings.lastSetup);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [setup, setSetup] = useState(initialSetup ?? lastSetup);

  useEffect(() => {
    updateSettings({ lastSetup: setup }).catch((error: unknown) =>
      logError('Storing lastSetup failed.', error)
    );
  }, [setup, updateSettings]);

  return { setup, changeSetup: setSetup };
}
