import type { Page } from '@playwright/test';

import { openFault, openPaywallFromSettings } from './support/browse';
import { selectDevOption } from './support/devMenu';
import { expect, test } from './support/fixtures';
import { chooseSetup, getVisibleText, tapButton } from './support/newAnalysis';
import { dragHorizontally, getBoundingBox } from './support/touch';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';

test('onboarding panels follow a swipe', async ({ page, launchApp }) => {
  await launchApp({ isOnboardingShown: true });

  // More than half a panel, so that the result does not depend on the drag's speed.
  await dragHorizontally(page.getByRole('img', { name: /^Prop the phone/ }), -260);

  await expect(page.getByRole('heading', { name: /^We read your body/ })).toBeInViewport();
});

test('a fault has two different figures, each with a description', async ({ page, launchApp }) => {
  await launchApp({ isOnline: false });

  await openFault(page, 'dink_low_knee_flexion');

  function getPaths(name: RegExp) {
    return page
      .getByRole('img', { name })
      .locator('path')
      .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));
  }
  expect(await getPaths(/^The fault: /)).not.toEqual(await getPaths(/^The fix: /));
});

test('the placement diagram moves the phone to the side where the ball is met', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await chooseSetup(page, SAMPLE_CLIPS.forehandDriveSide.setup);
  expect(await getPhoneOffsetY(page, /to your right/)).toBeGreaterThan(0);

  await page.getByRole('radio', { name: 'Left' }).tap();

  expect(await getPhoneOffsetY(page, /to your left/)).toBeLessThan(0);
});

async function getPhoneOffsetY(page: Page, description: RegExp) {
  const diagram = page.getByRole('img', { name: description });
  const phone = await getBoundingBox(diagram.getByText('Phone'));
  const player = await getBoundingBox(diagram.getByText('You'));
  return phone.y - player.y;
}

test.describe('paywall', () => {
  test('a refused purchase stays on the paywall with a message', async ({ page, launchApp }) => {
    await launchApp({ billingState: 'refused' });
    await openPaywallFromSettings(page);

    await tapButton(page, 'Start free trial');

    await expect(getVisibleText(page, 'The store declined the purchase')).toBeVisible();
  });

  test('a pending purchase closes the paywall once it is approved', async ({ page, launchApp }) => {
    await launchApp({ billingState: 'pending' });
    await openPaywallFromSettings(page);
    await tapButton(page, 'Start free trial');
    await expect(getVisibleText(page, 'waiting for approval')).toBeVisible();

    await selectDevOption(page, 'Billing', 'paid');

    await expect(page.getByRole('button', { name: 'Clear all data' })).toBeVisible();
  });

  test('the offer loads on Try again once the connection returns', async ({ page, launchApp }) => {
    await launchApp({ billingState: 'trial_ineligible', isOnline: false });
    await openPaywallFromSettings(page);
    await selectDevOption(page, 'Network', 'online');

    await tapButton(page, 'Try again');

    await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });
});
