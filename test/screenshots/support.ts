import { expect, type Page } from '@playwright/test';

import { ANALYSIS_TIMEOUT_MS, getVisibleText } from '../e2e/support/newAnalysis';
import { Gate } from '../fakes/Gate';

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(getVisibleText(page, text)).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
}

/** Delays the matching requests until the returned gate is opened. */
export async function holdRequests(page: Page, urlPattern: string) {
  const gate = new Gate();
  gate.close();
  await page.route(urlPattern, async (route) => {
    await gate.waitUntilOpen();
    await route.continue();
  });
  return gate;
}

export async function deleteStoredFiles(page: Page) {
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry('analyses', { recursive: true });
  });
}
