import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  analyzeClip,
  getClipInput,
  importClip,
  tapButton,
  waitForReport,
} from './support/newAnalysis';
import {
  countSkeletonPixels,
  getSkeleton,
  getStages,
  getVideoTimeMs,
  narrowTrimWindow,
  tapSwitch,
} from './support/reviewPlayer';
import { getBoundingBox } from './support/touch';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';

const FRAME_DURATION_MS = 1000 / 30;

async function openDinkReport(page: Page) {
  await analyzeClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));
  await expect(getSkeleton(page)).toBeVisible();
}

async function getVideoWidth(page: Page) {
  return (await getBoundingBox(getStages(page).locator('video'))).width;
}

test.beforeEach(({ launchApp }) => launchApp({ billingState: 'trial' }));

test('a frame step moves one frame', async ({ page }) => {
  await openDinkReport(page);
  const contactMs = await getVideoTimeMs(page);

  await tapButton(page, 'Next frame');

  expect(await getVideoTimeMs(page)).toBeCloseTo(contactMs + FRAME_DURATION_MS, -1);
});

test('the wrist path is drawn', async ({ page }) => {
  await openDinkReport(page);
  const dotPixelCount = await countSkeletonPixels(page, 'white');

  await tapSwitch(page, 'Wrist path');

  await expect.poll(() => countSkeletonPixels(page, 'white')).toBeGreaterThan(dotPixelCount + 50);
});

test('without zoom the whole frame of a landscape clip fits', async ({ page }) => {
  await importClip(page, getClipInput(SAMPLE_CLIPS.forehandDriveSide));
  await narrowTrimWindow(page, 110);
  await tapButton(page, 'Analyze');
  await waitForReport(page);
  await expect.poll(() => getVideoWidth(page)).toBeGreaterThan(390);

  await tapSwitch(page, 'Zoom to the player');

  await expect.poll(() => getVideoWidth(page)).toBeCloseTo(390, 0);
});

test('full screen hides the report', async ({ page }) => {
  await openDinkReport(page);

  await tapSwitch(page, 'Full screen');

  await expect(page.getByRole('heading', { name: 'Working' })).toBeHidden();
});

test('a loop at quarter speed returns from the finish to the ready position', async ({ page }) => {
  await openDinkReport(page);
  await tapButton(page, 'Go to finish');
  const finishMs = await getVideoTimeMs(page);

  await tapButton(page, 'Speed: normal');
  await tapButton(page, 'Speed: half');
  await tapSwitch(page, 'Loop the swing');
  await tapButton(page, 'Play');

  await expect(getStages(page).locator('video')).toHaveJSProperty('playbackRate', 0.25);
  await expect.poll(() => getVideoTimeMs(page)).toBeLessThan(finishMs - 300);
});
