import { clamp, getCentroid, sum } from './arithmetic';
import type { Landmarks } from './decodeLandmarks';
import { LANDMARK_INPUT } from './inference';
import type { Point } from './types';

/** Mean red, green and blue of the shirt, then of the shorts, each from 0 to 1. */
export type Appearance = number[];

const CHANNELS = [0, 1, 2];
/** Sample positions along the torso from shoulder to hip, and along the thigh from hip to knee. */
const SHIRT_FRACTIONS = [0.25, 0.35, 0.45, 0.55, 0.65, 0.75];
const SHORTS_FRACTIONS = [0, 0.1, 0.2, 0.3];

function samplePoints(from: Point, to: Point, fractions: number[]): Point[] {
  return fractions.map((fraction) => ({
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  }));
}

function getMeanColor(input: Float32Array, points: Point[]): number[] {
  const { sideLength } = LANDMARK_INPUT;
  const offsets = points.map(({ x, y }) => {
    const column = clamp(Math.floor(x * sideLength), 0, sideLength - 1);
    const row = clamp(Math.floor(y * sideLength), 0, sideLength - 1);
    return (row * sideLength + column) * CHANNELS.length;
  });
  return CHANNELS.map(
    (channel) => sum(offsets.map((offset) => input[offset + channel])) / offsets.length
  );
}

/** Reads the clothing colours from the crop in which the landmarks were found. */
export function measureAppearance(input: Float32Array, { joints }: Landmarks): Appearance {
  const shoulderCenter = getCentroid([joints.left_shoulder, joints.right_shoulder]);
  const hipCenter = getCentroid([joints.left_hip, joints.right_hip]);
  const shirtPoints = [
    ...samplePoints(shoulderCenter, hipCenter, SHIRT_FRACTIONS),
    ...samplePoints(joints.left_shoulder, joints.right_hip, SHIRT_FRACTIONS),
    ...samplePoints(joints.right_shoulder, joints.left_hip, SHIRT_FRACTIONS),
  ];
  const shortsPoints = [
    ...samplePoints(joints.left_hip, joints.left_knee, SHORTS_FRACTIONS),
    ...samplePoints(joints.right_hip, joints.right_knee, SHORTS_FRACTIONS),
  ];
  return [...getMeanColor(input, shirtPoints), ...getMeanColor(input, shortsPoints)];
}

/** Returns the root mean square difference: 0 for the same clothes, 1 for black against white. */
export function getAppearanceDistance(first: Appearance, second: Appearance): number {
  return Math.sqrt(sum(first.map((value, index) => (value - second[index]) ** 2)) / first.length);
}

export function blendAppearances(from: Appearance, to: Appearance, fraction: number): Appearance {
  return from.map((value, index) => value + (to[index] - value) * fraction);
}
