import { splitIntoSegments } from './segments';
import type { PoseTrack } from '../pose/types';

import { createPoseTrack } from '~dev/clipGenerator/createPoseTrack';
import { createCamera } from '~dev/clipGenerator/scene/camera';
import { createStrokeScene } from '~dev/clipGenerator/scene/createStrokeScene';
import { overrideFrames } from '~dev/clipGenerator/scene/sceneEffects';
import { removePlayer } from '~test/analysis/editTrack';

const scene = createStrokeScene();
const track = createPoseTrack(scene);

function getStartTimesMs(poseTrack: PoseTrack): number[] {
  return splitIntoSegments(poseTrack).map(({ frames }) => frames[0].tMs);
}

function createDisplacedTrack(startMs: number, endMs: number): PoseTrack {
  return createPoseTrack(
    overrideFrames(scene, ({ camera }, tMs) => ({
      camera: tMs >= startMs && tMs <= endMs ? createCamera('side', { panDeg: 10 }) : camera,
    }))
  );
}

it('keeps a continuous swing in one segment', () => {
  expect(getStartTimesMs(track)).toEqual([0]);
});

it('splits at a jump cut', () => {
  expect(getStartTimesMs(createDisplacedTrack(1000, Infinity))).toEqual([0, 1000]);
});

it('does not split at one mistracked frame', () => {
  expect(getStartTimesMs(createDisplacedTrack(1000, 1000))).toEqual([0]);
});

it('splits where the player is missing for half a second', () => {
  expect(getStartTimesMs(removePlayer(track, { startMs: 500, endMs: 990 }))).toEqual([0, 1000]);
});

it('bridges two frames without the player', () => {
  expect(getStartTimesMs(removePlayer(track, { startMs: 500, endMs: 540 }))).toEqual([0]);
});
