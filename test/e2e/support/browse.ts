import { expect, type Page } from '@playwright/test';
import { getFault, getFaultsForShot, getShotType } from '@sideon/core/catalog/catalog';
import type { ShotTypeId } from '@sideon/core/catalog/types';

import { getVisibleText, tapButton } from './newAnalysis';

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
  await expect(page.getByRole('heading', { name: /^See your\sown swing/ })).toBeVisible();
}

/** Returns the fault that the open report lists first. */
export async function readFirstIssue(page: Page, shotTypeId: ShotTypeId) {
  const faults = getFaultsForShot(shotTypeId);
  const namePattern = new RegExp(`^(${faults.map(({ name }) => name).join('|')})$`);
  const firstName = await getVisibleText(page, namePattern).first().textContent();
  return faults.find(({ name }) => name === firstName)!;
}

export function getHistoryRow(page: Page, statusLabel: string) {
  return page.getByRole('button', { name: new RegExp(`, ${statusLabel}$`) });
}
