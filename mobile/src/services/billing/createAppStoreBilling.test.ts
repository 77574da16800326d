import { openURL } from 'expo-linking';

import { createAppStoreBilling } from './createAppStoreBilling';
import { MEMBERSHIP_PRODUCT_ID } from './membershipProduct';
import type { AppStoreBillingModule } from '../../../modules/app-store-billing/getAppStoreBillingModule';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const TRIAL = { isEligible: true, isFreeTrial: true, period: 'P3D' };
const MEMBERSHIP = {
  productId: MEMBERSHIP_PRODUCT_ID,
  isVerified: true,
  isIntroductoryOffer: false,
  expiresAt: 4_000_000_000_000,
};

function createBilling(store: Partial<AppStoreBillingModule>) {
  return createAppStoreBilling(store as AppStoreBillingModule);
}

test.each([
  ['an eligible account', TRIAL, 3],
  ['an account that has used its trial', { ...TRIAL, isEligible: false }, null],
  ['a paid introductory price', { ...TRIAL, isFreeTrial: false }, null],
  ['a product without an offer', undefined, null],
])('the offer for %s has the right trial', async (_description, introductoryOffer, expected) => {
  const billing = createBilling({
    getSubscription: async () => ({ displayPrice: '39,99 €', introductoryOffer }),
  });

  expect(await billing.getOffer()).toEqual({ displayPrice: '39,99 €', trialDayCount: expected });
});

test.each([
  ['verified', 'purchased'],
  ['unverified', 'refused'],
  ['failed', 'refused'],
  ['pending', 'pending'],
  ['cancelled', 'cancelled'],
] as const)('a %s purchase is %s', async (result, expected) => {
  expect(await createBilling({ purchase: async () => result }).purchase()).toBe(expected);
});

test('a purchase rejects when the store is unreachable', async () => {
  const billing = createBilling({ purchase: async () => 'network_error' });

  await expect(billing.purchase()).rejects.toThrow('unreachable');
});

test('an introductory transaction is a trial', async () => {
  const billing = createBilling({
    getCurrentEntitlements: async () => [{ ...MEMBERSHIP, isIntroductoryOffer: true }],
  });

  expect(await billing.getEntitlement()).toEqual({
    active: true,
    inTrial: true,
    expiresAt: MEMBERSHIP.expiresAt,
  });
});

test.each([
  ['in its billing grace period', { expiresAt: 1 }, true],
  ['that is unverified', { isVerified: false }, false],
  ['of another product', { productId: 'other' }, false],
])('a transaction %s sets active correctly', async (_description, changes, active) => {
  const billing = createBilling({
    getCurrentEntitlements: async () => [{ ...MEMBERSHIP, ...changes }],
  });

  expect(await billing.getEntitlement()).toMatchObject({ active });
});

test('restore reads the entitlements after syncing', async () => {
  const entitlements: (typeof MEMBERSHIP)[] = [];
  const billing = createBilling({
    syncPurchases: async () => {
      entitlements.push(MEMBERSHIP);
    },
    getCurrentEntitlements: async () => entitlements,
  });

  expect(await billing.restore()).toMatchObject({ active: true });
});

test('a refresh never syncs, which would prompt for a password', async () => {
  const syncPurchases = jest.fn();

  await createBilling({ syncPurchases, getCurrentEntitlements: async () => [] }).getEntitlement();

  expect(syncPurchases).not.toHaveBeenCalled();
});

test('forwards a transaction update', () => {
  const addListener = jest.fn();
  const listener = jest.fn();
  createBilling({ addListener }).subscribeToUpdates(listener);

  addListener.mock.lastCall[1]();

  expect(listener).toHaveBeenCalledTimes(1);
});

test("opens the App Store's subscription page", async () => {
  await createBilling({}).openSubscriptionManagement();

  expect(openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
