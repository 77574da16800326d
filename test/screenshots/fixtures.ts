import type { Page } from '@playwright/test';
import path from 'node:path';

import { test as appTest } from '../e2e/support/fixtures';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 1.5;

/** Time for a transition or a layout change to reach the screen. */
const SETTLE_DELAY_MS = 450;

const HIDE_DEV_MENU_STYLE = 'button[aria-label="Dev menu"] { visibility: hidden; }';

/** A new size takes one frame each to be measured, rendered, and redrawn by Reanimated and Skia. */
const SETTLE_FRAME_COUNT = 4;

/** On a busy machine SETTLE_DELAY_MS can pass without a frame being drawn. */
async function waitForAnimationFrames(page: Page) {
  for (let frameIndex = 0; frameIndex < SETTLE_FRAME_COUNT; frameIndex += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** React Native Web has no font scale, so this scales each text node as a phone would. */
async function scaleFonts(page: Page, scale: number) {
  return page.evaluateHandle((fontScale) => {
    const textElements = [...document.querySelectorAll<HTMLElement>('[dir="auto"]')].filter(
      (element) => element.ariaHidden !== 'true'
    );
    const originals = textElements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, cssText: element.style.cssText, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of originals) {
      element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
    }
    return originals;
  }, scale);
}

interface ScreenshotFixtures {
  /**
   * Saves the current state at both phone sizes and with large text. prepareViewport runs before
   * each picture, for example to scroll a section into view.
   */
  captureScreen: (name: string, prepareViewport?: () => Promise<unknown>) => Promise<void>;
}

export const test = appTest.extend<ScreenshotFixtures>({
  captureScreen: async ({ page }, provide, testInfo) => {
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? testInfo.outputDir;

    await provide(async (name, prepareViewport) => {
      async function saveScreenshot(variant: string) {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await waitForAnimationFrames(page);
        await prepareViewport?.();
        await page.screenshot({
          path: path.join(outputDirectory, variant, `${name}.png`),
          style: HIDE_DEV_MENU_STYLE,
        });
      }

      await saveScreenshot('390x844');

      const originals = await scaleFonts(page, LARGE_FONT_SCALE);
      await saveScreenshot('390x844-large-text');
      await originals.evaluate((entries) => {
        for (const { element, cssText } of entries) {
          element.style.cssText = cssText;
        }
      });

      await page.setViewportSize(SMALL_VIEWPORT);
      await saveScreenshot('320x568');
      await page.setViewportSize(REGULAR_VIEWPORT);
    });
  },
});

export { expect } from '@playwright/test';
