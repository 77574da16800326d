import { act, screen } from '@testing-library/react-native';

import type { FakeBillingState } from '~dev/standIns/FakeBilling';
import { createPhone, waitUntilIdle } from '~test/app/launchApp';
import { renderApp } from '~test/app/renderApp';
import type { FakePhone } from '~test/fakes/FakePhone';

async function renderPaywall(billingState: FakeBillingState, prepare?: (phone: FakePhone) => void) {
  const phone = await createPhone();
  phone.billing.setState(billingState);
  prepare?.(phone);
  const { user } = await renderApp({ phone });

  async function pressButton(name: string) {
    await user.press(screen.getByRole('button', { name }));
    await act(waitUntilIdle);
  }
  await pressButton('Settings');
  await pressButton('See the plan');
  return { phone, pressButton };
}

function suspendOffer(phone: FakePhone) {
  jest.spyOn(phone.billing, 'getOffer').mockReturnValue(new Promise(() => {}));
}

function expectReturnToSettings() {
  expect(screen.getByRole('button', { name: 'Clear all data' })).toBeOnTheScreen();
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

describe('offer', () => {
  test("an eligible account sees the trial, the store's price and the renewal terms", async () => {
    await renderPaywall('none');

    expect(screen.getByText('3 days free, then $39.99 a year')).toBeOnTheScreen();
    expect(screen.getByText(/when the trial ends, and again each year/)).toBeOnTheScreen();
  });

  test('an ineligible account is offered no trial', async () => {
    await renderPaywall('trial_ineligible');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
    expect(screen.queryByText(/trial|free/i)).toBeNull();
  });

  test('nothing can be bought before the price is known', async () => {
    await renderPaywall('none', suspendOffer);

    expect(screen.getByRole('button', { name: 'One moment' })).toBeDisabled();
  });

  test('Try again is offered after 15 s without an answer from the store', async () => {
    await renderPaywall('none', suspendOffer);

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test('Try again loads the offer once the store is reachable', async () => {
    const { phone, pressButton } = await renderPaywall('network_error');

    await act(async () => phone.billing.setState('none'));
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
  });

  test.each(['Terms of use', 'Privacy notice'])('%s can be read before buying', async (title) => {
    const { pressButton } = await renderPaywall('none');

    await pressButton(title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test.each(['none', 'cancelled'] as const)('billing state %s goes back', async (billingState) => {
    const { pressButton } = await renderPaywall(billingState);

    await pressButton('Start free trial');

    expectReturnToSettings();
  });

  test.each([
    ['refused', /The store declined the purchase/],
    ['pending', /waiting for approval/],
  ] as const)('a %s purchase stays with a message', async (billingState, expectedMessage) => {
    const { pressButton } = await renderPaywall(billingState);

    await pressButton('Start free trial');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('an approved pending purchase goes back by itself', async () => {
    const { phone, pressButton } = await renderPaywall('pending');
    await pressButton('Start free trial');

    await act(async () => phone.billing.setState('trial'));

    expectReturnToSettings();
  });

  test('a restore that finds nothing says so', async () => {
    const { pressButton } = await renderPaywall('none');

    await pressButton('Restore purchases');

    expect(screen.getByText(/didn't find an active membership/)).toBeOnTheScreen();
  });
});
