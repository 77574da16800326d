import { act, screen } from '@testing-library/react-native';

import type { FakeBillingState } from '~dev/standIns/FakeBilling';
import { launchApp, waitUntilIdle } from '~test/app/launchApp';
import { renderApp } from '~test/app/renderApp';

async function renderSettings(billingState: FakeBillingState = 'paid') {
  const app = await launchApp();
  await app.addAnalysis({ status: 'draft' });
  app.phone.billing.setState(billingState);
  const { user, phone } = await renderApp({ phone: app.phone });

  async function pressButton(name: string) {
    await user.press(screen.getByRole('button', { name }));
    await act(waitUntilIdle);
  }
  await pressButton('Settings');
  return { phone, pressButton };
}

test.each([
  ['trial', 'Free trial'],
  ['paid', 'Yearly membership'],
  ['expired', 'No membership'],
] as const)('billing state %s is shown as "%s"', async (billingState, expectedTitle) => {
  await renderSettings(billingState);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('Manage subscription opens the store', async () => {
  const { phone, pressButton } = await renderSettings();
  const openStore = jest.spyOn(phone.billing, 'openSubscriptionManagement');

  await pressButton('Manage subscription');

  expect(openStore).toHaveBeenCalledTimes(1);
});

test('Restore purchases reports its result', async () => {
  const { pressButton } = await renderSettings();

  await pressButton('Restore purchases');

  expect(screen.getByText('Your membership is restored.')).toBeOnTheScreen();
});

test('Clear all data first says that it does not cancel the subscription', async () => {
  const { phone, pressButton } = await renderSettings();

  await pressButton('Clear all data');

  expect(screen.getByText(/does not cancel your subscription/)).toBeOnTheScreen();
  expect(phone.files.storedFiles.size).toBeGreaterThan(0);
});

test('a confirmed Clear all data deletes every stored file', async () => {
  const { phone, pressButton } = await renderSettings();

  await pressButton('Clear all data');
  await pressButton('Clear everything');

  expect(phone.files.storedFiles.size).toBe(0);
});

test("About names what is read, what is not, and the model's licence", async () => {
  const { pressButton } = await renderSettings();

  await pressButton('About SideOn');

  for (const text of ['Shoulder turn', 'Spin', /BlazePose model, under the Apache License/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
