import { openURL } from 'expo-linking';

import { MEMBERSHIP_PRODUCT_ID, NO_ENTITLEMENT, getPeriodDayCount } from './membershipProduct';
import type { Billing, Entitlement } from './types';
import type { AppStoreBillingModule } from '../../../modules/app-store-billing/getAppStoreBillingModule';

const MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';

export function createAppStoreBilling(store: AppStoreBillingModule): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    const membership = (await store.getCurrentEntitlements()).find(
      ({ productId, isVerified }) => productId === MEMBERSHIP_PRODUCT_ID && isVerified
    );
    if (membership === undefined) {
      return NO_ENTITLEMENT;
    }
    // expiresAt is not compared with the clock: it is in the past during the billing grace period.
    return {
      active: true,
      inTrial: membership.isIntroductoryOffer,
      expiresAt: membership.expiresAt ?? null,
    };
  }

  return {
    async getOffer() {
      const { displayPrice, introductoryOffer } =
        await store.getSubscription(MEMBERSHIP_PRODUCT_ID);
      const hasTrial = introductoryOffer?.isEligible && introductoryOffer.isFreeTrial;
      return {
        displayPrice,
        trialDayCount: hasTrial ? getPeriodDayCount(introductoryOffer.period) : null,
      };
    },

    async purchase() {
      const result = await store.purchase(MEMBERSHIP_PRODUCT_ID);
      switch (result) {
        case 'verified':
          return 'purchased';
        case 'pending':
        case 'cancelled':
          return result;
        case 'unverified':
        case 'failed':
          return 'refused';
        case 'network_error':
          throw new Error('The App Store is unreachable');
      }
    },

    async restore() {
      await store.syncPurchases();
      return getEntitlement();
    },

    getEntitlement,

    async openSubscriptionManagement() {
      await openURL(MANAGEMENT_URL);
    },

    subscribeToUpdates(listener) {
      const subscription = store.addListener('onTransactionUpdate', () => listener());
      return () => subscription.remove();
    },
  };
}
