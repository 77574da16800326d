import type { Landmarks } from './decodeLandmarks';
import { LANDMARK_INPUT } from './inference';
import type { Point } from './types';
import { clamp, getCentroid } from '../math/arithmetic';
import { getMedian, getPercentile } from '../math/statistics';

/** Logarithms of red, green and blue. Shade lowers all three by about the same amount. */
export type Color = number[];

/** Pixels sampled from a person's clothes. Some of them show an arm, a paddle or the court. */
export interface Appearance {
  shirt: Color[];
  shorts: Color[];
}

const CHANNELS = [0, 1, 2];
/** Sample positions from the shoulders to the hips, and from a hip to its knee. */
const SHIRT_FRACTIONS = [0.15, 0.3, 0.45, 0.6, 0.75];
const SHORTS_FRACTIONS = [0.05, 0.3];
/** Sideways sample offsets, in lengths of the body part. They stay on a body seen side-on. */
const SIDEWAYS_FRACTIONS = [-0.14, 0, 0.14];
/** An arm across the body can cover all but about this fraction of a garment's samples. */
const MIN_UNCOVERED_FRACTION = 0.3;
/** Shadow changes brightness more than hue, so a difference in brightness counts for less. */
const BRIGHTNESS_WEIGHT = 0.6;
/** Keeps the logarithm from amplifying the noise in dark pixels. */
const BLACK_LEVEL = 0.15;

function readColor(input: Float32Array, { x, y }: Point): Color {
  const { sideLength } = LANDMARK_INPUT;
  const column = clamp(Math.floor(x * sideLength), 0, sideLength - 1);
  const row = clamp(Math.floor(y * sideLength), 0, sideLength - 1);
  const offset = (row * sideLength + column) * CHANNELS.length;
  return CHANNELS.map((channel) => Math.log(input[offset + channel] + BLACK_LEVEL));
}

function sampleBodyPart(input: Float32Array, from: Point, to: Point, fractions: number[]): Color[] {
  const axis = { x: to.x - from.x, y: to.y - from.y };
  return fractions.flatMap((along) =>
    SIDEWAYS_FRACTIONS.map((across) =>
      readColor(input, {
        x: from.x + axis.x * along - axis.y * across,
        y: from.y + axis.y * along + axis.x * across,
      })
    )
  );
}

/** Reads the clothing colours from the crop in which the landmarks were found. */
export function measureAppearance(input: Float32Array, { joints }: Landmarks): Appearance {
  const shoulderCenter = getCentroid([joints.left_shoulder, joints.right_shoulder]);
  const hipCenter = getCentroid([joints.left_hip, joints.right_hip]);
  return {
    shirt: sampleBodyPart(input, shoulderCenter, hipCenter, SHIRT_FRACTIONS),
    shorts: [
      ...sampleBodyPart(input, joints.left_hip, joints.left_knee, SHORTS_FRACTIONS),
      ...sampleBodyPart(input, joints.right_hip, joints.right_knee, SHORTS_FRACTIONS),
    ],
  };
}

export function getMedianColor(samples: Color[]): Color {
  return CHANNELS.map((channel) => getMedian(samples.map((color) => color[channel])));
}

function getColorDistance(first: Color, second: Color): number {
  const [red, green, blue] = CHANNELS.map((channel) => first[channel] - second[channel]);
  const brightness = (red + green + blue) / CHANNELS.length;
  return Math.hypot(
    brightness * BRIGHTNESS_WEIGHT,
    red - brightness,
    green - brightness,
    blue - brightness
  );
}

/** Returns how far the best-matching samples are from a garment's colour: about 1 for black and white. */
export function getGarmentDistance(samples: Color[], garmentColor: Color): number {
  const distances = samples.map((color) => getColorDistance(color, garmentColor));
  return getPercentile(distances, MIN_UNCOVERED_FRACTION);
}
