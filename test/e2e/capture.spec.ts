import type { Page } from '@playwright/test';

import { openCapture, setAppVisibility, waitForRecordingTime } from './support/camera';
import { expect, test } from './support/fixtures';
import { getVisibleText, pickFile, tapButton } from './support/newAnalysis';
import { listStoredFiles } from './support/storedFiles';
import { getSampleClipPath } from '../../dev/sampleClips/getSampleClipPath';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';

const CLIP = SAMPLE_CLIPS.dinkSideAfter;

async function expectTrim(page: Page) {
  await expect(page.getByRole('button', { name: 'Analyze', exact: true })).toBeVisible();
}

async function recordVideo(page: Page) {
  await tapButton(page, 'Record');
  await waitForRecordingTime(page, 3);
  await tapButton(page, 'Stop recording');
}

test.beforeEach(async ({ launchApp, page }) => {
  await launchApp();
  await openCapture(page, CLIP.setup);
});

test.describe('without the camera permission', () => {
  test('Acceptance 10: a denied camera is explained with a settings link, and Import still works', async ({
    page,
  }) => {
    await expect(getVisibleText(page, 'SideOn needs the camera to film your shot')).toBeVisible();

    const settingsMessage = page.waitForEvent('dialog').then(async (dialog) => {
      await dialog.dismiss();
      return dialog.message();
    });
    await tapButton(page, 'Open settings');
    expect(await settingsMessage).toContain('settings');

    await pickFile(page, getSampleClipPath(CLIP));
    await expectTrim(page);
  });

  test('the camera opens on return from Settings', async ({ context, page }) => {
    await page.getByRole('button', { name: 'Open settings' }).waitFor();

    await setAppVisibility(page, 'hidden');
    await context.grantPermissions(['camera']);
    await setAppVisibility(page, 'visible');

    await expect(page.getByRole('button', { name: 'Record', exact: true })).toBeVisible();
  });
});

test.describe('with the camera permission', () => {
  test.use({ permissions: ['camera'] });

  test('Acceptance 12: a 3-minute recording is not cut off and opens Trim', async ({ page }) => {
    test.slow();
    await tapButton(page, 'Record');
    await waitForRecordingTime(page, 183);
    await tapButton(page, 'Stop recording');

    await expectTrim(page);
    await expect(getVisibleText(page, /^3:0\d$/)).toBeVisible();
  });

  test('the countdown ends in a sound and a recording', async ({ page }) => {
    await tapButton(page, 'Countdown: off');
    const soundRequest = page.waitForRequest(/recording_start\.wav/);
    await tapButton(page, 'Record');

    await expect(page.getByRole('timer', { name: /^Recording starts in/ })).toBeVisible();
    await soundRequest;
    await waitForRecordingTime(page, 1);
  });

  test('a front-camera recording that is interrupted is kept', async ({ page }) => {
    await tapButton(page, 'Flip to the front camera');
    await tapButton(page, 'Record');
    await waitForRecordingTime(page, 3);

    await setAppVisibility(page, 'hidden');
    await setAppVisibility(page, 'visible');

    await expectTrim(page);
  });

  test('a recording is a draft on Home after the app is killed while saving it', async ({
    page,
  }) => {
    // The decoder never answers, so the save stops between storing the file and inserting the row.
    const stalledSave = page.evaluate(
      () =>
        new Promise<void>((resolve) => {
          VideoDecoder.isConfigSupported = () => new Promise(() => resolve());
        })
    );
    await recordVideo(page);
    await stalledSave;

    await page.reload();

    await expect(page.getByRole('button', { name: /^Dink, .*Ready to trim$/ })).toHaveCount(1);
    expect(await listStoredFiles(page)).toHaveLength(2);
  });

  test('a recording that a full disk refused is saved by Try again', async ({ page }) => {
    await page.evaluate(() => {
      const { createWritable } = FileSystemFileHandle.prototype;
      FileSystemFileHandle.prototype.createWritable = () => {
        FileSystemFileHandle.prototype.createWritable = createWritable;
        return Promise.reject(new DOMException('No space', 'QuotaExceededError'));
      };
    });
    await recordVideo(page);
    await expect(getVisibleText(page, "Your video isn't saved yet")).toBeVisible();

    await tapButton(page, 'Try again');

    await expectTrim(page);
  });

  test('the help sheet says where to put the phone', async ({ page }) => {
    await tapButton(page, 'Filming help');

    const sheet = page.getByRole('dialog', { name: 'Where to put the phone' });
    await expect(sheet.getByRole('img', { name: /^Prop the phone/ })).toBeVisible();
  });
});
