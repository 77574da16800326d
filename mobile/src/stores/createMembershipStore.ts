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

  function refreshIfTrue(condition: boolean): void {
    if (condition) {
      void refreshEntitlement();
    }
  }

  const store = createStore<MembershipState>(() => ({
    entitlement: null,
    refreshEntitlement,
    loadOffer: () => membership.loadOffer(),
    purchase: () => membership.purchase().finally(publishEntitlement),
    restore: () => membership.restore().finally(publishEntitlement),
    openSubscriptionManagement: () => services.billing.openSubscriptionManagement(),
  }));
  services.billing.subscribeToUpdates(refreshEntitlement);
  services.appLifecycle.subscribe(refreshIfTrue);
  networkStore.subscribe((state, previous) => refreshIfTrue(state.isOnline && !previous.isOnline));
  return store;
}
