import { getFooting, type FootPath } from './getFooting';
import { getSideSign } from './skeleton';
import { solveSkeleton } from './solveSkeleton';
import { READY_POSE } from './swingStyles';
import type { Motion } from './types';

const FOOT_OFFSET = 0.11;

/** A person with relaxed arms who walks toward +z at `speed` metres per second from the origin. */
export function createWalkMotion(speed: number): Motion {
  const getPosition = (tMs: number): number => (speed * tMs) / 1000;
  const footPath: FootPath = (side, tMs) => ({
    x: getSideSign(side) * FOOT_OFFSET,
    z: getPosition(tMs),
    yawDeg: 0,
  });
  return (tMs) => {
    const footing = getFooting(footPath, 'left', tMs);
    const armSwing = 0.2 * (footing.left.z - footing.right.z);
    const pose = {
      ...READY_POSE,
      wristForward: 0.1 + armSwing,
      wristHeight: -0.01,
      wristSide: 0.25,
      offWristForward: 0.1 - armSwing,
      offWristHeight: -0.01,
      offWristSide: -0.25,
      leanForwardDeg: 3,
      kneeFlexionDeg: 14,
    };
    return solveSkeleton(pose, footing, { x: 0, y: 0, z: getPosition(tMs) });
  };
}
