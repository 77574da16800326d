import type { Vector } from './vector';

/** A posture. Lengths are in torso lengths; solveJoints turns it into joint positions. */
export interface FigurePose {
  isBackhand: boolean;
  /** Forward offset of the whole figure. */
  travel: number;
  /** Distance of the lead foot ahead of the trail foot. */
  stride: number;
  stanceWidth: number;
  leadFootLift: number;
  trailFootLift: number;
  /** Flexion of the straighter knee. */
  kneeFlexionDeg: number;
  /** Forward offset of the hips from the midpoint of the feet. */
  hipShift: number;
  forwardLeanDeg: number;
  sideLeanDeg: number;
  /** 0 faces the net; positive moves the shoulder on the ball's side backward. */
  shoulderTurnDeg: number;
  /** Relative to the hitting shoulder. A target out of reach straightens the arm toward it. */
  wristTarget: Vector;
  /** Direction in which the hitting elbow bends. */
  elbowDirection: Vector;
  /** Added to the forearm's unit direction to aim the paddle. */
  paddleBias: Vector;
  /** Relative to the other shoulder. */
  offWristTarget: Vector;
}

export interface Limb<Position> {
  /** Shoulder or hip. */
  root: Position;
  /** Elbow or knee. */
  middle: Position;
  /** Wrist or ankle. */
  end: Position;
}

export interface Skeleton<Position> {
  head: Position;
  neck: Position;
  pelvis: Position;
  hittingArm: Limb<Position>;
  offArm: Limb<Position>;
  leadLeg: Limb<Position>;
  trailLeg: Limb<Position>;
  leadToe: Position;
  trailToe: Position;
  paddle: Position;
}

/** SVG coordinates in torso lengths: the ground is y = 0 and up is negative. */
export interface Point {
  x: number;
  y: number;
}

export interface Segment {
  from: Point;
  to: Point;
}

export interface ViewBox extends Point {
  width: number;
  height: number;
}

/** Everything that LineFigure draws. */
export interface FigureScene {
  skeleton: Skeleton<Point>;
  viewBox: ViewBox;
  /** An earlier moment of the same swing, drawn faintly. */
  earlierSkeleton?: Skeleton<Point>;
  /** Movement of a joint since that moment. */
  arrow?: Segment;
  /** The dashed line against which the joint is judged. */
  guide?: Segment;
  /** Joints to look at. */
  focusPoints?: Point[];
}
