import { getDistance, getImageDistance, getMidpoint } from '../math/geometry';
import { filterByTime, getMean, getMedian } from '../math/statistics';
import {
  JOINT_NAMES,
  type JointName,
  type Point3D,
  type PoseFrame,
  type PoseTrack,
  type Size,
  type TrackedJoint,
} from '../pose/types';

/** Motion cannot be interpolated across a longer interval without the player. */
const MAX_GAP_MS = 300;
/** Between two frames the trunk and legs move by tracking noise plus at most a sprint's speed. */
const MAX_BODY_JITTER = 0.15;
const MAX_BODY_SPEED_PER_MS = 0.005;
/** The torso length changes slowly, so this many evenly spaced frames estimate it well. */
const TORSO_SAMPLE_COUNT = 30;

const JOINT_INDICES = Object.fromEntries(JOINT_NAMES.map((name, index) => [name, index]));

/** Frames of one continuous take. Every frame has joints. */
export interface Segment {
  frames: PoseFrame[];
  frameSize: Size;
  /** Unit of every length in swing/ and metrics/: hip midpoint to shoulder midpoint. */
  torsoLengthPx: number;
}

export function getJoint(frame: PoseFrame, name: JointName): TrackedJoint {
  return frame.joints[JOINT_INDICES[name]];
}

function getPairCenterPx(
  frame: PoseFrame,
  part: 'shoulder' | 'hip' | 'ankle',
  frameSize: Size
): Point3D {
  const left = getJoint(frame, `left_${part}`);
  const right = getJoint(frame, `right_${part}`);
  return {
    x: ((left.x + right.x) / 2) * frameSize.width,
    y: ((left.y + right.y) / 2) * frameSize.height,
    z: 0,
  };
}

/** A trunk that leans toward the lens looks short; the model's 3D output says by how much. */
function measureTorsoLengthPx(frame: PoseFrame, frameSize: Size): number {
  const [shoulders, hips] = (['shoulder', 'hip'] as const).map((part) =>
    getMidpoint(getJoint(frame, `left_${part}`).world, getJoint(frame, `right_${part}`).world)
  );
  const imageLengthPx = getImageDistance(
    getPairCenterPx(frame, 'shoulder', frameSize),
    getPairCenterPx(frame, 'hip', frameSize)
  );
  return (imageLengthPx * getDistance(shoulders, hips)) / getImageDistance(shoulders, hips);
}

function createSegment(frames: PoseFrame[], frameSize: Size): Segment {
  const stride = Math.ceil(frames.length / TORSO_SAMPLE_COUNT);
  const lengthsPx = frames
    .filter((_, index) => index % stride === 0)
    .map((frame) => measureTorsoLengthPx(frame, frameSize));
  return { frames, frameSize, torsoLengthPx: getMedian(lengthsPx) };
}

/** Returns part of a segment with its own torso length. The range must contain a frame. */
export function sliceSegment(segment: Segment, startMs: number, endMs: number): Segment {
  return createSegment(filterByTime(segment.frames, startMs, endMs), segment.frameSize);
}

/** Splits a track at jump cuts and wherever the player is missing for longer than MAX_GAP_MS. */
export function splitIntoSegments({ frames, frameSize }: PoseTrack): Segment[] {
  const posedFrames = frames.filter((frame) => frame.joints.length > 0);
  // Centres of left/right pairs are unaffected by swapped sides.
  const centers = posedFrames.map((frame) => [
    getPairCenterPx(frame, 'shoulder', frameSize),
    getPairCenterPx(frame, 'hip', frameSize),
    getPairCenterPx(frame, 'ankle', frameSize),
  ]);

  function isCutBefore(index: number): boolean {
    const intervalMs = posedFrames[index].tMs - posedFrames[index - 1].tMs;
    const maxShift = MAX_BODY_JITTER + MAX_BODY_SPEED_PER_MS * intervalMs;
    const isJump = (before: Point3D[], after: Point3D[]): boolean =>
      getMean(before.map((center, part) => getImageDistance(center, after[part]))) >
      maxShift * getImageDistance(before[0], before[1]);
    // A tracking error returns within a frame; a cut also separates the frames around it.
    return (
      intervalMs > MAX_GAP_MS ||
      (isJump(centers[index - 1], centers[index]) &&
        isJump(centers[Math.max(index - 2, 0)], centers[index]) &&
        isJump(centers[index - 1], centers[Math.min(index + 1, centers.length - 1)]))
    );
  }

  const startIndices = [...posedFrames.keys()].filter((index) => index === 0 || isCutBefore(index));
  return startIndices.map((startIndex, index) =>
    createSegment(posedFrames.slice(startIndex, startIndices[index + 1]), frameSize)
  );
}
