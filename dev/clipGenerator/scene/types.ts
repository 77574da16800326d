import type { Hand } from '@sideon/core/catalog/types';
import type { Point3D, Size } from '@sideon/core/pose/types';

import type { Skeleton } from '../motion/types';

export const BALL_RADIUS = 0.037;

/** Pinhole camera. The three axes are unit vectors in the skeleton's coordinates. */
export interface Camera {
  position: Point3D;
  right: Point3D;
  down: Point3D;
  forward: Point3D;
  focalLengthPx: number;
  frameSize: Size;
}

export type OutfitName = 'coral' | 'lime' | 'white';

export interface Figure {
  skeleton: Skeleton;
  outfit: OutfitName;
  paddleHand: Hand | null;
}

/** Everything visible at one instant. It is JSON-serializable. */
export interface SceneFrame {
  camera: Camera;
  /** The first figure is the player. */
  figures: Figure[];
  ball: Point3D | null;
  /** Centre of the net on the floor. */
  netPosition: Point3D;
}

export interface Scene {
  durationMs: number;
  getFrame(tMs: number): SceneFrame;
}
