import { expect, type Page } from '@playwright/test';
import { getFault, getShotType } from '@sideon/core/catalog/catalog';

import { tapButton } from './newAnalysis';

export async function openTab(page: Page, name: 'My shots' | 'Library') {
  await page.getByRole('tab', { name }).tap();
}

/** Goes from Home to Fault detail. */
export async function openFault(page: Page, faultId: string) {
  const fault = getFault(faultId);
  await openTab(page, 'Library');
  await tapButton(page, new RegExp(`^${getShotType(fault.shotTypeId).name},`));
  await tapButton(page, new RegExp(`^${fault.name},`));
  await expect(page.getByRole('heading', { name: fault.name })).toBeVisible();
}

/** Goes from Home to Paywall. The billing state must have no membership. */
export async function openPaywallFromSettings(page: Page) {
  await tapButton(page, 'Settings');
  await tapButton(page, 'See the plan');
  await expect(page.getByRole('heading', { name: 'See your own swing' })).toBeVisible();
}

export function getHistoryRow(page: Page, statusLabel: string) {
  return page.getByRole('button', { name: new RegExp(`, ${statusLabel}$`) });
}
