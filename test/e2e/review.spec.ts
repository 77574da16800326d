import type { Page } from '@playwright/test';
import { getFault } from '@sideon/core/catalog/catalog';

import { selectDevOption } from './support/devMenu';
import { expect, test } from './support/fixtures';
import {
  ANALYSIS_TIMEOUT_MS,
  analyzeClip,
  getVisibleText,
  importClip,
  tapButton,
  getClipInput,
  waitForReport,
} from './support/newAnalysis';
import {
  getSkeleton,
  getSkeletonPixels,
  getStages,
  getVideoTimeMs,
  narrowTrimWindow,
  tapSwitch,
} from './support/reviewPlayer';
import { dragHorizontally, getBoundingBox } from './support/touch';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';

const FRAME_DURATION_MS = 1000 / 30;
const DURING_ANALYSIS = { timeout: ANALYSIS_TIMEOUT_MS };
const LONG_BACKSWING = getFault('dink_long_backswing');

async function countPixels(page: Page, color: Parameters<typeof getSkeletonPixels>[1]) {
  return (await getSkeletonPixels(page, color)).length;
}

async function getVideoWidth(page: Page) {
  return (await getBoundingBox(getStages(page).locator('video'))).width;
}

async function getClipOffsetMs(page: Page) {
  return (await getVideoTimeMs(page, 0)) - (await getVideoTimeMs(page, 1));
}

test('Show me seeks to the fault, highlights its joints and labels it', async ({
  page,
  launchApp,
}) => {
  await launchApp({ billingState: 'trial' });
  await analyzeClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));
  await expect(getSkeleton(page)).toBeVisible();
  const contactMs = await getVideoTimeMs(page);
  const still = page.getByRole('button', { name: `Frame of ${LONG_BACKSWING.name}` });
  await expect(still.locator('img')).toHaveCount(1);

  await still.tap();

  await expect(getVisibleText(page, LONG_BACKSWING.evidenceLabel)).toBeInViewport();
  expect(await getVideoTimeMs(page)).toBeLessThan(contactMs);
  await expect.poll(() => countPixels(page, 'highlight')).toBeGreaterThan(100);
});

test('the review player steps, slows, loops, traces and zooms a landscape clip', async ({
  page,
  launchApp,
}) => {
  await launchApp({ billingState: 'trial' });
  await importClip(page, getClipInput(SAMPLE_CLIPS.forehandDriveSide));
  await narrowTrimWindow(page, 110);
  await tapButton(page, 'Analyze');
  await waitForReport(page);
  await expect(getSkeleton(page)).toBeVisible();

  await test.step('a frame step moves one frame', async () => {
    const contactMs = await getVideoTimeMs(page);
    await tapButton(page, 'Next frame');
    expect(await getVideoTimeMs(page)).toBeCloseTo(contactMs + FRAME_DURATION_MS, -1);
  });

  await test.step('the wrist path is drawn', async () => {
    const dotPixelCount = await countPixels(page, 'white');
    await tapSwitch(page, 'Wrist path');
    await expect.poll(() => countPixels(page, 'white')).toBeGreaterThan(dotPixelCount + 50);
  });

  await test.step('without zoom the whole frame fits', async () => {
    expect(await getVideoWidth(page)).toBeGreaterThan(390);
    await tapSwitch(page, 'Zoom to the player');
    await expect.poll(() => getVideoWidth(page)).toBeCloseTo(390, 0);
  });

  await test.step('full screen hides the report', async () => {
    await tapSwitch(page, 'Full screen');
    await expect(page.getByRole('heading', { name: 'Working' })).toBeHidden();
  });

  await test.step('a loop at quarter speed returns from the finish to the ready position', async () => {
    await tapButton(page, 'Go to finish');
    const finishMs = await getVideoTimeMs(page);
    await tapButton(page, 'Speed: normal');
    await tapButton(page, 'Speed: half');
    await tapSwitch(page, 'Loop the swing');
    await tapButton(page, 'Play');
    await expect(getStages(page).locator('video')).toHaveJSProperty('playbackRate', 0.25);
    await expect.poll(() => getVideoTimeMs(page)).toBeLessThan(finishMs - 300);
  });
});

test('a moved contact frame becomes the contact of the rewritten report', async ({
  page,
  launchApp,
}) => {
  await launchApp({ billingState: 'trial' });
  await analyzeClip(page, getClipInput(SAMPLE_CLIPS.dinkSideAfter));
  await tapButton(page, 'Correct it');
  await expect(getVisibleText(page, 'The frame your report uses')).toBeVisible();
  await expect(getSkeleton(page)).toBeVisible();

  await tapButton(page, 'Previous frame');
  await tapButton(page, 'Previous frame');
  await expect(getVisibleText(page, '0.07 s earlier than in your report')).toBeVisible();
  const correctedMs = await getVideoTimeMs(page);
  await tapButton(page, 'Update the report');
  await waitForReport(page);

  await expect.poll(() => getVideoTimeMs(page)).toBeCloseTo(correctedMs, 0);
});

test('with no signal the findings come from the phone until the report arrives', async ({
  page,
  launchApp,
}) => {
  await launchApp({ billingState: 'trial' });
  await selectDevOption(page, 'Network', 'offline');
  await importClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));
  await tapButton(page, 'Analyze');

  await page.getByRole('button', { name: 'See the findings' }).tap(DURING_ANALYSIS);

  await expect(getSkeleton(page)).toBeVisible();
  await expect(getVisibleText(page, LONG_BACKSWING.howToFix)).toBeVisible();
  await expect(page.getByRole('region', { name: 'Camera hid' })).toBeVisible();
  await expect(getVisibleText(page, 'Waiting for a connection')).toBeVisible();

  await selectDevOption(page, 'Network', 'online');

  await expect(getVisibleText(page, LONG_BACKSWING.howToFix)).toBeHidden();
});

test('two dinks are compared side by side, aligned at contact', async ({ page, launchApp }) => {
  await launchApp({ billingState: 'trial' });
  await analyzeClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));
  await tapButton(page, 'Back');
  await analyzeClip(page, getClipInput(SAMPLE_CLIPS.dinkSideAfter));
  await expect(getVisibleText(page, 'Gone since last time')).toBeVisible();

  await tapButton(page, 'Compare');

  await expect(page.getByRole('region', { name: 'What changed' })).toContainText('better');
  await expect(getSkeleton(page)).toHaveCount(2);
  const contactMs = await getVideoTimeMs(page);
  const offsetMs = await getClipOffsetMs(page);
  await dragHorizontally(page.getByRole('slider', { name: 'Video position' }), -120);
  await expect.poll(() => getVideoTimeMs(page)).toBeLessThan(contactMs - 200);
  await expect.poll(() => getClipOffsetMs(page)).toBeCloseTo(offsetMs, -1);
});

test('Processing shows the skeleton on the frames, their count and the time left', async ({
  page,
  launchApp,
}) => {
  await launchApp({ billingState: 'trial' });
  await importClip(page, getClipInput(SAMPLE_CLIPS.forehandDriveSide));

  await tapButton(page, 'Analyze');

  await expect(getVisibleText(page, /^Frame \d+ of 300$/)).toBeVisible(DURING_ANALYSIS);
  await expect(getSkeleton(page)).toBeVisible();
  await expect(getVisibleText(page, /^about \d+ (s|min) left$/)).toBeVisible();
});

test('the player who is tapped among two is the one analyzed', async ({ page, launchApp }) => {
  await launchApp({ billingState: 'trial' });
  await importClip(page, getClipInput(SAMPLE_CLIPS.twoPlayers));
  await tapButton(page, 'Analyze');

  await page.getByRole('button', { name: 'Player 1 from the left' }).tap(DURING_ANALYSIS);
  await waitForReport(page);

  await expect.poll(() => countPixels(page, 'body')).toBeGreaterThan(100);
  const pixels = await getSkeletonPixels(page, 'body');
  const meanX = pixels.reduce((sum, { x }) => sum + x, 0) / pixels.length;
  expect(meanX).toBeCloseTo(SAMPLE_CLIPS.twoPlayers.playerPoint.x, 1);
});
