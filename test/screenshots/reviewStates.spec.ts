import { readFileSync } from 'node:fs';

import { test } from './fixtures';
import { deleteStoredFiles, waitForText } from './support';
import { getCachedClip } from '../../dev/clipGenerator/renderClip';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';
import { selectDevOption } from '../e2e/support/devMenu';
import {
  analyzeClip,
  importClip,
  tapButton,
  getClipInput,
  waitForReport,
} from '../e2e/support/newAnalysis';
import { waitForFrames } from '../e2e/support/reviewPlayer';
import { replaceStoredVideo } from '../e2e/support/storedFiles';
import { createShortScene } from '../pipeline/support/scenes';

const DINK = getClipInput(SAMPLE_CLIPS.dinkSideBefore);

const FAILING_CLIPS = [
  { name: 'no-person', clip: getClipInput(SAMPLE_CLIPS.emptyCourt), heading: 'No player in view' },
  { name: 'no-swing', clip: getClipInput(SAMPLE_CLIPS.noSwing), heading: 'No swing in this part' },
];

const CROPPED_SCENES = [
  {
    name: 'insufficient-visibility',
    // Head and shoulders only, and the swing comes after the clip's end.
    sceneOptions: {
      angle: 'front',
      contactTimesMs: [10_000],
      camera: { distance: 1.3, height: 1.7, target: { x: 0, y: 1.7, z: 0 } },
    },
    declaredSetup: {},
    heading: "We couldn't see enough",
  },
  {
    name: 'setup-mismatch',
    sceneOptions: {
      angle: 'behind',
      camera: { distance: 2.2, height: 1.3, target: { x: 0, y: 1.3, z: 0.1 } },
    },
    declaredSetup: { hittingHand: 'left' },
    heading: 'Is the paddle in your right hand?',
  },
] as const;

const WRONG_SETUPS = [
  { name: 'hand', changes: { hittingHand: 'right' }, actionLabel: 'Use left hand' },
  { name: 'angle', changes: { angle: 'front' }, actionLabel: 'Use side angle' },
] as const;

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

for (const { name, clip, heading } of FAILING_CLIPS) {
  test(`Processing: ${name}`, async ({ page, launchApp, captureScreen }) => {
    await launchApp({ billingState: 'trial' });
    await importClip(page, clip);
    await tapButton(page, 'Analyze');
    await waitForText(page, heading);
    await captureScreen(`processing-${name}`, () => waitForFrames(page));
  });
}

test('Processing: two players', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ billingState: 'trial' });
  await importClip(page, getClipInput(SAMPLE_CLIPS.twoPlayers));
  await tapButton(page, 'Analyze');
  await waitForText(page, 'Which one is you?');
  await captureScreen('processing-tap-yourself', () => waitForFrames(page));
});

for (const { name, sceneOptions, declaredSetup, heading } of CROPPED_SCENES) {
  test(`Processing: ${name}`, async ({ page, launchApp, captureScreen }) => {
    const scene = createShortScene(sceneOptions);
    const filePath = await getCachedClip(name, scene);
    await launchApp({ billingState: 'trial' });
    await importClip(page, { filePath, setup: { ...scene.setup, ...declaredSetup } });
    await tapButton(page, 'Analyze');
    await waitForText(page, heading);
    await captureScreen(`processing-${name}`);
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

for (const { name, changes, actionLabel } of WRONG_SETUPS) {
  test(`a clip declared with the wrong ${name}`, async ({ page, launchApp, captureScreen }) => {
    await launchApp({ billingState: 'trial' });
    await analyzeClip(page, { ...DINK, setup: { ...DINK.setup, ...changes } });
    const correctionButton = page.getByRole('button', { name: actionLabel });
    await captureScreen(`wrong-${name}`, () => correctionButton.scrollIntoViewIfNeeded());
  });
}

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

  await selectDevOption(page, 'Network', 'offline');
  await tapButton(page, 'Re-run');
  await tapButton(page, 'See the findings');
  const earlierButton = page.getByRole('button', { name: 'Show earlier report' });
  await captureScreen('detail-rerun-queued', () => earlierButton.scrollIntoViewIfNeeded());

  await tapButton(page, 'Delete');
  await captureScreen('detail-delete');
  await tapButton(page, 'Cancel');
  await selectDevOption(page, 'Network', 'online');
  await deleteStoredFiles(page);
  await page.reload();
  await tapButton(page, /^Dink, /);
  await waitForReport(page);
  await captureScreen('detail-video-missing');
});
