import type { Hand } from '@sideon/core/catalog/types';
import { clamp } from '@sideon/core/math/arithmetic';
import { getMidpoint, subtractPoints, toDegrees } from '@sideon/core/math/geometry';
import { findMaximum } from '@sideon/core/math/statistics';
import type { MeasurementName } from '@sideon/core/metrics/types';
import type { Point3D } from '@sideon/core/pose/types';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import { getOppositeHand } from '@sideon/core/swing/jointRoles';
import type { Swing } from '@sideon/core/swing/types';

import { getHipCenter, getShoulderCenter, getSideSign } from './skeleton';
import type { Motion, Skeleton } from './types';
import { getDirection, getDistance, getDotProduct } from '../vector';

const SAMPLE_INTERVAL_MS = 25;
// Phase limits, relative to contact.
const READY_MS = { start: -1000, end: -700 };
const EARLIEST_BACKSWING_MS = -800;
const OVERHEAD_BACKSWING_MS = -300;
const LATEST_FINISH_MS = 600;
/** The finish is where the wrist's speed falls below this fraction of its peak. */
const FINISH_SPEED_RATIO = 0.2;

export type TrueMeasurements = Record<MeasurementName, number>;

export interface MeasuredSwing {
  swing: Swing;
  measurements: TrueMeasurements;
}

type SwingSetup = Pick<StrokeSetup, 'shotTypeId' | 'hittingHand'>;

/**
 * Measures a swing in 3D, with no camera involved. This is the reference that core's estimators
 * are evaluated against, so it shares no formula with them.
 */
export function measureSwing(motion: Motion, setup: SwingSetup, contactMs: number): MeasuredSwing {
  const samples = new Map(
    listOffsets(READY_MS.start, LATEST_FINISH_MS).map((offsetMs) => [
      offsetMs,
      motion(contactMs + offsetMs),
    ])
  );
  const sampledMotion: Motion = (offsetMs) => samples.get(offsetMs) ?? motion(contactMs + offsetMs);
  const backswingMs = findBackswing(sampledMotion, setup);
  const finishMs = findFinish(sampledMotion, setup.hittingHand);
  return {
    swing: {
      readyMs: contactMs + (READY_MS.start + READY_MS.end) / 2,
      backswingMs: contactMs + backswingMs,
      contactMs,
      finishMs: contactMs + finishMs,
    },
    measurements: computeMeasurements(sampledMotion, setup.hittingHand, backswingMs, finishMs),
  };
}

function findBackswing(motion: Motion, { shotTypeId, hittingHand }: SwingSetup): number {
  if (shotTypeId === 'overhead') {
    return OVERHEAD_BACKSWING_MS;
  }
  return findMaximum(
    listOffsets(EARLIEST_BACKSWING_MS, 0),
    (offsetMs) => -getWristOffset(motion(offsetMs), hittingHand).z
  );
}

function findFinish(motion: Motion, hand: Hand): number {
  const getStepLength = (offsetMs: number): number =>
    getDistance(
      motion(offsetMs - SAMPLE_INTERVAL_MS)[`${hand}_wrist`],
      motion(offsetMs)[`${hand}_wrist`]
    );
  const peakStepLength = Math.max(...listOffsets(-200, 200).map(getStepLength));
  const finishMs = listOffsets(SAMPLE_INTERVAL_MS, LATEST_FINISH_MS).find(
    (offsetMs) => getStepLength(offsetMs) < FINISH_SPEED_RATIO * peakStepLength
  );
  return finishMs ?? LATEST_FINISH_MS;
}

function computeMeasurements(
  motion: Motion,
  hand: Hand,
  backswingMs: number,
  finishMs: number
): TrueMeasurements {
  const sampleRange = (startMs: number, endMs: number, read: (s: Skeleton) => number): number[] =>
    listOffsets(startMs, endMs).map((offsetMs) => read(motion(offsetMs)));
  const [backswing, contact, finish] = [backswingMs, 0, finishMs].map(motion);
  const trunk = getTrunk(contact);
  const torsoLength = getDistance(getHipCenter(contact), getShoulderCenter(contact));
  const stance = subtractPoints(contact.left_ankle, contact.right_ankle);
  const ankleCenter = getMidpoint(contact.left_ankle, contact.right_ankle);
  const shoulderLine = subtractPoints(backswing.left_shoulder, backswing.right_shoulder);
  const wrist = getWristOffset(contact, hand);
  const readyHeights = sampleRange(READY_MS.start, READY_MS.end, (s) => getWristOffset(s, hand).y);
  const offHandHeights = sampleRange(-800, -300, (s) => getWristOffset(s, getOppositeHand(hand)).y);
  const reaches = sampleRange(0, finishMs, (s) => getWristOffset(s, hand).z - getTrunk(s).z);
  const finishOffset = subtractPoints(getWristOffset(finish, hand), getTrunk(finish));

  return {
    stanceWidthAtContact: Math.abs(stance.x) / torsoLength,
    strideLengthAtContact: Math.abs(stance.z) / torsoLength,
    kneeFlexionAtContactDeg: Math.max(...sampleRange(-300, 0, getLargerKneeFlexion)),
    wristHeightAtReady: getNearestRankPercentile(readyHeights, 0.5) / torsoLength,
    shoulderTurnAtBackswingDeg: Math.abs(toDegrees(Math.atan2(shoulderLine.z, shoulderLine.x))),
    hipForwardDisplacement: (getHipCenter(finish).z - getHipCenter(backswing).z) / torsoLength,
    trunkForwardOffsetAtContact:
      (getHipCenter(contact).z + trunk.z / 2 - ankleCenter.z) / torsoLength,
    wristForwardOffsetAtContact: wrist.z / torsoLength,
    wristHeightAtContact: wrist.y / torsoLength,
    wristSideReachAtContact: Math.abs(wrist.x) / torsoLength,
    wristRearwardOffsetAtBackswing: -getWristOffset(backswing, hand).z / torsoLength,
    elbowFlexionAtContactDeg: getElbowFlexion(contact, hand),
    elbowHeightAtContact:
      (contact[`${hand}_elbow`].y -
        Math.max(contact[`${hand}_shoulder`].y, contact[`${hand}_wrist`].y)) /
      torsoLength,
    trunkLeanForwardAtContactDeg: toDegrees(Math.atan2(trunk.z, trunk.y)),
    trunkLeanSideAtContactDeg: Math.abs(toDegrees(Math.atan2(trunk.x, trunk.y))),
    headVerticalDisplacement:
      (getHeadHeight(motion(150)) - getHeadHeight(motion(-150))) / torsoLength,
    offHandHeightAtBackswing: Math.max(...offHandHeights) / torsoLength,
    wristReachAfterContact: Math.max(...reaches) / torsoLength,
    wristHeightAtFinish: getWristOffset(finish, hand).y / torsoLength,
    wristLateralOffsetAtFinish: (-getSideSign(hand) * finishOffset.x) / torsoLength,
  };
}

function listOffsets(startMs: number, endMs: number): number[] {
  const length = Math.floor((endMs - startMs) / SAMPLE_INTERVAL_MS) + 1;
  return Array.from({ length }, (_, index) => startMs + index * SAMPLE_INTERVAL_MS);
}

function getWristOffset(skeleton: Skeleton, hand: Hand): Point3D {
  return subtractPoints(skeleton[`${hand}_wrist`], getHipCenter(skeleton));
}

function getTrunk(skeleton: Skeleton): Point3D {
  return subtractPoints(getShoulderCenter(skeleton), getHipCenter(skeleton));
}

function getHeadHeight({ nose, left_ear, right_ear }: Skeleton): number {
  return (nose.y + left_ear.y + right_ear.y) / 3;
}

function getFlexion(root: Point3D, middle: Point3D, end: Point3D): number {
  const cosine = getDotProduct(getDirection(root, middle), getDirection(middle, end));
  return toDegrees(Math.acos(clamp(cosine, -1, 1)));
}

function getElbowFlexion(skeleton: Skeleton, hand: Hand): number {
  return getFlexion(
    skeleton[`${hand}_shoulder`],
    skeleton[`${hand}_elbow`],
    skeleton[`${hand}_wrist`]
  );
}

function getLargerKneeFlexion(skeleton: Skeleton): number {
  return Math.max(
    getFlexion(skeleton.left_hip, skeleton.left_knee, skeleton.left_ankle),
    getFlexion(skeleton.right_hip, skeleton.right_knee, skeleton.right_ankle)
  );
}

function getNearestRankPercentile(values: number[], fraction: number): number {
  return values.toSorted((a, b) => a - b)[Math.round(fraction * (values.length - 1))];
}
