import { getCentroid, getSum } from '@sideon/core/math/arithmetic';
import type { Joint, Point } from '@sideon/core/pose/types';
import { z } from 'zod';

/** A joint is correct within this fraction of the left shoulder to right hip distance. */
const PCK_THRESHOLD = 0.2;
/** The located person is the labelled one when their centroids are within this many such units. */
const MAX_CENTROID_DISTANCE = 1;
const LIMB_JOINT_PATTERN = /_(shoulder|elbow|wrist|hip|knee|ankle)$/;

export const imageLabelSchema = z.object({
  file: z.string(),
  width: z.number(),
  height: z.number(),
  joints: z.array(
    z.object({ name: z.string(), x: z.number(), y: z.number(), isVisible: z.boolean() })
  ),
});
export type ImageLabel = z.infer<typeof imageLabelSchema>;

export interface KeypointScores {
  imageCount: number;
  /** Fraction of the images in which the labelled player was located. */
  foundRatio: number;
  /** Fraction of the visible limb joints that are correct. Those of a missed player are wrong. */
  pck: number;
}

interface ImageScore {
  isFound: boolean;
  correctCount: number;
  jointCount: number;
}

/** True for the 12 joints over which accuracy is scored. */
export function isLimbJoint({ name }: { name: string }): boolean {
  return LIMB_JOINT_PATTERN.test(name);
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getLabelledJoint({ file, joints }: ImageLabel, name: string): Point {
  const joint = joints.find((candidate) => candidate.name === name);
  if (!joint) {
    throw new Error(`The label of ${file} has no ${name}.`);
  }
  return joint;
}

function scoreImage(label: ImageLabel, joints: Joint[]): ImageScore {
  const expected = label.joints.filter((joint) => joint.isVisible && isLimbJoint(joint));
  if (joints.length === 0) {
    return { isFound: false, correctCount: 0, jointCount: expected.length };
  }
  const pixelsByName = Object.fromEntries(
    joints.map(({ name, x, y }) => [name, { x: x * label.width, y: y * label.height }])
  );
  const actual = expected.map(({ name }) => pixelsByName[name]);
  const unit = getDistance(
    getLabelledJoint(label, 'left_shoulder'),
    getLabelledJoint(label, 'right_hip')
  );
  return {
    isFound:
      getDistance(getCentroid(actual), getCentroid(expected)) <= MAX_CENTROID_DISTANCE * unit,
    correctCount: expected.filter(
      (joint, index) => getDistance(joint, actual[index]) <= PCK_THRESHOLD * unit
    ).length,
    jointCount: expected.length,
  };
}

/** jointsByImage is in the order of labels, with an empty list where nobody was located. */
export function scoreKeypoints(labels: ImageLabel[], jointsByImage: Joint[][]): KeypointScores {
  const scores = labels.map((label, index) => scoreImage(label, jointsByImage[index]));
  return {
    imageCount: labels.length,
    foundRatio: scores.filter(({ isFound }) => isFound).length / labels.length,
    pck:
      getSum(scores.map(({ correctCount }) => correctCount)) /
      getSum(scores.map(({ jointCount }) => jointCount)),
  };
}
