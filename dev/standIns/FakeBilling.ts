import { millisecondsInDay } from 'date-fns/constants';

import type { Billing, Entitlement, Offer, PurchaseOutcome } from '~/services/billing/types';

export const FAKE_BILLING_STATES = [
  'none',
  'trial',
  'paid',
  'expired',
  'refused',
  'network_error',
  'unresponsive',
  'cancelled',
  'pending',
  'trial_ineligible',
] as const;
export type FakeBillingState = (typeof FAKE_BILLING_STATES)[number];

const DISPLAY_PRICE = '$39.99';
const TRIAL_DAY_COUNT = 3;
const MEMBERSHIP_DAY_COUNT = 365;

/** States of an account that has already used its free trial. */
const TRIAL_INELIGIBLE_STATES: FakeBillingState[] = ['paid', 'expired', 'trial_ineligible'];

/** A store account whose state decides the answer of every call. */
export class FakeBilling implements Billing {
  private state: FakeBillingState;
  private readonly listeners = new Set<() => void>();

  constructor(initialState: FakeBillingState = 'none') {
    this.state = initialState;
  }

  getState(): FakeBillingState {
    return this.state;
  }

  /** Notifies the subscribers, as the store does when a subscription changes. */
  setState(state: FakeBillingState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }

  async getOffer(): Promise<Offer> {
    await this.connectToStore();
    return {
      displayPrice: DISPLAY_PRICE,
      trialDayCount: this.isTrialEligible() ? TRIAL_DAY_COUNT : null,
    };
  }

  async purchase(): Promise<PurchaseOutcome> {
    await this.connectToStore();
    if (this.state === 'refused' || this.state === 'cancelled' || this.state === 'pending') {
      return this.state;
    }
    this.setState(this.isTrialEligible() ? 'trial' : 'paid');
    return 'purchased';
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.connectToStore();
    switch (this.state) {
      case 'trial':
        return { active: true, inTrial: true, expiresAt: getTimeAfterDays(TRIAL_DAY_COUNT) };
      case 'paid':
        return { active: true, inTrial: false, expiresAt: getTimeAfterDays(MEMBERSHIP_DAY_COUNT) };
      case 'expired':
        return { active: false, inTrial: false, expiresAt: getTimeAfterDays(-1) };
      default:
        return { active: false, inTrial: false, expiresAt: null };
    }
  }

  async openSubscriptionManagement(): Promise<void> {
    await this.connectToStore();
  }

  subscribeToUpdates(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private isTrialEligible(): boolean {
    return !TRIAL_INELIGIBLE_STATES.includes(this.state);
  }

  /** Rejects in the state network_error, and never settles in the state unresponsive. */
  private async connectToStore(): Promise<void> {
    if (this.state === 'network_error') {
      throw new Error('The store is unreachable: the FakeBilling state is network_error.');
    }
    if (this.state === 'unresponsive') {
      await new Promise(() => undefined);
    }
  }
}

function getTimeAfterDays(dayCount: number): number {
  return Date.now() + dayCount * millisecondsInDay;
}
