import { expect, type Page } from '@playwright/test';
import type { StrokeSetup } from '@sideon/core/stroke/types';

import { chooseSetup, tapButton } from './newAnalysis';

/** Goes from Home to Capture. Chromium denies the camera unless the test has granted it. */
export async function openCapture(page: Page, setup: StrokeSetup) {
  await chooseSetup(page, setup);
  await tapButton(page, 'Film it');
}

/** Waits until the recording's clock shows at least elapsedSeconds. */
export async function waitForRecordingTime(page: Page, elapsedSeconds: number) {
  const clock = page.getByRole('timer', { name: /^Recording, / });
  async function readElapsedSeconds() {
    const [minutes, seconds] = (await clock.getAttribute('aria-label'))!.match(/\d+/g)!;
    return Number(minutes) * 60 + Number(seconds);
  }
  await expect
    .poll(readElapsedSeconds, { timeout: (elapsedSeconds + 30) * 1000, intervals: [250] })
    .toBeGreaterThanOrEqual(elapsedSeconds);
}

/** React Native Web derives AppState from the page's visibility. */
export async function setAppVisibility(page: Page, visibilityState: 'visible' | 'hidden') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
