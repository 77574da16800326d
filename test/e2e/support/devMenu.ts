import type { Page } from '@playwright/test';

export async function selectDevOption(
  page: Page,
  group: 'Billing' | 'Network' | 'Report writer',
  option: string
) {
  await page.getByRole('button', { name: 'Dev menu' }).tap();
  const menu = page.getByRole('dialog', { name: 'Dev menu' });
  await menu
    .getByRole('radiogroup', { name: group })
    .getByRole('radio', { name: option, exact: true })
    .tap();
  await menu.getByRole('button', { name: 'Back' }).tap();
}
