import { millisecondsInDay } from 'date-fns/constants';
import { openURL } from 'expo-linking';

import { createPlayBilling } from './createPlayBilling';
import type {
  PlayBillingModule,
  PlayOffer,
  PlayPurchase,
  PlayPurchaseUpdate,
} from '../../../modules/play-billing/getPlayBillingModule';

import { FakeKeyValueStorage } from '~test/fakes/FakeKeyValueStorage';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('~/utils/logError');

const YEAR = { formattedPrice: '$39.99', priceAmountMicros: 39_990_000, billingPeriod: 'P1Y' };
const FREE_DAYS = { formattedPrice: 'Free', priceAmountMicros: 0, billingPeriod: 'P3D' };
const BASE_PLAN = { offerToken: 'base', pricingPhases: [YEAR] };
const TRIAL_OFFER = { offerToken: 'trial', pricingPhases: [FREE_DAYS, YEAR] };
const DISCOUNT = { offerToken: 'sale', pricingPhases: [{ ...YEAR, priceAmountMicros: 1 }, YEAR] };
const PURCHASE = {
  purchaseToken: 'token',
  purchaseTime: 0,
  isPurchased: true,
  isAcknowledged: false,
  isSuspended: false,
};

/** As on Google Play, launching only opens the sheet, and the outcome arrives as an event. */
class MockPlayStore implements PlayBillingModule {
  offers: PlayOffer[] = [DISCOUNT, BASE_PLAN, TRIAL_OFFER];
  purchases: PlayPurchase[] = [];
  launchResponseCode = 0;
  update: PlayPurchaseUpdate = { responseCode: 0, purchases: [PURCHASE] };
  launchedOfferToken: string | null = null;
  readonly listeners = new Set<(update: PlayPurchaseUpdate) => void>();
  readonly acknowledgePurchase = jest.fn(async (_purchaseToken: string) => {});

  async queryOffers() {
    return this.offers;
  }

  async queryPurchases() {
    return this.purchases;
  }

  async launchPurchase(_productId: string, offerToken: string) {
    this.launchedOfferToken = offerToken;
    if (this.launchResponseCode === 0) {
      setTimeout(() => this.listeners.forEach((listener) => listener(this.update)));
    }
    return this.launchResponseCode;
  }

  addListener(_eventName: string, listener: (update: PlayPurchaseUpdate) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
}

let store: MockPlayStore;
let billing: ReturnType<typeof createPlayBilling>;

beforeEach(() => {
  store = new MockPlayStore();
  billing = createPlayBilling(store, new FakeKeyValueStorage());
});

describe('getOffer', () => {
  test('shows the yearly price with the trial', async () => {
    expect(await billing.getOffer()).toEqual({ displayPrice: '$39.99', trialDayCount: 3 });
  });

  test('promises no trial when Google Play lists none', async () => {
    store.offers = [BASE_PLAN];

    expect(await billing.getOffer()).toEqual({ displayPrice: '$39.99', trialDayCount: null });
  });

  test('rejects when the product has no base plan', async () => {
    store.offers = [];

    await expect(billing.getOffer()).rejects.toThrow('no base plan');
  });
});

describe('purchase', () => {
  test.each([
    ['trial', [DISCOUNT, BASE_PLAN, TRIAL_OFFER]],
    ['base', [DISCOUNT, BASE_PLAN]],
  ])('launches the %s offer that the paywall showed', async (offerToken, offers) => {
    store.offers = offers;

    await billing.purchase();

    expect(store.launchedOfferToken).toBe(offerToken);
  });

  test('acknowledges a completed purchase', async () => {
    expect(await billing.purchase()).toBe('purchased');
    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test('neither grants nor acknowledges a pending payment', async () => {
    store.update.purchases = [{ ...PURCHASE, isPurchased: false }];

    expect(await billing.purchase()).toBe('pending');
    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test.each([
    [1, 'cancelled'],
    [3, 'refused'],
    [6, 'refused'],
  ])('response code %d is %s', async (responseCode, expected) => {
    store.update = { responseCode, purchases: [] };

    expect(await billing.purchase()).toBe(expected);
  });

  test.each([-3, -1, 2, 12])('response code %d rejects as unreachable', async (responseCode) => {
    store.update = { responseCode, purchases: [] };

    await expect(billing.purchase()).rejects.toThrow('unreachable');
  });

  test('restores a subscription that is already owned', async () => {
    store.launchResponseCode = 7;
    store.purchases = [PURCHASE];

    expect(await billing.purchase()).toBe('purchased');
  });

  test('removes its listener when the sheet fails to open', async () => {
    store.launchResponseCode = 5;

    await billing.purchase();

    expect(store.listeners.size).toBe(0);
  });
});

describe('getEntitlement', () => {
  test.each([
    ['pending', { isPurchased: false }],
    ['suspended', { isSuspended: true }],
  ])('a %s purchase is not active', async (_description, changes) => {
    store.purchases = [{ ...PURCHASE, ...changes }];

    expect(await billing.getEntitlement()).toMatchObject({ active: false });
  });

  test('acknowledges a purchase that completed while the app was closed', async () => {
    store.purchases = [PURCHASE];

    await billing.getEntitlement();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test('stays active when the acknowledgement fails', async () => {
    store.purchases = [PURCHASE];
    store.acknowledgePurchase.mockRejectedValue(new Error('Response code 2'));

    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  test.each([
    [2, true],
    [4, false],
  ])('%d days after starting the trial, inTrial is %s', async (dayCount, inTrial) => {
    await billing.purchase();
    store.purchases = [{ ...PURCHASE, purchaseTime: Date.now() - dayCount * millisecondsInDay }];

    expect(await billing.getEntitlement()).toEqual({ active: true, inTrial, expiresAt: null });
  });
});

test('forwards a purchase update', () => {
  const listener = jest.fn();
  billing.subscribeToUpdates(listener);

  store.listeners.forEach((emitUpdate) => emitUpdate(store.update));

  expect(listener).toHaveBeenCalledTimes(1);
});

test("opens Google Play's subscription page", async () => {
  await billing.openSubscriptionManagement();

  expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});
