import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { type AsyncValue, useAsyncValue } from './useAsyncValue';
import { useMembershipStore } from './useStores';

import type { Offer } from '~/services/billing/types';
import { STORE_OUTCOME_MESSAGES } from '~/utils/text/membershipText';

type StoreOutcome = keyof typeof STORE_OUTCOME_MESSAGES;

interface Paywall {
  offer: AsyncValue<Offer>;
  /** The result of the last purchase or restore that left the player without a membership. */
  outcome: StoreOutcome | null;
  purchase: AsyncAction;
  restore: AsyncAction;
}

/** Goes back on a cancelled purchase, and as soon as the entitlement is active for any reason. */
export function usePaywall(): Paywall {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const membership = useMembershipStore((state) => state);
  const offer = useAsyncValue(membership.loadOffer);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const isMember = membership.entitlement?.active ?? false;

  useEffect(() => {
    if (isMember && isFocused) {
      navigation.goBack();
    }
  }, [isMember, isFocused, navigation]);

  function showOutcome(nextOutcome: StoreOutcome): void {
    setOutcome(nextOutcome);
    AccessibilityInfo.announceForAccessibility(STORE_OUTCOME_MESSAGES[nextOutcome]);
  }

  const purchase = useAsyncAction(async () => {
    setOutcome(null);
    const purchaseOutcome = await membership.purchaseMembership();
    if (purchaseOutcome === 'cancelled') {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } else if (purchaseOutcome !== 'purchased') {
      showOutcome(purchaseOutcome);
    }
  }, STORE_OUTCOME_MESSAGES.unreachable);

  const restore = useAsyncAction(async () => {
    setOutcome(null);
    const restoreOutcome = await membership.restorePurchases();
    if (restoreOutcome !== 'restored') {
      showOutcome(restoreOutcome);
    }
  }, STORE_OUTCOME_MESSAGES.unreachable);

  return { offer, outcome, purchase, restore };
}
