import type { Landmark } from './strokeMotion';
import { getPosition, getTimeFromContact, sampleInterval, type StrokeView } from './strokeView';
import {
  getAzimuthDifferenceDeg,
  getFlexionDeg,
  getImageDistance,
  toDegrees,
} from '../math/geometry';
import { filterByTime, getPercentile } from '../math/statistics';
import type { Point3D } from '../pose/types';
import { getChestAzimuthRad } from '../swing/netAzimuth';

/** Percentiles that stand for the maximum over an interval, without resting on one frame. */
const NEAR_MAXIMUM_FRACTION = 0.8;
const FULL_LENGTH_FRACTION = 0.9;
/** The knees load during this real-time interval before contact. */
const KNEE_WINDOW_MS = 300;
/** The model's depth bends a straight knee toward the lens by about this angle. */
const KNEE_DEPTH_BIAS_DEG = 18;
/** An upper arm or forearm this short in the image points at the lens; in full it is about 0.55. */
const MIN_ARM_SEGMENT_LENGTH = 0.2;
/** Real-time offsets from contact between which the shoulders are turned furthest. */
const TURN_START_MS = -500;
const TURN_END_MS = -150;

type Limb = [proximal: Point3D, joint: Point3D, distal: Point3D];

function getLimb(view: StrokeView, landmarks: [Landmark, Landmark, Landmark], tMs: number): Limb {
  return landmarks.map((landmark) => getPosition(view, landmark, tMs)) as Limb;
}

/** A player turned side-on bends the knees toward the lens, which only the model's depth shows. */
function getKneeFlexionDeg(leg: Limb): number {
  const imageFlexionDeg = getFlexionDeg(...(leg.map(({ x, y }) => ({ x, y, z: 0 })) as Limb));
  const squaredFlexion = getFlexionDeg(...leg) ** 2 - KNEE_DEPTH_BIAS_DEG ** 2;
  return Math.sqrt(Math.max(squaredFlexion, imageFlexionDeg ** 2));
}

/** Returns the flexion of the more bent of the visible legs. */
export function measureKneeFlexionDeg(view: StrokeView): number {
  const startMs = getTimeFromContact(view, -KNEE_WINDOW_MS);
  const flexionsDeg = (['hitting', 'off'] as const).map((side) =>
    getPercentile(
      sampleInterval(view, startMs, view.contactMs, (tMs) =>
        getKneeFlexionDeg(getLimb(view, [`${side}_hip`, `${side}_knee`, `${side}_ankle`], tMs))
      ),
      NEAR_MAXIMUM_FRACTION
    )
  );
  return Math.max(...flexionsDeg.filter(Number.isFinite));
}

function getElbowFlexionDeg(view: StrokeView, tMs: number): number {
  const arm = getLimb(view, ['hitting_shoulder', 'hitting_elbow', 'hitting_wrist'], tMs);
  const shorterLength = Math.min(
    getImageDistance(arm[0], arm[1]),
    getImageDistance(arm[1], arm[2])
  );
  return shorterLength >= MIN_ARM_SEGMENT_LENGTH ? getFlexionDeg(...arm) : NaN;
}

/** A limb lies across the lens at some point of a swing, which shows its full length. */
function measureLimbLength(view: StrokeView, proximal: Landmark, distal: Landmark): number {
  const lengths = view.motion.frames.map(({ tMs }) =>
    getImageDistance(getPosition(view, proximal, tMs), getPosition(view, distal, tMs))
  );
  return getPercentile(lengths.filter(Number.isFinite), FULL_LENGTH_FRACTION);
}

/**
 * An elbow above the shoulder bends toward the lens, and the model's depth misses it. The arm is
 * upright there, so the reach that it loses gives the angle instead.
 */
export function measureElbowFlexionAtContactDeg(view: StrokeView): number {
  const shoulder = getPosition(view, 'hitting_shoulder', view.contactMs);
  const wrist = getPosition(view, 'hitting_wrist', view.contactMs);
  const isArmUpright = wrist.y - shoulder.y > Math.abs(wrist.x - shoulder.x);
  if (!isArmUpright) {
    return getElbowFlexionDeg(view, view.contactMs);
  }
  const armLength =
    measureLimbLength(view, 'hitting_shoulder', 'hitting_elbow') +
    measureLimbLength(view, 'hitting_elbow', 'hitting_wrist');
  const reachFraction = Math.min(1, getImageDistance(shoulder, wrist) / armLength);
  return toDegrees(2 * Math.acos(reachFraction));
}

/**
 * Returns the angle between the chest's direction and the net's; 0 is square to the net. The interval
 * is wider than the backswing frame, which a hidden wrist can misplace.
 */
export function measureShoulderTurnDeg(view: StrokeView): number {
  const { backswingMs, motion, forwardAzimuthRad } = view;
  if (backswingMs < motion.frames[0].tMs) {
    return NaN;
  }
  const startMs = Math.min(backswingMs, getTimeFromContact(view, TURN_START_MS));
  const endMs = Math.max(backswingMs, getTimeFromContact(view, TURN_END_MS));
  const turnsDeg = filterByTime(motion.frames, startMs, endMs).map((frame) =>
    getAzimuthDifferenceDeg(getChestAzimuthRad(frame), forwardAzimuthRad)
  );
  return getPercentile(turnsDeg, NEAR_MAXIMUM_FRACTION);
}
