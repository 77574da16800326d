import type { Page } from '@playwright/test';
import { getFault } from '@sideon/core/catalog/catalog';

import { selectDevOption } from './support/devMenu';
import { expect, test } from './support/fixtures';
import {
  ANALYSIS_TIMEOUT_MS,
  analyzeClip,
  getVisibleText,
  importClip,
  queueClip,
  tapButton,
  getClipInput,
  waitForReport,
} from './support/newAnalysis';
import {
  countSkeletonPixels,
  getSkeleton,
  getSkeletonPixels,
  getVideoTimeMs,
} from './support/reviewPlayer';
import { dragHorizontally } from './support/touch';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';

const DURING_ANALYSIS = { timeout: ANALYSIS_TIMEOUT_MS };
const LONG_BACKSWING = getFault('dink_long_backswing');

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
  await expect.poll(() => countSkeletonPixels(page, 'highlight')).toBeGreaterThan(100);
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
  await queueClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));

  await tapButton(page, 'See the findings');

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

  await expect.poll(() => countSkeletonPixels(page, 'body')).toBeGreaterThan(100);
  const pixels = await getSkeletonPixels(page, 'body');
  const meanX = pixels.reduce((sum, { x }) => sum + x, 0) / pixels.length;
  expect(meanX).toBeCloseTo(SAMPLE_CLIPS.twoPlayers.playerPoint.x, 1);
});
