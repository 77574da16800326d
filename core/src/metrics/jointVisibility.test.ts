import { findVisibilityCause } from './jointVisibility';
import type { PoseTrack } from '../pose/types';

import { createPoseTrack } from '~dev/clipGenerator/createPoseTrack';
import { createStrokeScene } from '~dev/clipGenerator/scene/createStrokeScene';
import { editJoints, removePlayer } from '~test/analysis/editTrack';

/** Ten frames, at 0, 100, ... 900 ms. */
const track = createPoseTrack(createStrokeScene({ durationMs: 1000 }), { fps: 10 });

function hideInFirstFrames(namePattern: RegExp, frameCount: number): PoseTrack {
  const range = { startMs: 0, endMs: (frameCount - 1) * 100 };
  return editJoints(track, namePattern, { confidence: 0.49 }, range);
}

it('counts a joint with confidence 0.5 as visible', () => {
  const { frames } = editJoints(track, /ankle/, { confidence: 0.5 });

  expect(findVisibilityCause('stance', frames, 'right')).toBeNull();
});

it('accepts joints that are visible in 60% of the frames', () => {
  expect(findVisibilityCause('stance', hideInFirstFrames(/ankle/, 4).frames, 'right')).toBeNull();
});

it('rejects joints that are visible in 50% of the frames', () => {
  const { frames } = hideInFirstFrames(/ankle/, 5);

  expect(findVisibilityCause('stance', frames, 'right')).toBe('legs_covered');
});

it('counts frames without the player against visibility', () => {
  const { frames } = removePlayer(hideInFirstFrames(/ankle/, 3), { startMs: 800, endMs: 900 });

  expect(findVisibilityCause('stance', frames, 'right')).toBe('legs_covered');
});

it('requires only the wrist of the hitting arm', () => {
  const { frames } = hideInFirstFrames(/left_wrist/, 10);

  expect(findVisibilityCause('contact_point', frames, 'right')).toBeNull();
  expect(findVisibilityCause('contact_point', frames, 'left')).toBe('arm_covered');
});

it('tells a joint outside the frame from a covered one', () => {
  const { frames } = editJoints(track, /wrist/, { confidence: 0, x: 1 });

  expect(findVisibilityCause('extension', frames, 'right')).toBe('arm_out_of_frame');
});

it('requires the head for balance', () => {
  const { frames } = hideInFirstFrames(/nose|ear/, 10);

  expect(findVisibilityCause('balance', frames, 'right')).toBe('upper_body_hidden');
});
