import { useState } from 'react';

import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useAnalysisStore, useMembershipStore, useSettingsStore } from './useStores';

import { useShowSnackbar } from '~/contexts/SnackbarContext';
import type { Entitlement } from '~/services/billing/types';
import { STORE_OUTCOME_MESSAGES } from '~/utils/text/membershipText';

interface SettingsActions {
  entitlement: Entitlement | null;
  manageSubscription: AsyncAction;
  restore: AsyncAction;
  clearAllData: AsyncAction;
  isConfirmingClear: boolean;
  setIsConfirmingClear: (isConfirming: boolean) => void;
}

export function useSettings(): SettingsActions {
  const showSnackbar = useShowSnackbar();
  const membership = useMembershipStore((state) => state);
  const deleteAllAnalyses = useAnalysisStore((state) => state.deleteAllAnalyses);
  const resetSettings = useSettingsStore((state) => state.resetSettings);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  const manageSubscription = useAsyncAction(
    () => membership.openSubscriptionManagement(),
    "We couldn't open the store. You can manage your membership in the store's own app."
  );
  const restore = useAsyncAction(
    async () => showSnackbar(STORE_OUTCOME_MESSAGES[await membership.restorePurchases()]),
    STORE_OUTCOME_MESSAGES.unreachable
  );
  const clearAllData = useAsyncAction(async () => {
    setIsConfirmingClear(false);
    await deleteAllAnalyses();
    await resetSettings();
    showSnackbar('All your shots and settings are cleared.');
  }, "We couldn't clear everything. Please try again.");

  return {
    entitlement: membership.entitlement,
    manageSubscription,
    restore,
    clearAllData,
    isConfirmingClear,
    setIsConfirmingClear,
  };
}
