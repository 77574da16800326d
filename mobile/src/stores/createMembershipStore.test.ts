import { millisecondsInDay } from 'date-fns/constants';

import type { MembershipState } from './types';

import type { FakeBillingState } from '~dev/standIns/FakeBilling';
import { createPhone, type HeadlessApp, launchApp, waitUntilIdle } from '~test/app/launchApp';

const SEVEN_DAYS_MS = 7 * millisecondsInDay;

let app: HeadlessApp;

async function launchWithBilling(billingState: FakeBillingState): Promise<void> {
  const phone = await createPhone();
  phone.billing.setState(billingState);
  app = await launchApp(phone);
}

function getMembership(): MembershipState {
  return app.stores.membershipStore.getState();
}

async function tapAnalyze(): Promise<string> {
  return app.state.startAnalysis(await app.addAnalysis({ status: 'draft' }));
}

async function restartOfflineAfter(elapsedMs: number): Promise<void> {
  app.phone.network.setOnline(false);
  jest.setSystemTime(Date.now() + elapsedMs);
  app = await launchApp(app.phone);
}

describe('Analyze', () => {
  it.each<[FakeBillingState, string]>([
    ['trial', 'started'],
    ['paid', 'started'],
    ['none', 'membership_required'],
    ['expired', 'membership_required'],
    ['pending', 'membership_required'],
    ['network_error', 'membership_required'],
  ])('with the store state %s gives %s', async (billingState, expectedOutcome) => {
    await launchWithBilling(billingState);

    expect(await tapAnalyze()).toBe(expectedOutcome);
  });

  it('is gated when the store answers "expired" without a notification', async () => {
    await launchWithBilling('paid');
    const expired = { active: false, inTrial: false, expiresAt: Date.now() };
    jest.spyOn(app.phone.billing, 'getEntitlement').mockResolvedValue(expired);

    expect(await tapAnalyze()).toBe('membership_required');
  });

  it('gates a re-run and leaves the report open', async () => {
    await launchWithBilling('paid');
    const analysisId = await app.addAnalysis();
    app.phone.billing.setState('expired');

    expect(await app.state.startAnalysis(analysisId)).toBe('membership_required');
    expect(await app.loadReport(analysisId)).not.toBeNull();
  });

  it('uses the cache when the store is unreachable', async () => {
    await launchWithBilling('paid');
    app.phone.billing.setState('network_error');

    expect(await tapAnalyze()).toBe('started');
  });

  it('uses the cache after 4 s when the store hangs', async () => {
    await launchWithBilling('paid');
    jest.spyOn(app.phone.billing, 'getEntitlement').mockReturnValue(new Promise(() => {}));
    app.phone.appLifecycle.setActive(true);

    const outcome = tapAnalyze();
    await waitUntilIdle();
    await jest.advanceTimersByTimeAsync(4_000);

    expect(await Promise.race([outcome, 'waiting'])).toBe('started');
  });
});

describe('the cache', () => {
  beforeEach(() => launchWithBilling('trial'));

  it.each([
    ['exactly 7 days, past expiresAt', SEVEN_DAYS_MS, 'started'],
    ['7 days and 1 ms', SEVEN_DAYS_MS + 1, 'membership_required'],
    ['a clock set back', -1, 'membership_required'],
  ])('offline after %s', async (_name, elapsedMs, expectedOutcome) => {
    await restartOfflineAfter(elapsedMs);

    expect(await tapAnalyze()).toBe(expectedOutcome);
  });

  it("is not extended by the store's own offline answer", async () => {
    await restartOfflineAfter(SEVEN_DAYS_MS);
    await restartOfflineAfter(1);

    expect(getMembership().entitlement).toBeNull();
  });

  it('expires while the app keeps running', async () => {
    await restartOfflineAfter(0);
    jest.setSystemTime(Date.now() + SEVEN_DAYS_MS + 1);

    expect(await tapAnalyze()).toBe('membership_required');
  });

  it('is renewed when the connection returns', async () => {
    await restartOfflineAfter(SEVEN_DAYS_MS + 1);

    app.phone.network.setOnline(true);
    await waitUntilIdle();

    expect(getMembership().entitlement).toMatchObject({ active: true, inTrial: true });
  });

  it('is renewed once when the connection is reported repeatedly', async () => {
    await restartOfflineAfter(0);
    const getEntitlement = jest.spyOn(app.phone.billing, 'getEntitlement');

    app.phone.network.setOnline(true);
    app.phone.network.setOnline(true);
    await waitUntilIdle();

    expect(getEntitlement).toHaveBeenCalledTimes(1);
  });

  it('is renewed when a connection returns that was lost while the app was suspended', async () => {
    app.phone.network.setOnline(true);
    const isOnline = jest.spyOn(app.phone.network, 'isOnline').mockResolvedValue(false);
    jest.setSystemTime(Date.now() + SEVEN_DAYS_MS + 1);
    app.phone.appLifecycle.setActive(true);
    await waitUntilIdle();

    isOnline.mockRestore();
    app.phone.network.setOnline(true);
    await waitUntilIdle();

    expect(getMembership().entitlement).toMatchObject({ active: true });
  });

  it('remembers "expired" offline', async () => {
    app.phone.billing.setState('expired');
    await waitUntilIdle();

    await restartOfflineAfter(0);

    expect(await tapAnalyze()).toBe('membership_required');
  });

  it('grants nothing when it is malformed', async () => {
    app.phone.secureStorage.items.set('entitlement', '{"active":true}');

    await restartOfflineAfter(0);

    expect(getMembership().entitlement).toBeNull();
  });

  it('does not block a member when the keychain refuses the write', async () => {
    app.phone.secureStorage.items.clear();
    jest.spyOn(app.phone.secureStorage, 'setItem').mockRejectedValue(new Error('Locked.'));
    app = await launchApp(app.phone);

    expect(await tapAnalyze()).toBe('started');
  });
});

describe('purchase', () => {
  it.each<[FakeBillingState, string, boolean]>([
    ['none', 'purchased', true],
    ['trial_ineligible', 'purchased', true],
    ['refused', 'refused', false],
    ['cancelled', 'cancelled', false],
    ['pending', 'pending', false],
    ['network_error', 'unreachable', false],
  ])('with the store state %s gives %s', async (billingState, expectedOutcome, isActive) => {
    await launchWithBilling(billingState);

    expect(await getMembership().purchaseMembership()).toBe(expectedOutcome);
    expect(getMembership().entitlement?.active ?? false).toBe(isActive);
  });

  it('unlocks analysis when the store becomes unreachable right after the payment', async () => {
    await launchWithBilling('none');
    jest.spyOn(app.phone.billing, 'getEntitlement').mockRejectedValue(new Error('Unreachable.'));

    await getMembership().purchaseMembership();

    expect(await tapAnalyze()).toBe('started');
  });

  it('is not undone by an answer that the store began before the payment', async () => {
    await launchWithBilling('none');
    const inactive = await app.phone.billing.getEntitlement();
    jest
      .spyOn(app.phone.billing, 'getEntitlement')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(() => resolve(inactive), 1_000)));
    app.phone.appLifecycle.setActive(true);
    await waitUntilIdle();

    const purchase = getMembership().purchaseMembership();
    await jest.advanceTimersByTimeAsync(1_000);
    await purchase;

    expect(getMembership().entitlement?.active).toBe(true);
  });

  it('takes effect when a pending payment is approved later', async () => {
    await launchWithBilling('pending');
    await getMembership().purchaseMembership();

    app.phone.billing.setState('paid');
    await waitUntilIdle();

    expect(getMembership().entitlement?.active).toBe(true);
  });
});

describe('restorePurchases', () => {
  it.each<[FakeBillingState, string]>([
    ['paid', 'restored'],
    ['none', 'nothing_to_restore'],
    ['expired', 'nothing_to_restore'],
    ['network_error', 'unreachable'],
  ])('with the store state %s gives %s', async (billingState, expectedOutcome) => {
    await launchWithBilling(billingState);

    expect(await getMembership().restorePurchases()).toBe(expectedOutcome);
  });

  it("does not accept the store's own offline answer", async () => {
    await launchWithBilling('paid');
    await restartOfflineAfter(SEVEN_DAYS_MS + 1);

    expect(await getMembership().restorePurchases()).toBe('unreachable');
  });
});

it('rejects loadOffer while offline', async () => {
  await launchWithBilling('none');
  app.phone.network.setOnline(false);

  await expect(getMembership().loadOffer()).rejects.toThrow('could not be reached');
});
