import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { test } from './fixtures';
import { getSampleClipPath } from '../../dev/sampleClips/getSampleClipPath';
import { SAMPLE_CLIPS, type SampleClip } from '../../dev/sampleClips/sampleClips';
import { openCapture, waitForRecordingTime } from '../e2e/support/camera';
import { getVisibleText, tapButton } from '../e2e/support/newAnalysis';

const CLIP = SAMPLE_CLIPS.dinkSideAfter;

/** Replaces Chromium's test pattern with a generated clip. */
async function showClipInCamera(page: Page, sampleClip: SampleClip) {
  const clip = await readFile(getSampleClipPath(sampleClip));
  await page.evaluate(
    (clipUrl) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const video = Object.assign(document.createElement('video'), {
          src: clipUrl,
          loop: true,
          muted: true,
        });
        await video.play();
        return (video as HTMLVideoElement & { captureStream(): MediaStream }).captureStream();
      };
    },
    `data:video/mp4;base64,${clip.toString('base64')}`
  );
}

test.beforeEach(({ launchApp }) => launchApp());

test('Capture without the permission', async ({ captureScreen, page }) => {
  await openCapture(page, CLIP.setup);
  await page.getByRole('button', { name: 'Open settings' }).waitFor();
  await captureScreen('capture-denied');
});

test('Capture while the permission is requested', async ({ captureScreen, page }) => {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => undefined);
    navigator.permissions.query = () => new Promise(() => undefined);
  });
  await openCapture(page, CLIP.setup);
  await getVisibleText(page, 'Opening the camera').waitFor();
  await captureScreen('capture-loading');
});

test.describe('with the camera permission', () => {
  test.use({ permissions: ['camera'] });

  test('Capture', async ({ captureScreen, page }) => {
    await showClipInCamera(page, CLIP);
    await openCapture(page, CLIP.setup);
    await tapButton(page, 'Countdown: off');
    await tapButton(page, 'Countdown: 5 seconds');
    await captureScreen('capture-ready');

    await tapButton(page, 'Filming help');
    await captureScreen('capture-help');
    await tapButton(page, 'Got it');

    await tapButton(page, 'Countdown: 10 seconds');
    await tapButton(page, 'Record');
    await captureScreen('capture-countdown');

    await waitForRecordingTime(page, 2);
    await captureScreen('capture-recording');
  });

  test('Capture in landscape', async ({ captureScreen, page }) => {
    await showClipInCamera(page, SAMPLE_CLIPS.forehandDriveSide);
    await openCapture(page, SAMPLE_CLIPS.forehandDriveSide.setup);
    await captureScreen('capture-landscape', async () => {
      const { width, height } = page.viewportSize()!;
      await page.setViewportSize({
        width: Math.max(width, height),
        height: Math.min(width, height),
      });
      await page.waitForTimeout(500);
    });
  });

  test('Capture while another app holds the camera', async ({ captureScreen, page }) => {
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Device in use', 'NotReadableError'));
    });
    // The overhead has the tallest figure.
    await openCapture(page, { ...CLIP.setup, shotTypeId: 'overhead' });
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await captureScreen('capture-camera-unavailable');
  });

  test('Capture after a failed recording', async ({ captureScreen, page }) => {
    await page.evaluate(() => {
      VideoEncoder.isConfigSupported = async () => ({ supported: false });
    });
    await openCapture(page, CLIP.setup);
    await tapButton(page, 'Record');
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await captureScreen('capture-recording-failed');
  });

  test('Capture after a recording that is too short', async ({ captureScreen, page }) => {
    await openCapture(page, CLIP.setup);
    await tapButton(page, 'Record');
    await tapButton(page, 'Stop recording');
    await getVisibleText(page, 'That was too quick').waitFor();
    await captureScreen('capture-too-short');
  });

  test('Capture on a full disk', async ({ captureScreen, page }) => {
    await page.evaluate(() => {
      FileSystemFileHandle.prototype.createWritable = () =>
        Promise.reject(new DOMException('No space', 'QuotaExceededError'));
    });
    await openCapture(page, CLIP.setup);
    await tapButton(page, 'Record');
    await waitForRecordingTime(page, 2);
    await tapButton(page, 'Stop recording');
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await captureScreen('capture-unsaved');
    await tapButton(page, 'Discard video');
    await captureScreen('capture-discard-confirmation');
  });
});
