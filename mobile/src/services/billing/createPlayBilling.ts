import { millisecondsInDay } from 'date-fns/constants';
import { openURL } from 'expo-linking';

import { MEMBERSHIP_PRODUCT_ID, NO_ENTITLEMENT, getPeriodDayCount } from './membershipProduct';
import type { Billing, Entitlement, Offer, PurchaseOutcome } from './types';
import type {
  PlayBillingModule,
  PlayOffer,
  PlayPurchase,
  PlayPurchaseUpdate,
} from '../../../modules/play-billing/getPlayBillingModule';
import type { KeyValueStorage } from '../storage/types';

import { logError } from '~/utils/logError';

const MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';

/** A purchase has no trial flag, so the trial length of the last offer launched is remembered. */
const TRIAL_DAY_COUNT_KEY = 'playTrialDayCount';

/** Values of BillingClient.BillingResponseCode. */
const RESPONSE_CODES = {
  serviceTimeout: -3,
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  itemAlreadyOwned: 7,
  networkError: 12,
};

function describeOffer({ pricingPhases }: PlayOffer): Offer {
  const trialPhase = pricingPhases.find((phase) => phase.priceAmountMicros === 0);
  return {
    displayPrice: pricingPhases[pricingPhases.length - 1].formattedPrice,
    trialDayCount: trialPhase ? getPeriodDayCount(trialPhase.billingPeriod) : null,
  };
}

/** Ignores a discounted offer, whose first payment would differ from the price on the paywall. */
function selectOffer(offers: PlayOffer[]): PlayOffer {
  const trialOffer = offers.find(
    ({ pricingPhases }) => pricingPhases.length === 2 && pricingPhases[0].priceAmountMicros === 0
  );
  const offer = trialOffer ?? offers.find(({ pricingPhases }) => pricingPhases.length === 1);
  if (offer === undefined) {
    throw new Error(`Google Play has no base plan for ${MEMBERSHIP_PRODUCT_ID}`);
  }
  return offer;
}

function findActivePurchase(purchases: PlayPurchase[]): PlayPurchase | undefined {
  return purchases.find(({ isPurchased, isSuspended }) => isPurchased && !isSuspended);
}

export function createPlayBilling(store: PlayBillingModule, storage: KeyValueStorage): Billing {
  /** Google Play refunds a purchase that is not acknowledged within three days. */
  async function acknowledgePurchases(purchases: PlayPurchase[]): Promise<void> {
    for (const { purchaseToken, isPurchased, isAcknowledged } of purchases) {
      if (isPurchased && !isAcknowledged) {
        await store.acknowledgePurchase(purchaseToken).catch((error) => {
          logError('Acknowledging a purchase failed; the next query repeats it.', error);
        });
      }
    }
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    const purchases = await store.queryPurchases(MEMBERSHIP_PRODUCT_ID);
    await acknowledgePurchases(purchases);
    return purchases;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const purchase = findActivePurchase(await queryPurchases());
    if (purchase === undefined) {
      return NO_ENTITLEMENT;
    }
    const trialDayCount = Number(await storage.getItem(TRIAL_DAY_COUNT_KEY));
    const trialEndsAt = purchase.purchaseTime + trialDayCount * millisecondsInDay;
    // Only a server with the Play Developer API can learn the expiry.
    return {
      active: true,
      inTrial: trialDayCount > 0 && Date.now() < trialEndsAt,
      expiresAt: null,
    };
  }

  function runPurchaseFlow(offerToken: string): Promise<PlayPurchaseUpdate> {
    let subscription: { remove(): void };
    return new Promise<PlayPurchaseUpdate>((resolve, reject) => {
      subscription = store.addListener('onPurchasesUpdated', resolve);
      store.launchPurchase(MEMBERSHIP_PRODUCT_ID, offerToken).then((responseCode) => {
        if (responseCode !== RESPONSE_CODES.ok) {
          resolve({ responseCode, purchases: [] });
        }
      }, reject);
    }).finally(() => subscription.remove());
  }

  function getOutcome(purchases: PlayPurchase[]): PurchaseOutcome {
    if (findActivePurchase(purchases)) {
      return 'purchased';
    }
    return purchases.some(({ isPurchased }) => !isPurchased) ? 'pending' : 'refused';
  }

  async function purchase(): Promise<PurchaseOutcome> {
    const offer = selectOffer(await store.queryOffers(MEMBERSHIP_PRODUCT_ID));
    await storage.setItem(TRIAL_DAY_COUNT_KEY, String(describeOffer(offer).trialDayCount ?? 0));

    const { responseCode, purchases } = await runPurchaseFlow(offer.offerToken);
    switch (responseCode) {
      case RESPONSE_CODES.ok:
        await acknowledgePurchases(purchases);
        return getOutcome(purchases);
      case RESPONSE_CODES.itemAlreadyOwned:
        return getOutcome(await queryPurchases());
      case RESPONSE_CODES.userCanceled:
        return 'cancelled';
      case RESPONSE_CODES.serviceTimeout:
      case RESPONSE_CODES.serviceDisconnected:
      case RESPONSE_CODES.serviceUnavailable:
      case RESPONSE_CODES.networkError:
        throw new Error(`Google Play is unreachable: response code ${responseCode}`);
      default:
        return 'refused';
    }
  }

  return {
    getOffer: async () =>
      describeOffer(selectOffer(await store.queryOffers(MEMBERSHIP_PRODUCT_ID))),
    purchase,
    // Purchases belong to the Google account, so a query restores them.
    restore: getEntitlement,
    getEntitlement,

    async openSubscriptionManagement() {
      await openURL(MANAGEMENT_URL);
    },

    subscribeToUpdates(listener) {
      const subscription = store.addListener('onPurchasesUpdated', () => listener());
      return () => subscription.remove();
    },
  };
}
