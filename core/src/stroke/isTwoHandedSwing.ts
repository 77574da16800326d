import type { StrokeSetup } from './types';
import { HANDS } from '../catalog/types';
import { getImageDistance } from '../math/geometry';
import { filterByTime, getMedian } from '../math/statistics';
import type { SwingCandidate } from '../swing/types';
import { readWristPath } from '../swing/wristPath';

/** Real-time interval after contact in which a one-handed backhand spreads the arms. */
const FOLLOW_THROUGH_MS = 300;
/** Wrists on one grip are about 0.25 torso lengths apart, and spread arms 1 or more. */
const MAX_WRIST_DISTANCE = 0.6;

/** True when the stroke is declared two-handed, or is a backhand whose wrists stay together. */
export function isTwoHandedSwing(
  { segment, contactMs, timeScale }: SwingCandidate,
  { shotTypeId, isTwoHanded }: StrokeSetup
): boolean {
  if (isTwoHanded || shotTypeId !== 'backhand_drive') {
    return isTwoHanded;
  }
  const [firstPath, secondPath] = HANDS.map((hand) =>
    filterByTime(
      readWristPath(segment, hand, 'shoulder'),
      contactMs,
      contactMs + FOLLOW_THROUGH_MS * timeScale
    )
  );
  const distances = firstPath.map((wrist, index) => getImageDistance(wrist, secondPath[index]));
  return getMedian(distances) < MAX_WRIST_DISTANCE;
}
