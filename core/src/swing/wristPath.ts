import { createSample, getJointPosition, readJointPath, type JointPath } from './jointPath';
import type { Segment } from './segments';
import { smoothPath } from './smoothPath';
import type { Hand } from '../catalog/types';
import { getMidpoint, subtractPoints } from '../math/geometry';

/** Short against a forward swing, which lasts 200 ms or more, and long against frame jitter. */
const WRIST_SMOOTHING_MS = 40;

/** Returns the smoothed path of a wrist relative to the midpoint of the shoulders or the hips. */
export function readWristPath(segment: Segment, hand: Hand, origin: 'shoulder' | 'hip'): JointPath {
  const path = readJointPath(segment, `${hand}_wrist`).map((wrist, index) => {
    const frame = segment.frames[index];
    const center = getMidpoint(
      getJointPosition(segment, frame, `left_${origin}`),
      getJointPosition(segment, frame, `right_${origin}`)
    );
    return createSample(subtractPoints(wrist, center), wrist.tMs, wrist.isVisible);
  });
  return smoothPath(path, WRIST_SMOOTHING_MS);
}
