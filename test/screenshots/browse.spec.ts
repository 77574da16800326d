import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { getSampleClipPath } from '../../dev/sampleClips/getSampleClipPath';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';
import { openFault, openPaywallFromSettings, openTab } from '../e2e/support/browse';
import { selectDevOption } from '../e2e/support/devMenu';
import { chooseSetup, getVisibleText, pickFile, tapButton } from '../e2e/support/newAnalysis';

function scrollToText(page: Page, text: string | RegExp) {
  return () =>
    getVisibleText(page, text)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('onboarding', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ isOnboardingShown: true });
  await captureScreen('onboarding-1-filming');
  await tapButton(page, 'Next');
  await captureScreen('onboarding-2-what-is-read');
  await tapButton(page, 'Next');
  await captureScreen('onboarding-3-no-score');
  await tapButton(page, 'Get started');
  await expect(getVisibleText(page, 'No shots yet')).toBeVisible();
  await captureScreen('home-empty');
});

test('library', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await openTab(page, 'Library');
  await captureScreen('library');
  await page.getByRole('searchbox').fill('back');
  await captureScreen('library-search');
  await page.getByRole('searchbox').fill('grip');
  await expect(getVisibleText(page, 'No fault has that name')).toBeVisible();
  await captureScreen('library-no-results');
  await tapButton(page, 'Clear search');
  await openFault(page, 'dink_low_knee_flexion');
  await captureScreen('fault-detail');
  await tapButton(page, 'Back');
  await captureScreen('fault-list');
});

test('shot picker', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await chooseSetup(page, SAMPLE_CLIPS.forehandDriveSide.setup);
  await captureScreen('shot-picker', scrollToText(page, 'Which shot?'));
  await captureScreen('shot-picker-placement', scrollToText(page, 'Net'));
  await page.getByRole('radio', { name: 'Backhand drive' }).tap();
  await page.getByRole('radio', { name: 'Behind' }).tap();
  await captureScreen('shot-picker-hidden-metrics', scrollToText(page, 'Camera angle'));
  await captureScreen('shot-picker-placement-behind', scrollToText(page, 'Net'));
  await page.getByRole('radio', { name: 'Dink' }).tap();
  await page.getByRole('radio', { name: 'Front' }).tap();
  await captureScreen('shot-picker-placement-front', scrollToText(page, 'Net'));
  await pickFile(page, getSampleClipPath(SAMPLE_CLIPS.tooShort));
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen('import-rejected');
});

test('paywall', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ billingState: 'refused' });
  await openPaywallFromSettings(page);
  await captureScreen('paywall');
  await tapButton(page, 'Start free trial');
  await captureScreen('paywall-refused');
  await selectDevOption(page, 'Billing', 'pending');
  await tapButton(page, 'Start free trial');
  await captureScreen('paywall-pending');

  await selectDevOption(page, 'Billing', 'trial_ineligible');
  await tapButton(page, 'Close');
  await tapButton(page, 'See the plan');
  await captureScreen('paywall-no-trial');
  await tapButton(page, 'Restore purchases');
  await captureScreen('paywall-nothing-to-restore');

  await selectDevOption(page, 'Network', 'offline');
  await tapButton(page, 'Close');
  await tapButton(page, 'See the plan');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('paywall-offline');
});

test('a store that does not answer', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ billingState: 'unresponsive' });
  await tapButton(page, 'Settings');
  await captureScreen('settings-membership-unchecked');
  await tapButton(page, 'See the plan');
  await expect(getVisibleText(page, 'Getting the price')).toBeVisible();
  await captureScreen('paywall-loading');

  await selectDevOption(page, 'Billing', 'none');
  await tapButton(page, 'Close');
  await tapButton(page, 'See the plan');
  await expect(page.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
  await selectDevOption(page, 'Billing', 'unresponsive');
  await tapButton(page, 'Start free trial');
  await captureScreen('paywall-purchasing');
});

test('settings of a paying member', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ billingState: 'paid' });
  await tapButton(page, 'Settings');
  await selectDevOption(page, 'Billing', 'network_error');
  await tapButton(page, 'Manage subscription');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('settings-paid-store-error');
});

test('settings and about', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ billingState: 'none' });
  await tapButton(page, 'Settings');
  await captureScreen('settings-no-membership');
  await selectDevOption(page, 'Billing', 'trial');
  await tapButton(page, 'Restore purchases');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('settings-restored');
  await tapButton(page, 'OK');
  await tapButton(page, 'Clear all data');
  await captureScreen('settings-clear-confirmation');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'About SideOn');
  await captureScreen('about');
  for (const title of ['Privacy notice', 'Terms of use']) {
    await tapButton(page, title);
    await captureScreen(title.toLowerCase().replaceAll(' ', '-'));
    await tapButton(page, 'Back');
  }
  await tapButton(page, 'Licences');
  await captureScreen('licenses');
  await tapButton(page, /^Orbitron typeface/);
  await captureScreen('license-text');
});
