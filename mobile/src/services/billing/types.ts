export interface Offer {
  /** The store's localized yearly price. */
  displayPrice: string;
  /** Null when the store account is not eligible for the free trial. */
  trialDayCount: number | null;
}

export interface Entitlement {
  active: boolean;
  inTrial: boolean;
  /** Epoch milliseconds; null when the store does not report it. */
  expiresAt: number | null;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'refused';

/** The asynchronous methods reject when the store cannot be reached. */
export interface Billing {
  getOffer(): Promise<Offer>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's subscription page. */
  openSubscriptionManagement(): Promise<void>;
  /** Reports changes outside purchase(), such as an approved pending purchase. */
  subscribeToUpdates(listener: () => void): () => void;
}
