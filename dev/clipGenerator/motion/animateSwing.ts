import type { Hand } from '@sideon/core/catalog/types';
import { clamp } from '@sideon/core/math/arithmetic';
import { findMaximum } from '@sideon/core/math/statistics';

import { getFooting, type FootPath } from './getFooting';
import { getSideSign } from './skeleton';
import { solveSkeleton } from './solveSkeleton';
import type { BodyPose, Motion, SwingStyle } from './types';
import { getSmoothStep } from '../vector';

// Times are relative to contact.
const PREPARATION_START_MS = -760;
const STANCE_CHANGE_MS = { start: -950, end: -480 };
const FINISH_END_MS = 640;
const RECOVERY_END_MS = 1400;
const TRAVEL_MS = { start: -520, end: 620 };

/**
 * Multiples of paddleLagMs by which a control reaches its contact value early: the wrist bottoms
 * out first, then reaches its top speed, and then the paddle meets the ball.
 */
const CONTACT_LEAD_FACTORS: Partial<BodyPose> = { wristHeight: 2.5, wristForward: 1 };

const READY_STANCE_WIDTH = 0.5;
const TOE_OUT_DEG = 12;
/** A waiting player is never quite still. */
const IDLE_BOUNCE = { periodMs: 1300, kneeFlexionDeg: 4 };

/**
 * Returns a right-handed motion with one swing at each of `contactTimesMs`. Swings must be at
 * least 2.8 s apart, which is the time from leaving the ready position to regaining it.
 */
export function animateSwing(
  style: SwingStyle,
  isTwoHanded: boolean,
  contactTimesMs: readonly number[]
): Motion {
  const footPath = createFootPath(style);
  return (tMs) => {
    const offsetMs = tMs - findNearestTime(contactTimesMs, tMs);
    const bounce = Math.sin((2 * Math.PI * tMs) / IDLE_BOUNCE.periodMs);
    const kneeFlexionDeg = style.ready.kneeFlexionDeg + IDLE_BOUNCE.kneeFlexionDeg * bounce;
    const pose = getBodyPose({ ...style, ready: { ...style.ready, kneeFlexionDeg } }, offsetMs);
    return solveSkeleton(
      isTwoHanded ? joinHands(pose) : pose,
      getFooting(footPath, getLeadSide(style), offsetMs),
      { x: 0, y: 0, z: pose.hipForward + getTravel(style, offsetMs) }
    );
  };
}

export function findNearestTime(timesMs: readonly number[], tMs: number): number {
  return findMaximum(timesMs, (candidateMs) => -Math.abs(candidateMs - tMs));
}

function getBodyPose(style: SwingStyle, offsetMs: number): BodyPose {
  const pose = { ...style.ready };
  for (const control of Object.keys(pose) as (keyof BodyPose)[]) {
    pose[control] = getControlValue(style, control, offsetMs);
  }
  return { ...pose, kneeFlexionDeg: pose.kneeFlexionDeg * style.stroke.kneeFlexionScale };
}

/** The body is at rest at the ready position, the backswing and the finish, but not at contact. */
function getControlValue(style: SwingStyle, control: keyof BodyPose, offsetMs: number): number {
  const { forwardSwingMs, followThroughScale } = style.stroke;
  const followThroughMs = style.stroke.followThroughMs * followThroughScale;
  const ready = style.ready[control];
  const backswing = style.backswing[control];
  const contact = style.contact[control];
  const finish = contact + (style.finish[control] - contact) * followThroughScale;

  if (offsetMs <= -forwardSwingMs) {
    const progress = getSmoothStep(offsetMs, PREPARATION_START_MS, -forwardSwingMs);
    return ready + (backswing - ready) * progress;
  }
  if (offsetMs >= followThroughMs) {
    return finish + (ready - finish) * getSmoothStep(offsetMs, FINISH_END_MS, RECOVERY_END_MS);
  }

  const leadMs = (CONTACT_LEAD_FACTORS[control] ?? 0) * style.stroke.paddleLagMs;
  const elapsedMs = offsetMs + leadMs;
  const [beforeMs, afterMs] = [forwardSwingMs - leadMs, followThroughMs + leadMs];
  const slopeBefore = (contact - backswing) / beforeMs;
  const slopeAfter = (finish - contact) / afterMs;
  // Twice the mean slope is constant acceleration, so the forward wrist speed peaks here.
  const velocity =
    control === 'wristForward'
      ? 2 * Math.max(slopeBefore, slopeAfter)
      : getMonotoneVelocity(slopeBefore, slopeAfter);
  return elapsedMs < 0
    ? easeToRest(contact, -velocity, backswing, -elapsedMs, beforeMs)
    : easeToRest(contact, velocity, finish, elapsedMs, afterMs);
}

/** Velocity between two segments with which neither overshoots its end. */
function getMonotoneVelocity(slopeBefore: number, slopeAfter: number): number {
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (3 * product) / (slopeBefore + slopeAfter) : 0;
}

/** Cubic Hermite curve that leaves `from` at `velocity` and stops at `to`. */
function easeToRest(
  from: number,
  velocity: number,
  to: number,
  elapsedMs: number,
  durationMs: number
): number {
  const remaining = 1 - elapsedMs / durationMs;
  const progress = getSmoothStep(elapsedMs, 0, durationMs);
  return from + (to - from) * progress + velocity * elapsedMs * remaining ** 2;
}

function joinHands(pose: BodyPose): BodyPose {
  return {
    ...pose,
    offWristForward: pose.wristForward - 0.02,
    offWristHeight: pose.wristHeight + 0.04,
    offWristSide: pose.wristSide - 0.07,
  };
}

function getTravel(style: SwingStyle, offsetMs: number): number {
  return style.stroke.travel * (getSmoothStep(offsetMs, TRAVEL_MS.start, TRAVEL_MS.end) - 0.5);
}

function getLeadSide(style: SwingStyle): Hand {
  return style.backswing.wristSide > 0 ? 'left' : 'right';
}

function createFootPath(style: SwingStyle): FootPath {
  const { stanceWidth, strideLength } = style.stroke;
  return (side, offsetMs) => {
    const sideSign = getSideSign(side);
    const stanceProgress =
      getSmoothStep(offsetMs, STANCE_CHANGE_MS.start, STANCE_CHANGE_MS.end) -
      getSmoothStep(offsetMs, FINISH_END_MS, RECOVERY_END_MS - 300);
    const width = READY_STANCE_WIDTH + (stanceWidth - READY_STANCE_WIDTH) * stanceProgress;
    const turnRatio = side === getLeadSide(style) ? 0.5 : 0.7;
    const turnDeg = clamp(style.backswing.shoulderTurnDeg * turnRatio, -60, 60);
    return {
      x: (sideSign * width) / 2,
      z: (sideSign * strideLength * stanceProgress) / 2 + getTravel(style, offsetMs),
      yawDeg: turnDeg * stanceProgress - sideSign * TOE_OUT_DEG,
    };
  };
}
