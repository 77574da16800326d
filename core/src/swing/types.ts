import type { JointPath } from './jointPath';
import type { Segment } from './segments';
import type { StrokeSetup } from '../stroke/types';

export const PHASES = ['ready', 'backswing', 'contact', 'finish'] as const;
export type Phase = (typeof PHASES)[number];

/** Each time equals the tMs of one frame of the track, and the times do not decrease. */
export interface Swing {
  readyMs: number;
  backswingMs: number;
  contactMs: number;
  finishMs: number;
}

/** One direction in which a wrist's path is searched for swings. */
export interface SwingSearch {
  setup: StrokeSetup;
  segment: Segment;
  wristPath: JointPath;
  /** Azimuth that is taken as forward. */
  axisRad: number;
  /** One of the shot's SwingProfile.liftWeights. */
  liftWeight: number;
  /** One of the shot's SwingProfile.sweepWeights when axisRad runs along the lens, and otherwise 0. */
  sweepWeight: number;
}

/** A movement of the hitting wrist that qualifies as a swing. */
export interface SwingCandidate {
  segment: Segment;
  /** The hitting wrist relative to the shoulders, through the whole segment. */
  wristPath: JointPath;
  /** Direction of the net according to the declared angle. */
  declaredAzimuthRad: number;
  /** Direction of the net according to the pose. */
  netAzimuthRad: number;
  /** 1 in real time; in slow motion, the factor by which every interval is longer. */
  timeScale: number;
  /** Estimated contact, which can lie between two frames. */
  contactMs: number;
  /** Grows with the wrist's travel and speed. It only ranks the candidates of one clip. */
  strength: number;
}

/** Phase times that can lie between frames, or outside the segment when the clip cuts one off. */
export type SwingTiming = Swing;

export type UntimedSwing = Omit<SwingCandidate, 'contactMs' | 'strength'>;
