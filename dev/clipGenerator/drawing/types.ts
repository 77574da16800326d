import type { Point3D } from '@sideon/core/pose/types';

export type Color = readonly [red: number, green: number, blue: number];

/** The volume swept by a sphere whose radius changes linearly from one end to the other. */
export interface Capsule {
  start: Point3D;
  end: Point3D;
  startRadius: number;
  endRadius: number;
  color: Color;
  /** Flat capsules are not shaded, so a row of them reads as one plane. */
  isFlat?: boolean;
}

export type DrawingContext = OffscreenCanvasRenderingContext2D;
