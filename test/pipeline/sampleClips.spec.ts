import { analyzeStroke } from '@sideon/core/stroke/analyzeStroke';

import { expect, test } from './support/fixtures';
import { CONTACT_TOLERANCE_MS, getContactErrorMs } from './support/results';
import { getIssueFaultIds } from '../analysis/analyzeTrack';

import { getSampleClipPath } from '~dev/sampleClips/getSampleClipPath';
import { SAMPLE_CLIPS } from '~dev/sampleClips/sampleClips';

const { forehandDriveSide, dinkSideBefore, dinkSideAfter, serveBehind } = SAMPLE_CLIPS;

for (const clip of [forehandDriveSide, dinkSideBefore, dinkSideAfter, serveBehind]) {
  test(`finds the contact and exactly the generated faults of ${clip.fileName}`, async ({
    harness,
  }) => {
    const { setup, durationMs, contactMs, faultIds } = clip;
    const video = await harness.openVideo(getSampleClipPath(clip));
    const window = { startMs: 0, endMs: durationMs };

    const analysis = await analyzeStroke(
      video,
      { setup, window, playerPoint: null, contactSelection: null },
      null
    );

    expect(getContactErrorMs(analysis, contactMs)).toBeLessThanOrEqual(CONTACT_TOLERANCE_MS);
    expect(getIssueFaultIds(analysis.stroke, setup)).toEqual(faultIds);
  });
}
