import { getMidpoint, subtractPoints } from './geometry';
import { createSample, getJointPosition, readJointPath, type JointPath } from './jointPath';
import type { Segment } from './segments';
import { smoothPath } from './smoothPath';
import type { Hand } from '../catalog/types';

/** Short against a forward swing, which lasts 200 ms or more, and long against frame jitter. */
const WRIST_SMOOTHING_MS = 40;

/**
 * Returns the smoothed path of a wrist relative to the shoulder midpoint. Walking, bending down
 * and a moving camera leave that path nearly still.
 */
export function readWristPath(segment: Segment, hand: Hand): JointPath {
  const path = readJointPath(segment, `${hand}_wrist`).map((wrist, index) => {
    const frame = segment.frames[index];
    const shoulders = getMidpoint(
      getJointPosition(segment, frame, 'left_shoulder'),
      getJointPosition(segment, frame, 'right_shoulder')
    );
    return createSample(subtractPoints(wrist, shoulders), wrist.tMs, wrist.isVisible);
  });
  return smoothPath(path, WRIST_SMOOTHING_MS);
}
