import { LANDMARK_INPUT } from './inference';
import { JOINT_NAMES, type JointName, type Point, type Point3D } from './types';
import { applySigmoid } from '../math/arithmetic';

/** Positions of the joints among the model's landmarks. */
export const LANDMARK_INDICES: Record<JointName, number> = {
  nose: 0,
  left_ear: 7,
  right_ear: 8,
  left_shoulder: 11,
  right_shoulder: 12,
  left_elbow: 13,
  right_elbow: 14,
  left_wrist: 15,
  right_wrist: 16,
  left_hip: 23,
  right_hip: 24,
  left_knee: 25,
  right_knee: 26,
  left_ankle: 27,
  right_ankle: 28,
  left_heel: 29,
  right_heel: 30,
  left_toe: 31,
  right_toe: 32,
};
const HIP_CENTER_INDEX = 33;
const SCALE_POINT_INDEX = 34;
const LANDMARK_COUNT = 39;
/** x, y, z, visibility logit and presence logit. */
const LANDMARK_LENGTH = 5;

const MIN_POSE_SCORE = 0.5;
const HEATMAP_SIDE_LENGTH = 64;
/** The refinement averages the 7 x 7 cells around the regressed position. */
const HEATMAP_KERNEL_RADIUS = 3;
/** Under this peak the heatmap does not locate the joint, and the regressed position is kept. */
const MIN_REFINEMENT_PEAK = 0.5;
/**
 * The model gives a low visibility to limbs on the body's far side even when they are in plain
 * view. With a peak this high, nine in ten of those joints are in the labelled position.
 */
const MIN_DECISIVE_PEAK = 0.7;

/** x and y are fractions of the crop, and world is along the crop's axes. */
export interface Landmark extends Point {
  confidence: number;
  heatmapPeak: number;
  world: Point3D;
}

export interface Landmarks {
  /** Probability that the crop contains a person. */
  score: number;
  joints: Record<JointName, Landmark>;
  hipCenter: Point;
  scalePoint: Point;
}

function refinePosition(
  position: Point,
  heatmap: Float32Array,
  landmarkIndex: number
): Point & { heatmapPeak: number } {
  const centerColumn = Math.trunc(position.x * HEATMAP_SIDE_LENGTH);
  const centerRow = Math.trunc(position.y * HEATMAP_SIDE_LENGTH);
  const firstColumn = Math.max(0, centerColumn - HEATMAP_KERNEL_RADIUS);
  const lastColumn = Math.min(HEATMAP_SIDE_LENGTH - 1, centerColumn + HEATMAP_KERNEL_RADIUS);
  const lastRow = Math.min(HEATMAP_SIDE_LENGTH - 1, centerRow + HEATMAP_KERNEL_RADIUS);
  let heatmapPeak = 0;
  let totalWeight = 0;
  let weightedColumn = 0;
  let weightedRow = 0;
  for (let row = Math.max(0, centerRow - HEATMAP_KERNEL_RADIUS); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const cellIndex = row * HEATMAP_SIDE_LENGTH + column;
      const weight = applySigmoid(heatmap[cellIndex * LANDMARK_COUNT + landmarkIndex]);
      heatmapPeak = Math.max(heatmapPeak, weight);
      totalWeight += weight;
      weightedColumn += column * weight;
      weightedRow += row * weight;
    }
  }
  if (heatmapPeak < MIN_REFINEMENT_PEAK) {
    return { ...position, heatmapPeak };
  }
  return {
    x: weightedColumn / totalWeight / HEATMAP_SIDE_LENGTH,
    y: weightedRow / totalWeight / HEATMAP_SIDE_LENGTH,
    heatmapPeak,
  };
}

/** Decodes a landmark model's outputs. Returns null when the crop contains no person. */
export function decodeLandmarks(outputs: Float32Array[]): Landmarks | null {
  const [positions, [score], , heatmap, worldPositions] = outputs;
  if (score < MIN_POSE_SCORE) {
    return null;
  }

  function decodeLandmark(index: number): Landmark {
    const offset = index * LANDMARK_LENGTH;
    const position = {
      x: positions[offset] / LANDMARK_INPUT.sideLength,
      y: positions[offset + 1] / LANDMARK_INPUT.sideLength,
    };
    const { x, y, heatmapPeak } = refinePosition(position, heatmap, index);
    const visibility = applySigmoid(positions[offset + 3]);
    return {
      x,
      y,
      heatmapPeak,
      confidence: heatmapPeak >= MIN_DECISIVE_PEAK ? Math.max(visibility, heatmapPeak) : visibility,
      world: {
        x: worldPositions[index * 3],
        y: worldPositions[index * 3 + 1],
        z: worldPositions[index * 3 + 2],
      },
    };
  }

  const joints = JOINT_NAMES.map((name) => [name, decodeLandmark(LANDMARK_INDICES[name])]);
  return {
    score,
    joints: Object.fromEntries(joints),
    hipCenter: decodeLandmark(HIP_CENTER_INDEX),
    scalePoint: decodeLandmark(SCALE_POINT_INDEX),
  };
}
