import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { expect, test } from './fixtures';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';
import { selectDevOption } from '../e2e/support/devMenu';
import {
  ANALYSIS_TIMEOUT_MS,
  getVisibleText,
  importClip,
  tapButton,
  getClipInput,
  waitForReport,
} from '../e2e/support/newAnalysis';
import { waitForFrames } from '../e2e/support/reviewPlayer';
import { replaceStoredVideo } from '../e2e/support/storedFiles';

const DINK = getClipInput(SAMPLE_CLIPS.dinkSideBefore);

const FAILING_CLIPS = [
  { name: 'no-person', clip: getClipInput(SAMPLE_CLIPS.emptyCourt), heading: 'No player in view' },
  { name: 'no-swing', clip: getClipInput(SAMPLE_CLIPS.noSwing), heading: 'No swing in this part' },
  {
    name: 'tap-yourself',
    clip: getClipInput(SAMPLE_CLIPS.twoPlayers),
    heading: 'Which one is you?',
  },
];

const DAMAGED_VIDEOS = [
  { name: 'unreadable', content: Buffer.alloc(64), heading: "We couldn't read this video" },
  {
    name: 'too-short',
    content: readFileSync(getClipInput(SAMPLE_CLIPS.tooShort).filePath),
    heading: 'This clip is too short',
  },
];

const FAILING_WRITER_MODES = [
  { mode: 'banned', heading: "The report didn't pass our checks" },
  { mode: '503', heading: "The report writer isn't answering" },
];

async function waitForText(page: Page, text: string | RegExp) {
  await expect(getVisibleText(page, text)).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
}

async function deleteStoredFiles(page: Page) {
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry('analyses', { recursive: true });
  });
}

for (const { name, clip, heading } of FAILING_CLIPS) {
  test(`Processing: ${name}`, async ({ page, launchApp, captureScreen }) => {
    await launchApp({ billingState: 'trial' });
    await importClip(page, clip);
    await tapButton(page, 'Analyze');
    await waitForText(page, heading);
    await captureScreen(`processing-${name}`, () => waitForFrames(page));
  });
}

test('Processing: interrupted, then a missing video', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  await launchApp({ billingState: 'trial' });
  await importClip(page, getClipInput(SAMPLE_CLIPS.forehandDriveSide));
  await tapButton(page, 'Analyze');
  await waitForText(page, /^Frame \d+/);
  await page.reload();
  await tapButton(page, /^Forehand drive, /);
  await waitForText(page, 'The analysis was interrupted');
  await captureScreen('processing-interrupted');

  await deleteStoredFiles(page);
  await page.reload();
  await tapButton(page, /^Forehand drive, /);
  await tapButton(page, 'Try again');
  await waitForText(page, 'The video is no longer on this phone');
  await captureScreen('processing-video-missing');
});

for (const { name, content, heading } of DAMAGED_VIDEOS) {
  test(`Processing: a stored video that is ${name}`, async ({ page, launchApp, captureScreen }) => {
    await launchApp({ billingState: 'trial' });
    await importClip(page, DINK);
    await replaceStoredVideo(page, content);
    await page.reload();
    await tapButton(page, /^Dink, /);
    await tapButton(page, 'Analyze');
    await waitForText(page, heading);
    await captureScreen(`processing-video-${name}`);
  });
}

test('Processing: the models cannot be loaded', async ({ page, launchApp, captureScreen }) => {
  await page.route('**/*.tflite', (route) => route.abort());
  await launchApp({ billingState: 'trial' });
  await importClip(page, DINK);
  await tapButton(page, 'Analyze');
  await waitForText(page, "The analysis couldn't start");
  await captureScreen('processing-model-unavailable');
});

test('a clip declared with the wrong hand', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ billingState: 'trial' });
  await importClip(page, { ...DINK, setup: { ...DINK.setup, hittingHand: 'right' } });
  await tapButton(page, 'Analyze');
  await waitForText(page, 'Is the paddle in your left hand?');
  const correctionButton = page.getByRole('button', { name: 'Use left hand' });
  await captureScreen('wrong-hand', () => correctionButton.scrollIntoViewIfNeeded());
});

test('a report that is queued, refused and written', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ billingState: 'trial', writerMode: '400' });
  await selectDevOption(page, 'Network', 'offline');
  await importClip(page, DINK);
  await tapButton(page, 'Analyze');
  await waitForText(page, 'Waiting for a connection');
  await captureScreen('processing-queued');
  await tapButton(page, 'See the findings');
  const progressButton = page.getByRole('button', { name: 'See progress' });
  await captureScreen('detail-queued', () => progressButton.scrollIntoViewIfNeeded());
  await progressButton.tap();

  await selectDevOption(page, 'Network', 'online');
  await waitForText(page, "The report couldn't be written");
  await captureScreen('processing-writer-400');
  for (const { mode, heading } of FAILING_WRITER_MODES) {
    await selectDevOption(page, 'Report writer', mode);
    await tapButton(page, 'Try again');
    await waitForText(page, heading);
    await captureScreen(`processing-writer-${mode}`);
  }

  await selectDevOption(page, 'Report writer', 'slow');
  await tapButton(page, 'Try again');
  await waitForText(page, 'Joints found');
  await captureScreen('processing-writing');
  await tapButton(page, 'Cancel');
  await selectDevOption(page, 'Report writer', 'backend');
  await tapButton(page, 'Try again');
  await waitForReport(page);

  await tapButton(page, 'Delete');
  await captureScreen('detail-delete');
  await deleteStoredFiles(page);
  await page.reload();
  await tapButton(page, /^Dink, /);
  await waitForReport(page);
  await captureScreen('detail-video-missing');
});
