import { useAsyncAction } from './useAsyncAction';

import { useAppContext } from '~/contexts/AppContext';

/** Returns a function that opens the app's page in the system settings. */
export function useOpenAppSettings(): () => void {
  const { systemSettings } = useAppContext().services;
  return useAsyncAction(
    () => systemSettings.openAppSettings(),
    "We couldn't open Settings. Open it from your home screen and look for SideOn."
  ).run;
}
