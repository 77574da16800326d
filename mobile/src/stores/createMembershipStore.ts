import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MembershipState } from './types';

import type { AppServices } from '~/services/AppServices';
import {
  MembershipService,
  type MembershipServices,
} from '~/services/entitlement/MembershipService';

export function createMembershipStore(
  services: MembershipServices & Pick<AppServices, 'appLifecycle'>
): StoreApi<MembershipState> {
  const membership = new MembershipService(services);
  let isKnownOnline = false;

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
    // A suspended app receives no network event.
    isKnownOnline = false;
    if (isActive) {
      void refreshEntitlement();
    }
  });
  services.networkMonitor.subscribe((isOnline) => {
    // Android repeats the event whenever a capability of the network changes.
    if (isOnline && !isKnownOnline) {
      void refreshEntitlement();
    }
    isKnownOnline = isOnline;
  });
  return store;
}
