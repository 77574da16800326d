import type { StrokeSetup } from '@sideon/core/stroke/types';
import { useEffect, useState } from 'react';

import { useRememberSetup } from './useRememberSetup';
import { useSettingsStore } from './useStores';

interface ShotPicker {
  setup: StrokeSetup;
  changeSetup: (setup: StrokeSetup) => void;
}

/** Starts from initialSetup, or else from the previous choices, and remembers every change. */
export function useShotPicker(initialSetup: StrokeSetup | undefined): ShotPicker {
  const lastSetup = useSettingsStore((state) => state.settings.lastSetup);
  const rememberSetup = useRememberSetup();
  const [setup, setSetup] = useState(initialSetup ?? lastSetup);

  useEffect(() => rememberSetup(setup), [setup, rememberSetup]);

  return { setup, changeSetup: setSetup };
}
