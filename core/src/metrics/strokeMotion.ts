import type { Hand } from '../catalog/types';
import { getMidpoint } from '../math/geometry';
import type { PoseFrame } from '../pose/types';
import { createSample, readJointPath, type JointPath } from '../swing/jointPath';
import { getJointName, type JointRole } from '../swing/jointRoles';
import { sliceSegment } from '../swing/segments';
import { smoothPath } from '../swing/smoothPath';
import type { SwingCandidate } from '../swing/types';

/** About one frame: it removes jitter and keeps the turning points of a fast wrist. */
const SMOOTHING_MS = 30;
/** Real-time intervals around contact that contain every phase. */
const LEAD_MS = 1_100;
const LAG_MS = 700;

const MIDPOINT_ROLES = {
  shoulders: ['hitting_shoulder', 'off_shoulder'],
  hips: ['hitting_hip', 'off_hip'],
  ankles: ['hitting_ankle', 'off_ankle'],
  toes: ['hitting_toe', 'off_toe'],
  head: ['hitting_ear', 'off_ear'],
} as const;

/** A joint, or the midpoint of a left/right pair. */
export type Landmark = JointRole | keyof typeof MIDPOINT_ROLES;

/** The frames around one swing, and the smoothed path of each landmark through them. */
export interface StrokeMotion {
  frames: PoseFrame[];
  /** The side that the hitting_ landmarks belong to. */
  measuredArm: Hand;
  getPath(landmark: Landmark): JointPath;
}

function isMidpoint(landmark: Landmark): landmark is keyof typeof MIDPOINT_ROLES {
  return landmark in MIDPOINT_ROLES;
}

export function createStrokeMotion(candidate: SwingCandidate, measuredArm: Hand): StrokeMotion {
  const { contactMs, timeScale } = candidate;
  const segment = sliceSegment(
    candidate.segment,
    contactMs - LEAD_MS * timeScale,
    contactMs + LAG_MS * timeScale
  );
  const paths = new Map<Landmark, JointPath>();

  function createPath(landmark: Landmark): JointPath {
    if (!isMidpoint(landmark)) {
      return smoothPath(
        readJointPath(segment, getJointName(landmark, measuredArm)),
        SMOOTHING_MS * Math.sqrt(timeScale)
      );
    }
    const [firstPath, secondPath] = MIDPOINT_ROLES[landmark].map(getPath);
    return firstPath.map((first, index) => {
      const second = secondPath[index];
      return createSample(
        getMidpoint(first, second),
        first.tMs,
        first.isVisible && second.isVisible
      );
    });
  }

  function getPath(landmark: Landmark): JointPath {
    const path = paths.get(landmark) ?? createPath(landmark);
    paths.set(landmark, path);
    return path;
  }

  return { frames: segment.frames, measuredArm, getPath };
}
