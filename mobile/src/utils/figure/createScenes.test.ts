import { FAULTS, getFault } from '@sideon/core/catalog/catalog';
import { getFaultRule } from '@sideon/core/catalog/faultRules';
import type { MeasurementName } from '@sideon/core/metrics/types';

import { createFaultScenes } from './createScenes';
import type { Limb, Point, Skeleton } from './types';

function getFlexion({ root, middle, end }: Limb<Point>) {
  const upperAngle = Math.atan2(middle.y - root.y, middle.x - root.x);
  const lowerAngle = Math.atan2(end.y - middle.y, end.x - middle.x);
  return Math.acos(Math.cos(upperAngle - lowerAngle));
}

type MeasurementFormula = (skeleton: Skeleton<Point>) => number;

const getAnkleSeparation: MeasurementFormula = ({ leadLeg, trailLeg }) =>
  Math.abs(leadLeg.end.x - trailLeg.end.x);
const getWristHeight: MeasurementFormula = ({ hittingArm, pelvis }) => pelvis.y - hittingArm.end.y;
const getWristOffset: MeasurementFormula = ({ hittingArm, pelvis }) => hittingArm.end.x - pelvis.x;
const getElbowFlexion: MeasurementFormula = ({ hittingArm }) => getFlexion(hittingArm);

/** Each measurement as read from a drawing of a right-handed player, in torso lengths or radians. */
const MEASUREMENT_FORMULAS: Record<MeasurementName, MeasurementFormula> = {
  stanceWidthAtContact: getAnkleSeparation,
  strideLengthAtContact: getAnkleSeparation,
  kneeFlexionAtContactDeg: ({ leadLeg }) => getFlexion(leadLeg),
  wristHeightAtReady: getWristHeight,
  shoulderTurnAtBackswingDeg: ({ hittingArm, offArm }) =>
    Math.abs(hittingArm.root.x - offArm.root.x),
  hipForwardDisplacement: ({ pelvis }) => pelvis.x,
  trunkForwardOffsetAtContact: ({ pelvis, neck }) => (pelvis.x + neck.x) / 2,
  wristForwardOffsetAtContact: getWristOffset,
  wristHeightAtContact: getWristHeight,
  wristSideReachAtContact: (skeleton) => Math.abs(getWristOffset(skeleton)),
  wristRearwardOffsetAtBackswing: (skeleton) => -getWristOffset(skeleton),
  elbowFlexionAtContactDeg: getElbowFlexion,
  elbowHeightAtContact: ({ hittingArm }) => hittingArm.root.y - hittingArm.middle.y,
  trunkLeanForwardAtContactDeg: ({ neck, pelvis }) => neck.x - pelvis.x,
  trunkLeanSideAtContactDeg: ({ neck, pelvis }) => Math.abs(neck.x - pelvis.x),
  headVerticalDisplacement: ({ head }) => -head.y,
  offHandHeightAtBackswing: ({ offArm }) => -offArm.end.y,
  wristReachAfterContact: ({ hittingArm, neck }) => hittingArm.end.x - neck.x,
  wristHeightAtFinish: getWristHeight,
  wristLateralOffsetAtFinish: ({ hittingArm, neck }) => hittingArm.end.x - neck.x,
};

/** About 12 points at the size of Fault detail. */
const MIN_VISIBLE_DIFFERENCE = 0.28;

test.each(FAULTS)("the figures of $id differ in the direction of the fault's rule", (fault) => {
  const { measurement, direction } = getFaultRule(fault.id);
  const measure = MEASUREMENT_FORMULAS[measurement];

  const scenes = createFaultScenes(fault, 'right');

  const excess = measure(scenes.fault.skeleton) - measure(scenes.fix.skeleton);
  expect(direction === 'above' ? excess : -excess).toBeGreaterThan(MIN_VISIBLE_DIFFERENCE);
});

test('a left-handed figure is the mirror image of a right-handed one', () => {
  const fault = getFault('dink_late_contact');

  const { paddle } = createFaultScenes(fault, 'right').fix.skeleton;

  expect(createFaultScenes(fault, 'left').fix.skeleton.paddle).toEqual({
    x: -paddle.x,
    y: paddle.y,
  });
});

test('backward travel is drawn as an arrow away from the net', () => {
  const { arrow } = createFaultScenes(getFault('return_backward_travel'), 'right').fault;

  expect(arrow && arrow.to.x - arrow.from.x).toBeLessThan(0);
});
