import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from './support/fixtures';
import { chooseSetup, pickFile, tapButton } from './support/newAnalysis';
import { getSampleClipPath } from '../../dev/sampleClips/getSampleClipPath';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';

const ASSETS_DIRECTORY = path.join(__dirname, '../../mobile/assets');
const CLIP = SAMPLE_CLIPS.dinkSideAfter;

const clipContent = readFileSync(getSampleClipPath(CLIP));

const UNUSABLE_FILES = [
  { title: 'That file is empty', content: Buffer.alloc(0) },
  { title: 'That video is damaged', content: clipContent.subarray(0, clipContent.length / 2) },
  {
    title: 'That file has only sound',
    content: readFileSync(path.join(ASSETS_DIRECTORY, 'recording_start.wav')),
  },
  { title: "That isn't a video", content: readFileSync(path.join(ASSETS_DIRECTORY, 'splash.png')) },
  {
    title: 'That video is too short',
    content: readFileSync(getSampleClipPath(SAMPLE_CLIPS.tooShort)),
  },
];

test.beforeEach(async ({ launchApp, page }) => {
  await launchApp();
  await chooseSetup(page, CLIP.setup);
});

test('each unusable file is rejected with its cause, whatever its extension', async ({ page }) => {
  for (const [index, { title, content }] of UNUSABLE_FILES.entries()) {
    const filePath = test.info().outputPath(`unusable-${index}.mp4`);
    writeFileSync(filePath, content);

    await pickFile(page, filePath);

    await expect(page.getByRole('alertdialog', { name: title })).toBeVisible();
    await tapButton(page, 'OK');
  }
});

test('a name with spaces, accents, a percent sign and capitals imports', async ({ page }) => {
  const filePath = test.info().outputPath('Dínk 100% côté.MP4');
  writeFileSync(filePath, clipContent);

  await pickFile(page, filePath);

  await expect(page.getByRole('button', { name: 'Analyze', exact: true })).toBeVisible();
});
