import type { Page } from '@playwright/test';

import { openCapture, setAppVisibility, waitForRecordingTime } from './support/camera';
import { expect, test } from './support/fixtures';
import { getVisibleText, pickFile, tapButton } from './support/newAnalysis';
import { getSampleClipPath } from '../../dev/sampleClips/getSampleClipPath';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';

const CLIP = SAMPLE_CLIPS.dinkSideAfter;

async function expectTrim(page: Page) {
  await expect(page.getByRole('button', { name: 'Analyze', exact: true })).toBeVisible();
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

  test('the help sheet says where to put the phone', async ({ page }) => {
    await tapButton(page, 'Filming help');

    const sheet = page.getByRole('dialog', { name: 'Where to put the phone' });
    await expect(sheet.getByRole('img', { name: /^Prop the phone/ })).toBeVisible();
  });
});
