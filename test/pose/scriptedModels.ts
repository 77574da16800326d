import { LANDMARK_INDICES } from '@sideon/core/pose/decodeLandmarks';
import { DETECTOR_INPUT, LANDMARK_INPUT, type Tensors } from '@sideon/core/pose/inference';
import { rotatePoint } from '@sideon/core/pose/regions';
import { JOINT_NAMES, type JointName, type Point, type Region } from '@sideon/core/pose/types';

/** An upright figure. x and y are its hip centre, and all lengths are in pixels. */
export interface ScriptedPerson extends Point {
  height: number;
  /** Red, green and blue of the clothes, each from 0 to 1. */
  color: number[];
  /** True for an object that the models take for a person, with flat heatmaps. */
  isObject?: boolean;
}

const HEIGHT_METERS = 1.8;
/** The real detector misses a person who is smaller than this fraction of its crop. */
const MIN_DETECTED_HEIGHT_FRACTION = 0.28;
/** The real landmark models miss a person farther than this from the crop's centre. */
const MAX_TRACKED_OFFSET = 0.3;
const CONFIDENT_LOGIT = 5;
const ANCHOR_COUNT = 2254;
/** Centre of the first two anchors, in fractions of the crop. */
const FIRST_ANCHOR_CENTER = 0.5 / 28;
const HEATMAP_LENGTH = 64 * 64 * 39;
/** Under 0.5 a heatmap does not move the joints. Only the first has a person's peak. */
const PERSON_HEATMAP = new Float32Array(HEATMAP_LENGTH).fill(-0.05);
const OBJECT_HEATMAP = new Float32Array(HEATMAP_LENGTH).fill(-2);

/** Distance below the hips, in body heights. */
const JOINT_DEPTHS: Record<string, number> = {
  nose: -0.42,
  ear: -0.42,
  shoulder: -0.3,
  elbow: -0.15,
  wrist: -0.02,
  hip: 0,
  knee: 0.25,
  ankle: 0.46,
  heel: 0.48,
  toe: 0.5,
};

function getJointOffset(name: JointName): Point {
  const [side, part = side] = name.split('_');
  return { x: { left: 0.08, right: -0.08 }[side] ?? 0, y: JOINT_DEPTHS[part] };
}

function mapFrameToCrop({ x, y }: Point, crop: Region): Point {
  const offset = rotatePoint({ x: x - crop.centerX, y: y - crop.centerY }, -crop.rotationRad);
  return { x: offset.x / crop.sideLength + 0.5, y: offset.y / crop.sideLength + 0.5 };
}

function mapBodyToCrop(person: ScriptedPerson, offset: Point, crop: Region): Point {
  const { x, y, height } = person;
  return mapFrameToCrop({ x: x + offset.x * height, y: y + offset.y * height }, crop);
}

function getCropOffset(person: ScriptedPerson, crop: Region): number {
  const { x, y } = mapFrameToCrop(person, crop);
  return Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5));
}

/** Returns the detector's tensors for up to two people in the crop. */
export function runScriptedDetector(people: ScriptedPerson[], crop: Region): Tensors {
  const rows = new Float32Array(ANCHOR_COUNT * 12);
  const logits = new Float32Array(ANCHOR_COUNT).fill(-CONFIDENT_LOGIT);
  people
    .filter(({ height }) => height >= crop.sideLength * MIN_DETECTED_HEIGHT_FRACTION)
    .filter((person) => getCropOffset(person, crop) <= 0.5)
    .forEach((person, anchorIndex) => {
      const [face, hipCenter, scalePoint] = [-0.42, 0, -0.5]
        .map((y) => mapBodyToCrop(person, { x: 0, y }, crop))
        .map(({ x, y }) =>
          [x, y].map((value) => (value - FIRST_ANCHOR_CENTER) * DETECTOR_INPUT.sideLength)
        );
      rows.set([...face, 10, 10, ...hipCenter, ...scalePoint], anchorIndex * 12);
      logits[anchorIndex] = CONFIDENT_LOGIT;
    });
  return { input: new Float32Array(), outputs: [rows, logits] };
}

const inputsByColor = new WeakMap<number[], Float32Array>();

function getFilledInput(color: number[]): Float32Array {
  const input =
    inputsByColor.get(color) ??
    new Float32Array(LANDMARK_INPUT.sideLength ** 2 * 3).map((_, index) => color[index % 3]);
  inputsByColor.set(color, input);
  return input;
}

/** Returns a landmark model's tensors for the first of the people who is near the crop's centre. */
export function runScriptedLandmarks(people: ScriptedPerson[], crop: Region): Tensors {
  const person = people.find((candidate) => getCropOffset(candidate, crop) <= MAX_TRACKED_OFFSET);
  const positions = new Float32Array(39 * 5);
  const worldPositions = new Float32Array(39 * 3);
  const offsetsByIndex: [number, Point][] = [
    ...JOINT_NAMES.map((name): [number, Point] => [LANDMARK_INDICES[name], getJointOffset(name)]),
    [33, { x: 0, y: 0 }],
    [34, { x: 0, y: -0.5 }],
  ];
  for (const [index, offset] of person ? offsetsByIndex : []) {
    const { x, y } = mapBodyToCrop(person!, offset, crop);
    const { sideLength } = LANDMARK_INPUT;
    positions.set([x * sideLength, y * sideLength, 0, CONFIDENT_LOGIT], index * 5);
    const world = rotatePoint(offset, -crop.rotationRad);
    worldPositions.set([world.x * HEIGHT_METERS, world.y * HEIGHT_METERS], index * 3);
  }
  return {
    input: person ? getFilledInput(person.color) : new Float32Array(),
    outputs: [
      positions,
      Float32Array.of(person ? 1 : 0),
      new Float32Array(),
      person?.isObject ? OBJECT_HEATMAP : PERSON_HEATMAP,
      worldPositions,
    ],
  };
}
