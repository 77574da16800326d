import { HANDS, type Hand } from '@sideon/core/catalog/types';
import { getMidpoint, interpolatePoints } from '@sideon/core/math/geometry';
import type { Point3D } from '@sideon/core/pose/types';

import type { Capsule, Color } from './types';
import { getHipCenter, getShoulderCenter, getSideSign } from '../motion/skeleton';
import type { Skeleton } from '../motion/types';
import { getPaddlePose } from '../scene/getPaddlePose';
import type { Figure, OutfitName } from '../scene/types';
import {
  addScaled,
  getCrossProduct,
  getDirection,
  normalizeVector,
  orthogonalizeVector,
  UP,
} from '../vector';

type Outfit = Record<'skin' | 'hair' | 'shirt' | 'shorts' | 'paddle', Color>;

const OUTFITS: Record<OutfitName, Outfit> = {
  coral: {
    skin: [226, 170, 132],
    hair: [58, 40, 30],
    shirt: [244, 96, 78],
    shorts: [30, 38, 62],
    paddle: [250, 204, 60],
  },
  lime: {
    skin: [158, 108, 76],
    hair: [26, 22, 22],
    shirt: [214, 232, 96],
    shorts: [52, 56, 66],
    paddle: [236, 84, 110],
  },
  white: {
    skin: [236, 190, 160],
    hair: [128, 88, 46],
    shirt: [240, 242, 246],
    shorts: [132, 36, 52],
    paddle: [255, 138, 48],
  },
};
const WHITE: Color = [246, 246, 244];
const CHARCOAL: Color = [32, 34, 40];
const LIP_COLOR: Color = [164, 84, 78];
const TORSO_COLUMN_COUNT = 7;
const PADDLE_COLUMN_COUNT = 15;

/** A point's fraction of the way along a bone, and the radius in metres there. */
type CrossSection = [fraction: number, radius: number];

export function createFigureCapsules({ skeleton, outfit, paddleHand }: Figure): Capsule[] {
  const colors = OUTFITS[outfit];
  return [
    ...createTorso(skeleton, colors),
    ...createHead(skeleton, colors),
    ...HANDS.flatMap((side) => createArm(skeleton, side, colors)),
    ...HANDS.flatMap((side) => createLeg(skeleton, side, colors)),
    ...(paddleHand ? createPaddle(skeleton, paddleHand, colors) : []),
  ];
}

export function createCapsule(start: Point3D, end: Point3D, radius: number, color: Color): Capsule {
  return { start, end, startRadius: radius, endRadius: radius, color };
}

function createLimb(
  from: Point3D,
  to: Point3D,
  color: Color,
  ...sections: CrossSection[]
): Capsule[] {
  return sections.slice(1).map(([endFraction, endRadius], index) => {
    const [startFraction, startRadius] = sections[index];
    const start = interpolatePoints(from, to, startFraction);
    return { start, end: interpolatePoints(from, to, endFraction), startRadius, endRadius, color };
  });
}

function createTorso(skeleton: Skeleton, { shirt, shorts }: Outfit): Capsule[] {
  const { left_hip, right_hip, left_shoulder, right_shoulder } = skeleton;
  const columns = Array.from({ length: TORSO_COLUMN_COUNT }, (_, index) => {
    const offset = index / (TORSO_COLUMN_COUNT - 1) - 0.5;
    const bottom = interpolatePoints(left_hip, right_hip, 0.5 + 0.6 * offset);
    const top = interpolatePoints(left_shoulder, right_shoulder, 0.5 + 0.56 * offset);
    const bulge = 1 - 0.6 * offset ** 2;
    return createLimb(
      bottom,
      top,
      shirt,
      [0.24, 0.104 * bulge],
      [0.42, 0.102 * bulge],
      [0.72, 0.118 * bulge],
      [0.9, 0.088 * bulge]
    );
  });
  const neckBase = addScaled(getShoulderCenter(skeleton), [
    getDirection(getHipCenter(skeleton), getShoulderCenter(skeleton)),
    0.02,
  ]);
  return [
    ...columns.flat(),
    ...createLimb(left_hip, right_hip, shorts, [0.2, 0.112], [0.8, 0.112]),
    ...createLimb(neckBase, left_shoulder, shirt, [0, 0.06], [0.95, 0.052]),
    ...createLimb(neckBase, right_shoulder, shirt, [0, 0.06], [0.95, 0.052]),
  ];
}

function createHead(skeleton: Skeleton, { skin, hair }: Outfit): Capsule[] {
  const center = getMidpoint(skeleton.left_ear, skeleton.right_ear);
  const left = getDirection(skeleton.right_ear, skeleton.left_ear);
  const noseDirection = getDirection(center, skeleton.nose);
  const facing = normalizeVector(
    addScaled(noseDirection, [getCrossProduct(noseDirection, left), 0.14])
  );
  const up = getCrossProduct(facing, left);
  const createFeature = (from: number[], to: number[], radius: number, color: Color): Capsule => {
    const [start, end] = [from, to].map(([x, y, z]) =>
      addScaled(center, [left, x], [up, y], [facing, z])
    );
    return createCapsule(start, end, radius, color);
  };

  return [
    ...createLimb(getShoulderCenter(skeleton), center, skin, [0.25, 0.052], [0.9, 0.046]),
    createFeature([0, 0.026, -0.005], [0, 0.02, 0.018], 0.076, skin),
    createFeature([0, -0.01, 0.03], [0, -0.035, 0.03], 0.063, skin),
    createFeature([0, -0.05, 0.04], [0, -0.07, 0.054], 0.038, skin),
    createFeature([0, 0.052, 0.002], [0, 0.034, -0.02], 0.079, hair),
    createFeature([0, 0.02, -0.03], [0, -0.005, -0.032], 0.066, hair),
    createFeature([0, 0.1, 0.01], [0, 0.094, 0.054], 0.034, hair),
    createFeature([0, 0.012, 0.086], [0, -0.016, 0.099], 0.012, skin),
    createFeature([-0.017, -0.05, 0.087], [0.017, -0.05, 0.087], 0.006, LIP_COLOR),
    ...[-1, 1].flatMap((sign) => [
      createFeature([sign * 0.076, 0.008, 0], [sign * 0.073, -0.014, 0.004], 0.014, skin),
      createFeature([sign * 0.025, 0.014, 0.084], [sign * 0.04, 0.014, 0.078], 0.009, WHITE),
      createFeature([sign * 0.033, 0.014, 0.086], [sign * 0.034, 0.015, 0.086], 0.007, CHARCOAL),
      createFeature([sign * 0.016, 0.033, 0.09], [sign * 0.05, 0.034, 0.075], 0.005, hair),
    ]),
  ];
}

function createArm(skeleton: Skeleton, side: Hand, { skin, shirt }: Outfit): Capsule[] {
  const shoulder = skeleton[`${side}_shoulder`];
  const elbow = skeleton[`${side}_elbow`];
  const wrist = skeleton[`${side}_wrist`];
  return [
    ...createLimb(shoulder, elbow, shirt, [0.02, 0.06], [0.36, 0.055]),
    ...createLimb(shoulder, elbow, skin, [0.4, 0.047], [0.6, 0.046], [1, 0.037]),
    ...createLimb(elbow, wrist, skin, [0, 0.037], [0.25, 0.041], [1, 0.025]),
    ...createLimb(elbow, wrist, skin, [1.04, 0.025], [1.22, 0.037], [1.36, 0.031]),
  ];
}

function createLeg(skeleton: Skeleton, side: Hand, { skin, shorts, shirt }: Outfit): Capsule[] {
  const hip = skeleton[`${side}_hip`];
  const knee = skeleton[`${side}_knee`];
  const ankle = skeleton[`${side}_ankle`];
  const heel = skeleton[`${side}_heel`];
  const toe = skeleton[`${side}_toe`];
  const instep = getMidpoint(ankle, getMidpoint(heel, toe));
  const lowerPoint = (point: Point3D): Point3D => addScaled(point, [UP, -0.014]);
  return [
    ...createLimb(hip, knee, shorts, [0.05, 0.092], [0.5, 0.083]),
    ...createLimb(hip, knee, skin, [0.55, 0.072], [1, 0.052]),
    ...createLimb(knee, ankle, skin, [0, 0.051], [0.3, 0.058], [0.78, 0.035]),
    ...createLimb(knee, ankle, WHITE, [0.8, 0.037], [1, 0.036]),
    ...createLimb(heel, toe, WHITE, [0.06, 0.04], [0.7, 0.038], [0.96, 0.028]),
    ...createLimb(instep, toe, WHITE, [0, 0.043], [0.7, 0.032]),
    ...createLimb(
      lowerPoint(heel),
      lowerPoint(toe),
      shirt,
      [0.04, 0.033],
      [0.7, 0.031],
      [0.98, 0.021]
    ),
  ];
}

function createPaddle(skeleton: Skeleton, hand: Hand, { paddle }: Outfit): Capsule[] {
  const { axis, faceCenter } = getPaddlePose(skeleton, hand);
  const faceNormal = orthogonalizeVector({ x: -0.7 * getSideSign(hand), y: 0, z: 1 }, axis);
  const widthAxis = getCrossProduct(axis, faceNormal);
  const columns = Array.from({ length: PADDLE_COLUMN_COUNT }, (_, index): Capsule => {
    const offset = (2 * index) / (PADDLE_COLUMN_COUNT - 1) - 1;
    const center = addScaled(faceCenter, [widthAxis, 0.088 * offset]);
    const start = addScaled(center, [axis, -0.115 + 0.05 * Math.abs(offset) ** 3]);
    const end = addScaled(center, [axis, 0.12 - 0.026 * offset ** 6]);
    const color = Math.abs(Math.abs(offset) - 0.45) < 0.05 ? CHARCOAL : paddle;
    return { ...createCapsule(start, end, 0.011, color), isFlat: true };
  });
  const [gripStart, gripEnd] = [-0.27, -0.125].map((offset) =>
    addScaled(faceCenter, [axis, offset])
  );
  return [...columns, createCapsule(gripStart, gripEnd, 0.017, CHARCOAL)];
}
