// Checks 10 and 12 need the camera, so they are in capture.spec.ts.
import type { Page } from '@playwright/test';
import { getFault, getFaultsForShot, SHOT_TYPES } from '@sideon/core/catalog/catalog';
import type { JointName } from '@sideon/core/pose/types';

import { getHistoryRow, openTab } from './support/browse';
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
} from './support/newAnalysis';
import { getSkeletonPixels, getVideoTimeMs, waitForFrames } from './support/reviewPlayer';
import { listStoredFiles } from './support/storedFiles';
import { dragHorizontally } from './support/touch';
import { createPoseTrack } from '../../dev/clipGenerator/createPoseTrack';
import { createSampleScene } from '../../dev/clipGenerator/createSampleScene';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';

const EMPTY_STATE_TEXT = 'No shots yet — film one from the side.';
const REPORT_SECTIONS = ['Working', 'Issues', 'Fix steps', 'Drill', 'Camera hid'];

/** In fractions of the frame's height: about the width of the figure's hand. */
const MAX_OVERLAY_ERROR = 0.04;

function getSection(page: Page, name: string) {
  return page.getByRole('region', { name });
}

/** Distance from a joint's true position in the forehand clip to the nearest drawn bone. */
async function measureOverlayError(page: Page, jointName: JointName) {
  await waitForFrames(page);
  const tMs = await getVideoTimeMs(page);
  const { frames, frameSize } = createPoseTrack(createSampleScene('forehandDriveSide'));
  const frame = frames.findLast((candidate) => candidate.tMs <= tMs)!;
  const joint = frame.joints.find(({ name }) => name === jointName)!;
  const aspectRatio = frameSize.width / frameSize.height;
  const pixels = await getSkeletonPixels(page, 'hittingArm');
  return Math.min(
    ...pixels.map(({ x, y }) => Math.hypot((x - joint.x) * aspectRatio, y - joint.y))
  );
}

test('Acceptance 1: a fresh install shows the empty state after onboarding', async ({
  page,
  launchApp,
}) => {
  await launchApp();

  await expect(getVisibleText(page, EMPTY_STATE_TEXT)).toBeVisible();
  await expect(page.getByRole('button', { name: /, Today/ })).toHaveCount(0);
});

test('Acceptance 2: the Library shows a whole fault offline with no subscription', async ({
  page,
  launchApp,
}) => {
  const [fault] = getFaultsForShot('serve');
  await launchApp({ billingState: 'none', isOnline: false });

  await openTab(page, 'Library');
  await tapButton(page, /^Serve,/);
  await page
    .getByRole('button', { name: / view$/ })
    .first()
    .tap();

  await expect(page.getByRole('heading', { name: fault.name })).toBeVisible();
  for (const text of [fault.whereToSpot, fault.howToFix, fault.drill, 'Film from the side']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('Acceptance 3: the Library has 8 shots and 62 faults', async ({ page, launchApp }) => {
  await launchApp();
  await openTab(page, 'Library');
  await expect(page.getByRole('button', { name: /, \d+ faults$/ })).toHaveCount(8);

  let faultCount = 0;
  for (const { name } of SHOT_TYPES) {
    await tapButton(page, new RegExp(`^${name},`));
    const faultRows = page.getByRole('button', { name: / view$/ });
    await faultRows.first().waitFor();
    faultCount += await faultRows.count();
    await tapButton(page, 'Back');
  }

  expect(faultCount).toBe(62);
});

test('Acceptance 4: Analyze opens the Paywall, and a trial purchase starts processing', async ({
  page,
  launchApp,
}) => {
  await launchApp({ billingState: 'none' });
  await importClip(page, getClipInput(SAMPLE_CLIPS.forehandDriveSide));
  const endHandle = page.getByRole('slider', { name: 'Shot end' });
  await dragHorizontally(endHandle, -100);
  const endSeconds = parseFloat((await endHandle.getAttribute('aria-valuetext'))!);

  await tapButton(page, 'Analyze');
  await expect(page.getByRole('heading', { name: 'See your own swing' })).toBeVisible();
  await tapButton(page, 'Start free trial');

  const progress = getVisibleText(page, /Frame \d+ of \d+/);
  await expect(progress).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
  const frameCount = Number((await progress.innerText()).split(' of ')[1]);
  expect(endSeconds).toBeLessThan(9);
  expect(frameCount / 30).toBeCloseTo(endSeconds, 0);
});

test('Acceptance 5: a 10 s forehand drive gives a full report and an overlay that follows', async ({
  page,
  launchApp,
}) => {
  await launchApp({ billingState: 'trial' });
  await analyzeClip(page, getClipInput(SAMPLE_CLIPS.forehandDriveSide));

  const scrubber = page.getByRole('slider', { name: 'Video position' });
  const scrubbedTimesMs = new Set();
  for (const offsetX of [-60, 20, 90]) {
    await dragHorizontally(scrubber, offsetX);
    await expect
      .poll(() => measureOverlayError(page, 'right_wrist'))
      .toBeLessThan(MAX_OVERLAY_ERROR);
    scrubbedTimesMs.add(await getVideoTimeMs(page));
  }
  expect(scrubbedTimesMs.size).toBe(3);

  for (const name of REPORT_SECTIONS) {
    await expect(getSection(page, name)).toBeVisible();
  }
  for (const faultId of SAMPLE_CLIPS.forehandDriveSide.faultIds) {
    await expect(getSection(page, 'Issues')).toContainText(getFault(faultId).name);
  }
  await tapButton(page, 'Back');
  await expect(getHistoryRow(page, 'Report ready')).toBeVisible();
});

test('Acceptance 6: a serve from behind hides the shoulder turn and never mentions it', async ({
  page,
  launchApp,
}) => {
  await launchApp({ billingState: 'trial' });
  await analyzeClip(page, getClipInput(SAMPLE_CLIPS.serveBehind));

  await expect(getSection(page, 'Camera hid')).toContainText('Shoulder turn');
  for (const name of ['Working', 'Issues', 'Fix steps', 'Drill']) {
    await expect(getSection(page, name)).not.toContainText(/shoulder turn/i);
  }
});

test('Acceptance 7: a report has no score and no grade', async ({ page, launchApp }) => {
  await launchApp({ billingState: 'trial' });
  await analyzeClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));

  for (const name of REPORT_SECTIONS) {
    await expect(getSection(page, name)).not.toContainText(
      /\d+ ?\/ ?10|out of (10|ten)|score|rating|grade|%/i
    );
  }
});

test('Acceptance 8: an offline analysis is queued and finishes when the network returns', async ({
  page,
  launchApp,
}) => {
  await launchApp({ billingState: 'paid' });
  await queueClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));
  await tapButton(page, 'Back to my shots');
  await expect(getHistoryRow(page, 'Waiting for a connection')).toBeVisible();

  await selectDevOption(page, 'Network', 'online');

  await expect(getHistoryRow(page, 'Report ready')).toBeVisible();
});

test('Acceptance 9: an empty court fails with the no_person message', async ({
  page,
  launchApp,
}) => {
  await launchApp({ billingState: 'trial' });
  await importClip(page, getClipInput(SAMPLE_CLIPS.emptyCourt));

  await tapButton(page, 'Analyze');

  await expect(
    getVisibleText(
      page,
      "We couldn't find you in most frames — film from the side, full body in view."
    )
  ).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
});

test('Acceptance 11: deleting an analysis removes its row and its files', async ({
  page,
  launchApp,
}) => {
  await launchApp({ billingState: 'trial' });
  await analyzeClip(page, getClipInput(SAMPLE_CLIPS.dinkSideAfter));
  await tapButton(page, 'Back');
  expect(await listStoredFiles(page)).toHaveLength(2);

  await dragHorizontally(getHistoryRow(page, 'Report ready'), -160);
  await tapButton(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();

  await expect(getVisibleText(page, EMPTY_STATE_TEXT)).toBeVisible();
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});
