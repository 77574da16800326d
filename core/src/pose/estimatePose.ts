import { type Appearance, measureAppearance } from './appearance';
import { decodeLandmarks, type Landmark } from './decodeLandmarks';
import type { InferenceFrame, LandmarkModelName, Tensors } from './inference';
import { areRegionsAligned, createBodyRegion, mapCropToFrame, rotatePoint } from './regions';
import {
  JOINT_NAMES,
  type JointName,
  type Point,
  type Region,
  type Size,
  type TrackedJoint,
} from './types';
import { clamp, getCentroid, getSum } from '../math/arithmetic';

/** One person in one frame. */
export interface Pose {
  /** Probability that the crop contained a person. */
  score: number;
  joints: TrackedJoint[];
  /** The crop that fits this pose, which can differ from the crop in which it was found. */
  region: Region;
  /** Apparent size. Unlike the region's side length, it does not change with posture. */
  pixelsPerMeter: number;
  appearance: Appearance;
}

/** A crop that has not settled on a body after this many inferences will not settle. */
const MAX_ALIGNMENT_PASS_COUNT = 3;

function createJoint(name: JointName, landmark: Landmark, crop: Region, size: Size): TrackedJoint {
  const pixel = mapCropToFrame(landmark, crop);
  const x = pixel.x / size.width;
  const y = pixel.y / size.height;
  const isInFrame = x >= 0 && x <= 1 && y >= 0 && y <= 1;
  return {
    name,
    x: clamp(x, 0, 1),
    y: clamp(y, 0, 1),
    // The model reports a high visibility for many joints that it extrapolates beyond the frame.
    confidence: isInFrame ? landmark.confidence : 0,
    heatmapPeak: landmark.heatmapPeak,
    world: { ...rotatePoint(landmark.world, crop.rotationRad), z: landmark.world.z },
  };
}

function getSpread(points: Point[]): number {
  const centroid = getCentroid(points);
  return Math.sqrt(getSum(points.map(({ x, y }) => (x - centroid.x) ** 2 + (y - centroid.y) ** 2)));
}

function decodePose({ input, outputs }: Tensors, crop: Region, frameSize: Size): Pose | null {
  const landmarks = decodeLandmarks(outputs);
  if (!landmarks) {
    return null;
  }
  const jointLandmarks = Object.values(landmarks.joints);
  return {
    score: landmarks.score,
    joints: JOINT_NAMES.map((name) => createJoint(name, landmarks.joints[name], crop, frameSize)),
    region: createBodyRegion(
      mapCropToFrame(landmarks.hipCenter, crop),
      mapCropToFrame(landmarks.scalePoint, crop)
    ),
    pixelsPerMeter:
      (getSpread(jointLandmarks) * crop.sideLength) /
      getSpread(jointLandmarks.map(({ world }) => world)),
    appearance: measureAppearance(input, landmarks),
  };
}

/** Runs one inference. Resolves with null when the crop contains no person. */
export function estimatePose(
  frame: InferenceFrame,
  modelName: LandmarkModelName,
  crop: Region
): Promise<Pose | null> {
  return frame.runModel(modelName, crop, (tensors) => decodePose(tensors, crop, frame));
}

/** Estimates a pose from an approximate crop, and repeats until the crop fits the body. */
export async function estimateAlignedPose(
  frame: InferenceFrame,
  modelName: LandmarkModelName,
  initialCrop: Region
): Promise<Pose | null> {
  let crop = initialCrop;
  for (let passCount = 1; ; passCount++) {
    const pose = await estimatePose(frame, modelName, crop);
    if (!pose || areRegionsAligned(crop, pose.region) || passCount === MAX_ALIGNMENT_PASS_COUNT) {
      return pose;
    }
    crop = pose.region;
  }
}
