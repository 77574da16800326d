import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { deleteStoredFiles, waitForText } from './support';
import { getLongRecording } from '../../dev/clipGenerator/getLongRecording';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';
import {
  ANALYSIS_TIMEOUT_MS,
  analyzeClip,
  importClip,
  tapButton,
  getClipInput,
  waitForReport,
} from '../e2e/support/newAnalysis';
import {
  getSkeleton,
  scrollToTop,
  narrowTrimWindow,
  tapSwitch,
  waitForFrames,
} from '../e2e/support/reviewPlayer';

const MS_PER_DAY = 86_400_000;

function scrollToSection(page: Page, name: string) {
  return () => scrollToTop(page.getByRole('region', { name }));
}

async function waitForFilmstrip(page: Page) {
  await expect(page.getByTestId('filmstrip').locator('img')).not.toHaveCount(0);
}

test('a landscape clip from Trim to its report', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ billingState: 'trial' });
  await importClip(page, getClipInput(SAMPLE_CLIPS.forehandDriveSide));
  await narrowTrimWindow(page, 90);
  await waitForFilmstrip(page);
  await captureScreen('trim-landscape');

  await tapButton(page, 'Analyze');
  await expect(getSkeleton(page)).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
  await captureScreen('processing-extracting');

  await waitForReport(page);
  await captureScreen('detail-landscape', () => waitForFrames(page));
  await tapSwitch(page, 'Wrist path');
  await tapSwitch(page, 'Full screen');
  await captureScreen('detail-full-screen');
  await tapSwitch(page, 'Full screen');
  await tapSwitch(page, 'Zoom to the player');
  await captureScreen('detail-whole-frame');

  await tapButton(page, 'Compare');
  await expect(page.getByRole('heading', { name: 'Nothing to compare with yet' })).toBeVisible();
  await captureScreen('comparison-empty');
});

test("Trim's setup sheet", async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await importClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));
  await tapButton(page, /^Change: /);
  await captureScreen('trim-setup-sheet');
});

test('a long recording with several swings', async ({ page, launchApp, captureScreen }) => {
  const filePath = await getLongRecording(40_000, { width: 640, height: 360 });
  await launchApp({ billingState: 'trial' });
  await importClip(page, { filePath, setup: SAMPLE_CLIPS.forehandDriveSide.setup });
  await waitForFilmstrip(page);
  await captureScreen('trim-long-recording');

  await tapButton(page, 'Analyze');
  await waitForReport(page);
  await tapButton(page, 'Correct it');
  const swingChoices = page.getByRole('radiogroup', { name: 'Swing' });
  await captureScreen('correction-swings', () => swingChoices.scrollIntoViewIfNeeded());
});

test('two portrait dinks, corrected and compared', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ billingState: 'trial' });
  await importClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));
  await waitForFilmstrip(page);
  await captureScreen('trim-portrait');
  await tapButton(page, 'Analyze');
  await waitForReport(page);
  await captureScreen('detail-issues', scrollToSection(page, 'Issues'));
  await captureScreen('detail-fix-steps', scrollToSection(page, 'Fix steps'));
  await captureScreen('detail-actions', scrollToSection(page, 'Camera hid'));
  await page
    .getByRole('button', { name: /^Show me/ })
    .first()
    .tap();
  await captureScreen('detail-show-me', () => waitForFrames(page));

  await tapButton(page, 'Correct it');
  await expect(page.getByRole('button', { name: 'Update the report' })).toBeVisible();
  await tapButton(page, 'Next frame');
  await captureScreen('correction', () => waitForFrames(page));
  await tapButton(page, 'Back');
  await captureScreen('correction-discard');
  await tapButton(page, 'Discard');
  await expect(page.getByRole('button', { name: 'Update the report' })).toBeHidden();
  await tapButton(page, 'Back');

  await analyzeClip(page, getClipInput(SAMPLE_CLIPS.dinkSideAfter));
  await captureScreen('detail-resolved', () => waitForFrames(page));
  await captureScreen('detail-no-issues', scrollToSection(page, 'Working'));
  await tapButton(page, 'Compare');
  await expect(page.getByRole('region', { name: 'What changed' })).toBeVisible();
  await captureScreen('comparison', () => waitForFrames(page));
  await captureScreen('comparison-changes', scrollToSection(page, 'What changed'));
});

test('three dinks on different days', async ({ page, launchApp, captureScreen }) => {
  test.slow();
  await launchApp({ billingState: 'paid' });
  for (const ageDays of [9, 1]) {
    await page.clock.setSystemTime(Date.now() - ageDays * MS_PER_DAY);
    await analyzeClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));
    await tapButton(page, 'Back');
  }
  await page.clock.setSystemTime(Date.now());
  await analyzeClip(page, getClipInput(SAMPLE_CLIPS.dinkSideAfter));
  await tapButton(page, 'Compare');
  await expect(page.getByRole('radiogroup', { name: 'Compare with' })).toBeVisible();
  await captureScreen('comparison-chooser', () => waitForFrames(page));

  await deleteStoredFiles(page);
  await page.getByRole('radio').last().tap();
  await waitForText(page, 'A video is no longer on this phone');
  await captureScreen('comparison-video-missing');
});
