import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { deleteStoredFiles, waitForText } from './support';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';
import {
  analyzeClip,
  chooseSetup,
  getClipInput,
  importClip,
  pickFile,
  tapButton,
} from '../e2e/support/newAnalysis';

const DINK = getClipInput(SAMPLE_CLIPS.dinkSideBefore);

/** Time for a run to reach its read of the video. */
const RUN_START_DELAY_MS = 2_000;

/** Until the next reload, SQLite's worker answers each insert of pose frames as on a full disk. */
async function rejectPoseFrameInserts(page: Page) {
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (...postArguments) {
      const [message] = postArguments;
      if (message.data?.source?.startsWith('INSERT INTO pose_frames')) {
        const data = { id: message.id, error: 'database or disk is full' };
        this.dispatchEvent(new MessageEvent('message', { data }));
      } else {
        Reflect.apply(postMessage, this, postArguments);
      }
    };
  });
}

/** Reading a stored file never settles. Resolves with a function that lets later reads succeed. */
async function suspendFileReads(page: Page) {
  const originalGetFile = await page.evaluateHandle(() => FileSystemFileHandle.prototype.getFile);
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.getFile = () => new Promise(() => undefined);
  });
  return () =>
    originalGetFile.evaluate((getFile) => {
      FileSystemFileHandle.prototype.getFile = getFile;
    });
}

test('a full disk during an import', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () =>
      Promise.reject(new DOMException('No space', 'QuotaExceededError'));
  });
  await chooseSetup(page, DINK.setup);
  await pickFile(page, DINK.filePath);
  await waitForText(page, 'Your phone is out of space');
  await captureScreen('import-storage-full');
});

test('a video that is slow to open, then missing', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await importClip(page, DINK);
  await page.reload();
  await suspendFileReads(page);
  await tapButton(page, /^Dink, /);
  await waitForText(page, 'Opening your video');
  await captureScreen('trim-loading');

  await deleteStoredFiles(page);
  await page.reload();
  await tapButton(page, /^Dink, /);
  await waitForText(page, 'The video is no longer on this phone');
  await captureScreen('trim-video-missing');
});

test('a full disk during extraction', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ billingState: 'trial' });
  await importClip(page, DINK);
  await rejectPoseFrameInserts(page);
  await tapButton(page, 'Analyze');
  await waitForText(page, 'Your phone is out of space');
  await captureScreen('processing-storage-full');
});

test('a report during its re-run', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ billingState: 'trial' });
  await analyzeClip(page, DINK);
  const resumeFileReads = await suspendFileReads(page);
  await tapButton(page, 'Re-run');
  await page.getByRole('button', { name: 'Delete' }).waitFor({ state: 'hidden' });
  await page.waitForTimeout(RUN_START_DELAY_MS);
  await resumeFileReads();
  await tapButton(page, 'Back');
  await tapButton(page, /^Dink, /);
  await waitForText(page, 'Analyzing again');
  const progressButton = page.getByRole('button', { name: 'See progress' });
  await captureScreen('detail-rerun-extracting', () => progressButton.scrollIntoViewIfNeeded());
});

test('a report whose re-run and load fail', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ billingState: 'trial' });
  await analyzeClip(page, DINK);
  await tapButton(page, 'Back');
  await suspendFileReads(page);
  await tapButton(page, /^Dink, /);
  await waitForText(page, 'Opening your shot');
  await captureScreen('detail-loading');

  await tapButton(page, 'Back');
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.getFile = () =>
      Promise.reject(new DOMException('I/O error', 'NotReadableError'));
  });
  await tapButton(page, /^Dink, /);
  await waitForText(page, "We couldn't open this shot");
  await captureScreen('detail-load-failed');

  await page.reload();
  await tapButton(page, /^Dink, /);
  await rejectPoseFrameInserts(page);
  await tapButton(page, 'Re-run');
  await waitForText(page, 'Your phone is out of space');
  await captureScreen('processing-rerun-failed');
  await tapButton(page, 'See the earlier report');
  const failureButton = page.getByRole('button', { name: 'See what happened' });
  await captureScreen('detail-rerun-failed', () => failureButton.scrollIntoViewIfNeeded());
});
