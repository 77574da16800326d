import pTimeout from 'p-timeout';

import { EntitlementCache } from './EntitlementCache';

import type { AppServices } from '~/services/AppServices';
import type { Entitlement, Offer, PurchaseOutcome } from '~/services/billing/types';
import { checkIsOnline } from '~/services/network/checkIsOnline';
import { logError } from '~/utils/logError';

/** Analyze waits for the store, so a store that hangs must give way to the cache. */
const ENTITLEMENT_TIMEOUT_MS = 4_000;

/** After this time the paywall offers Try again instead of a spinner. */
const OFFER_TIMEOUT_MS = 15_000;

/** What a completed purchase proves when the store gives no details afterwards. */
const PURCHASED_ENTITLEMENT: Entitlement = { active: true, inTrial: false, expiresAt: null };

export type MembershipServices = Pick<AppServices, 'billing' | 'networkMonitor' | 'secureStorage'>;

/**
 * Decides what the store's answers mean. Offline the store is not asked, because both stores then
 * answer from a cache of their own, which would extend the 7 days without limit.
 */
export class MembershipService {
  private readonly cache: EntitlementCache;
  private queryCount = 0;
  private savedQueryNumber = 0;

  constructor(private readonly services: MembershipServices) {
    this.cache = new EntitlementCache(services.secureStorage);
  }

  getCachedEntitlement(): Promise<Entitlement | null> {
    return this.cache.getTrustedEntitlement();
  }

  /** Updates the cache, and resolves with false when the store could not be reached. */
  async refreshEntitlement(): Promise<boolean> {
    const queryNumber = this.getNextQueryNumber();
    const entitlement = await this.queryStore('getEntitlement', () =>
      pTimeout(this.services.billing.getEntitlement(), ENTITLEMENT_TIMEOUT_MS)
    );
    if (entitlement !== null) {
      await this.saveIfNewest(entitlement, queryNumber);
    }
    return entitlement !== null;
  }

  async loadOffer(): Promise<Offer> {
    const offer = await this.queryStore('getOffer', () =>
      pTimeout(this.services.billing.getOffer(), OFFER_TIMEOUT_MS)
    );
    if (offer === null) {
      throw new Error('The store could not be reached for getOffer.');
    }
    return offer;
  }

  async purchaseMembership(): Promise<PurchaseOutcome | 'unreachable'> {
    const outcome = await this.queryStore('purchase', () => this.services.billing.purchase());
    if (outcome === 'purchased' && !(await this.refreshEntitlement())) {
      await this.saveIfNewest(PURCHASED_ENTITLEMENT, this.getNextQueryNumber());
    }
    return outcome ?? 'unreachable';
  }

  async restorePurchases(): Promise<'restored' | 'nothing_to_restore' | 'unreachable'> {
    const entitlement = await this.queryStore('restore', () => this.services.billing.restore());
    if (entitlement === null) {
      return 'unreachable';
    }
    await this.saveIfNewest(entitlement, this.getNextQueryNumber());
    return entitlement.active ? 'restored' : 'nothing_to_restore';
  }

  private getNextQueryNumber(): number {
    this.queryCount += 1;
    return this.queryCount;
  }

  /** Queries overlap, and a slow answer from before a purchase must not replace one from after. */
  private async saveIfNewest(entitlement: Entitlement, queryNumber: number): Promise<void> {
    if (queryNumber > this.savedQueryNumber) {
      this.savedQueryNumber = queryNumber;
      await this.cache.saveEntitlement(entitlement);
    }
  }

  /** Resolves with null when the phone is offline or the query rejects. */
  private async queryStore<Result>(
    methodName: string,
    query: () => Promise<Result>
  ): Promise<Result | null> {
    if (!(await checkIsOnline(this.services.networkMonitor))) {
      return null;
    }
    try {
      return await query();
    } catch (error) {
      logError(`Billing.${methodName} failed.`, error);
      return null;
    }
  }
}
