import { getFaultRule } from '@sideon/core/catalog/faultRules';
import type { Fault, Hand, ShotTypeId } from '@sideon/core/catalog/types';
import { MEASUREMENT_DEFINITIONS } from '@sideon/core/metrics/measurementDefinitions';
import type { Phase } from '@sideon/core/swing/types';

import { MEASUREMENT_DEPICTIONS } from './measurementDepictions';
import { getViewBox, projectPose } from './projectPose';
import { getShotPose } from './shotPoses';
import type { FigureScene, Point, Segment, Skeleton, ViewBox } from './types';

/** A shorter movement than this, in torso lengths, has no room for an arrowhead. */
const MIN_ARROW_LENGTH = 0.3;

/** Frames one skeleton without annotations, which are too fine to read in a small picture. */
export function createPlainScene(skeleton: Skeleton<Point>): FigureScene {
  return { skeleton, viewBox: getViewBox([skeleton]) };
}

export function createShotScene(
  shotTypeId: ShotTypeId,
  phase: Phase,
  hittingHand: Hand
): FigureScene {
  return createPlainScene(projectPose(getShotPose(shotTypeId, phase), 'side', hittingHand));
}

function createGuide(axis: 'vertical' | 'horizontal', through: Point, viewBox: ViewBox): Segment {
  return axis === 'vertical'
    ? { from: { x: through.x, y: viewBox.y }, to: { x: through.x, y: 0 } }
    : { from: { x: viewBox.x, y: through.y }, to: { x: viewBox.x + viewBox.width, y: through.y } };
}

function createArrow(from: Point, to: Point): Segment | undefined {
  return Math.hypot(to.x - from.x, to.y - from.y) < MIN_ARROW_LENGTH ? undefined : { from, to };
}

/**
 * Returns the fault and its fix, seen from the fault's revealing angle in the phase of its
 * measurement. Both scenes have one view box, so positions can be compared between them.
 */
export function createFaultScenes(
  fault: Fault,
  hittingHand: Hand
): { fault: FigureScene; fix: FigureScene } {
  const rule = getFaultRule(fault.id);
  const depiction = MEASUREMENT_DEPICTIONS[rule.measurement];
  const { focus, guide, startPhase, emphasis } = depiction;
  const getDeviation = depiction[rule.direction];
  if (getDeviation === undefined) {
    throw new Error(`MEASUREMENT_DEPICTIONS.${rule.measurement} has no '${rule.direction}' entry.`);
  }

  const { phase } = MEASUREMENT_DEFINITIONS[rule.measurement];
  const fixPose = { ...getShotPose(fault.shotTypeId, phase), ...emphasis };
  const faultPose = { ...fixPose, ...getDeviation(fixPose, rule) };
  const fixSkeleton = projectPose(fixPose, fault.revealingAngle, hittingHand);
  const faultSkeleton = projectPose(faultPose, fault.revealingAngle, hittingHand);
  const earlierSkeleton =
    startPhase &&
    projectPose(getShotPose(fault.shotTypeId, startPhase), fault.revealingAngle, hittingHand);
  const viewBox = getViewBox([fixSkeleton, faultSkeleton, earlierSkeleton ?? fixSkeleton]);

  function createScene(skeleton: Skeleton<Point>): FigureScene {
    return {
      skeleton,
      viewBox,
      earlierSkeleton,
      arrow: earlierSkeleton && createArrow(focus[0](earlierSkeleton), focus[0](skeleton)),
      guide: guide && createGuide(guide.axis, guide.through(earlierSkeleton ?? skeleton), viewBox),
      focusPoints: focus.map((getJoint) => getJoint(skeleton)),
    };
  }
  return { fault: createScene(faultSkeleton), fix: createScene(fixSkeleton) };
}
