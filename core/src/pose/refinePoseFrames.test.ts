import { extractPoseFrames } from './extractPoseFrames';
import { refinePoseFrames } from './refinePoseFrames';
import type { PoseTrack, TimeRange } from './types';

import { createPerson, ScriptedFrameSource } from '~test/pose/ScriptedFrameSource';

const RANGE = { startMs: 1000, endMs: 1100 };

function runRefinement(
  source: ScriptedFrameSource,
  track: PoseTrack,
  range: TimeRange
): Promise<PoseTrack> {
  return refinePoseFrames(source, track, range, () => undefined);
}

function listRefinedFrames({ frames }: PoseTrack): number[] {
  return frames.filter(({ isRefined }) => isRefined).map(({ frameIndex }) => frameIndex);
}

let source: ScriptedFrameSource;
let track: PoseTrack;

beforeEach(async () => {
  source = new ScriptedFrameSource(() => [createPerson()]);
  track = await extractPoseFrames(source, source.window, null, () => undefined);
});

it('refines the frames of the range, both ends included', async () => {
  expect(listRefinedFrames(await runRefinement(source, track, RANGE))).toEqual([30, 31, 32, 33]);
});

it("replaces the joints with the Heavy model's", async () => {
  const heavySource = new ScriptedFrameSource(() => [createPerson({ x: 416 })]);

  const { frames } = await runRefinement(heavySource, track, RANGE);

  expect(frames[30].joints[0].x).toBeCloseTo(416 / 1280, 4);
});

it('leaves the given track unchanged', async () => {
  await runRefinement(source, track, RANGE);

  expect(listRefinedFrames(track)).toEqual([]);
});

it('skips the frames that are already refined', async () => {
  const refinedTrack = await runRefinement(source, track, RANGE);
  source.inferences.length = 0;

  await runRefinement(source, refinedTrack, { startMs: 1000, endMs: 1170 });

  expect(source.listInferredFrames('heavy')).toEqual([34, 35]);
});

it.each([
  ['nobody', []],
  ['someone beside the player', [createPerson({ x: 550 })]],
])('keeps the Lite joints when the Heavy model finds %s', async (_, people) => {
  expect(await runRefinement(new ScriptedFrameSource(() => people), track, RANGE)).toEqual(track);
});

it('fails with video_unreadable when the video lacks a frame of the track', async () => {
  const otherVideo = new ScriptedFrameSource(() => [createPerson()], { fps: 24 });

  await expect(runRefinement(otherVideo, track, RANGE)).rejects.toMatchObject({
    code: 'video_unreadable',
  });
});
