import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MembershipState, NetworkState } from './types';

import type { AppServices } from '~/services/AppServices';
import {
  MembershipService,
  type MembershipServices,
} from '~/services/entitlement/MembershipService';

export function createMembershipStore(
  services: MembershipServices & Pick<AppServices, 'appLifecycle'>,
  networkStore: StoreApi<NetworkState>
): StoreApi<MembershipState> {
  const membership = new MembershipService(services);

  async function publishEntitlement(): Promise<void> {
    store.setState({ entitlement: await membership.getCachedEntitlement() });
  }

  async function refreshEntitlement(): Promise<void> {
    // The cached value is shown while the store answers.
    await publishEntitlement();
    await membership.refreshEntitlement();
    await publishEntitlement();
  }

  const store = createStore<MembershipState>(() => ({
    entitlement: null,
    refreshEntitlement,
    loadOffer: () => membership.loadOffer(),
    purchaseMembership: () => membership.purchaseMembership().finally(publishEntitlement),
    restorePurchases: () => membership.restorePurchases().finally(publishEntitlement),
    openSubscriptionManagement: () => services.billing.openSubscriptionManagement(),
  }));
  services.billing.subscribeToUpdates(refreshEntitlement);
  services.appLifecycle.subscribe((isActive) => {
    if (isActive) {
      void refreshEntitlement();
    }
  });
  networkStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) {
      void refreshEntitlement();
    }
  });
  return store;
}
