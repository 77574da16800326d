import type { Hand } from '@sideon/core/catalog/types';

import { useSettingsStore } from './useStores';

/** Returns the paddle hand that the player chose last, so that figures match it. */
export function useHittingHand(): Hand {
  return useSettingsStore((state) => state.settings.lastSetup.hittingHand);
}
