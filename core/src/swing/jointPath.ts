import { getJoint, type Segment } from './segments';
import { getImageDistance, interpolatePoints } from '../math/geometry';
import { MIN_JOINT_CONFIDENCE, type JointName, type Point3D, type PoseFrame } from '../pose/types';

/** Torso length of the model's 3D output, which converts its depth to torso lengths. */
const MODEL_TORSO_LENGTH_M = 0.5;
/** The model reports blurred and covered joints as confident, but with a weak heatmap. */
const MIN_ARM_HEATMAP_PEAK = 0.5;
const MIN_LEG_HEATMAP_PEAK = 0.3;
/** A sample this far from both of its neighbours, which agree with each other, is an outlier. */
const MIN_OUTLIER_DISTANCE = 0.35;
/** Longest interval between two visible samples that a straight line can replace. */
const MAX_INTERPOLATION_MS = 140;

/** Position in torso lengths: x to the image's right, y up, z away from the camera. */
export interface PathSample extends Point3D {
  tMs: number;
  /** False when the position is only the model's guess. */
  isVisible: boolean;
}

/** Samples of one joint in time order. */
export type JointPath = PathSample[];

export function getJointPosition(segment: Segment, frame: PoseFrame, name: JointName): Point3D {
  const { x, y, world } = getJoint(frame, name);
  return {
    x: (x * segment.frameSize.width) / segment.torsoLengthPx,
    y: (-y * segment.frameSize.height) / segment.torsoLengthPx,
    z: world.z / MODEL_TORSO_LENGTH_M,
  };
}

export function createSample({ x, y, z }: Point3D, tMs: number, isVisible: boolean): PathSample {
  return { x, y, z, tMs, isVisible };
}

function interpolateSamples(before: PathSample, after: PathSample, tMs: number): PathSample {
  const fraction = (tMs - before.tMs) / (after.tMs - before.tMs);
  const position = interpolatePoints(before, after, fraction);
  return createSample(position, tMs, before.isVisible && after.isVisible);
}

function replaceOutliers(path: JointPath): JointPath {
  return path.map((sample, index) => {
    const before = path[index - 1];
    const after = path[index + 1];
    if (!before || !after) {
      return sample;
    }
    const distance = Math.min(getImageDistance(sample, before), getImageDistance(sample, after));
    const isOutlier = distance > MIN_OUTLIER_DISTANCE && distance > getImageDistance(before, after);
    return isOutlier ? interpolateSamples(before, after, sample.tMs) : sample;
  });
}

function fillShortGaps(path: JointPath): JointPath {
  const filledPath = [...path];
  const visibleIndices = [...path.keys()].filter((index) => path[index].isVisible);
  visibleIndices.slice(1).forEach((endIndex, position) => {
    const startIndex = visibleIndices[position];
    if (path[endIndex].tMs - path[startIndex].tMs <= MAX_INTERPOLATION_MS) {
      for (let index = startIndex + 1; index < endIndex; index++) {
        filledPath[index] = interpolateSamples(path[startIndex], path[endIndex], path[index].tMs);
      }
    }
  });
  return filledPath;
}

function getMinHeatmapPeak(name: JointName): number {
  if (/wrist|elbow/.test(name)) {
    return MIN_ARM_HEATMAP_PEAK;
  }
  return /knee|ankle/.test(name) ? MIN_LEG_HEATMAP_PEAK : 0;
}

/** Returns a joint's path with outliers and short runs of blurred samples interpolated. */
export function readJointPath(segment: Segment, name: JointName): JointPath {
  const minHeatmapPeak = getMinHeatmapPeak(name);
  const path = segment.frames.map((frame) => {
    const { confidence, heatmapPeak } = getJoint(frame, name);
    const isVisible = confidence >= MIN_JOINT_CONFIDENCE && heatmapPeak >= minHeatmapPeak;
    return createSample(getJointPosition(segment, frame, name), frame.tMs, isVisible);
  });
  return replaceOutliers(fillShortGaps(path));
}

/** Interpolates the path at any time. Outside the path the result is its end, marked invisible. */
export function samplePath(path: JointPath, tMs: number): PathSample {
  let lowIndex = 0;
  let highIndex = path.length - 1;
  if (tMs < path[lowIndex].tMs || tMs > path[highIndex].tMs) {
    return createSample(path[tMs < path[lowIndex].tMs ? lowIndex : highIndex], tMs, false);
  }
  while (highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (path[middleIndex].tMs <= tMs) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex;
    }
  }
  const exactSample = [path[lowIndex], path[highIndex]].find((sample) => sample.tMs === tMs);
  return exactSample ?? interpolateSamples(path[lowIndex], path[highIndex], tMs);
}
