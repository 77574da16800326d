import { formatFullDate } from './formatDate';

import type { Entitlement, Offer } from '~/services/billing/types';

/** What to tell the player after a purchase or a restore. */
export const STORE_OUTCOME_MESSAGES = {
  restored: 'Your membership is restored.',
  nothing_to_restore: "We didn't find an active membership on this store account.",
  unreachable: "We couldn't reach the store. Check your connection and try again.",
  refused: 'The store declined the purchase. Check your payment method and try again.',
  pending: 'Your purchase is waiting for approval. Analysis unlocks as soon as it goes through.',
};

export function describePrice({ displayPrice, trialDayCount }: Offer): string {
  const price = `${displayPrice} a year`;
  return trialDayCount === null ? price : `${trialDayCount} days free, then ${price}`;
}

/** offer is null until the store has answered. */
export function getPurchaseLabel(offer: Offer | null): string {
  if (offer === null) {
    return 'One moment';
  }
  return offer.trialDayCount === null ? 'Subscribe' : 'Start free trial';
}

/** offer is null until the store has answered. */
export function describeRenewal(offer: Offer | null): string {
  const renewal = 'Renews unless you cancel in the store at least 24 hours before a period ends.';
  if (offer === null) {
    return `${renewal} You see the price before you pay.`;
  }
  const firstCharge = offer.trialDayCount === null ? 'now' : 'when the trial ends';
  return `${renewal} You are charged ${offer.displayPrice} ${firstCharge}, and again each year.`;
}

export function describeMembership(entitlement: Entitlement | null): {
  title: string;
  detail: string;
} {
  if (entitlement === null) {
    return {
      title: 'Membership not checked',
      detail: 'Connect to the internet so that we can ask the store.',
    };
  }
  if (!entitlement.active) {
    return {
      title: 'No membership',
      detail: 'The Library and your past reports are free. New analyses need a membership.',
    };
  }
  const { inTrial, expiresAt } = entitlement;
  // The store does not say whether the membership will renew, so neither does this text.
  const period = expiresAt === null ? '' : ` This period runs until ${formatFullDate(expiresAt)}.`;
  return {
    title: inTrial ? 'Free trial' : 'Yearly membership',
    detail: `Analyze as many shots as you like.${period}`,
  };
}
