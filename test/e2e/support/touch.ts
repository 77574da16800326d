import type { Locator, Page } from '@playwright/test';

const MOVE_STEP_COUNT = 12;

/** A touch that ends while moving starts a fling, and Chromium spends the next tap on stopping it. */
const RELEASE_DELAY_MS = 200;

interface Point {
  x: number;
  y: number;
}

export async function getBoundingBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} is not visible, so it has no bounding box.`);
  }
  return box;
}

/** Playwright's touchscreen only taps, so a drag is sent through the DevTools protocol. */
async function dragTouch(page: Page, start: Point, end: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const fraction = step / MOVE_STEP_COUNT;
    const point = {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Drags horizontally from the center of the locator by offsetX pixels. */
export async function dragHorizontally(locator: Locator, offsetX: number) {
  await locator.hover({ trial: true });
  const box = await getBoundingBox(locator);
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await dragTouch(locator.page(), center, { x: center.x + offsetX, y: center.y });
}
