import { interpolatePoints, subtractPoints } from '@sideon/core/math/geometry';
import type { Point3D } from '@sideon/core/pose/types';

import type { DrawingContext } from './types';
import { projectPoint } from '../scene/camera';
import type { Camera } from '../scene/types';
import { addVectors, getDotProduct } from '../vector';

/** Geometry nearer to the camera than this, in metres, is clipped. */
const NEAR_PLANE_DEPTH = 0.2;

export type Vertex = [x: number, y: number, z: number];

/** Paints flat shapes in perspective. Later shapes cover earlier ones. */
export interface Painter {
  fillPolygon(color: string, vertices: Vertex[]): void;
  /** `aspectRatio` is the height over the width. The ellipse always faces the camera. */
  fillEllipse(color: string, center: Vertex, radius: number, aspectRatio?: number): void;
}

/** Vertices are in metres from `origin`. */
export function createPainter(context: DrawingContext, camera: Camera, origin: Point3D): Painter {
  const getWorldPoint = ([x, y, z]: Vertex): Point3D => addVectors(origin, { x, y, z });
  return {
    fillPolygon(color, vertices) {
      context.beginPath();
      for (const point of clipToNearPlane(vertices.map(getWorldPoint), camera)) {
        const { x, y } = projectPoint(camera, point);
        context.lineTo(x, y);
      }
      context.fillStyle = color;
      context.fill();
    },
    fillEllipse(color, center, radius, aspectRatio = 1) {
      const { x, y, z } = projectPoint(camera, getWorldPoint(center));
      if (z < radius) {
        return;
      }
      const radiusPx = (radius * camera.focalLengthPx) / z;
      const rollRad = Math.asin(camera.right.y);
      context.beginPath();
      context.ellipse(x, y, radiusPx, radiusPx * aspectRatio, rollRad, 0, 2 * Math.PI);
      context.fillStyle = color;
      context.fill();
    },
  };
}

function clipToNearPlane(points: Point3D[], camera: Camera): Point3D[] {
  const getClearance = (point: Point3D): number =>
    getDotProduct(subtractPoints(point, camera.position), camera.forward) - NEAR_PLANE_DEPTH;
  return points.flatMap((point, index) => {
    const next = points[(index + 1) % points.length];
    const [clearance, nextClearance] = [point, next].map(getClearance);
    const crossing = interpolatePoints(point, next, clearance / (clearance - nextClearance));
    return [
      ...(clearance >= 0 ? [point] : []),
      ...(clearance >= 0 !== nextClearance >= 0 ? [crossing] : []),
    ];
  });
}
