import type { Point3D, Size } from '@sideon/core/pose/types';

import { createCapsule, createFigureCapsules } from './createFigureCapsules';
import { createPainter, type Vertex } from './createPainter';
import { drawCapsules, getDrawingContext } from './drawCapsules';
import { drawCourt } from './drawCourt';
import type { Capsule, Color, DrawingContext } from './types';
import { BALL_RADIUS, type Camera, type SceneFrame } from '../scene/types';

const BALL_COLOR: Color = [232, 255, 64];
/** Displacement of a shadow on the floor per metre of height. */
const SHADOW_SLOPE = { x: 0.3, z: -0.4 };
const SHADOW_OPACITY = 0.3;
/** Shadows are painted at this fraction of the resolution and enlarged, which softens them. */
const SHADOW_RESOLUTION = 1 / 4;
const SHADOW_ARC_RAD = [-2, -1, 0, 1, 2].map((index) => (index * Math.PI) / 4);

/** Returns a function that draws a frame and returns the canvas, which the next call reuses. */
export function createSceneDrawer({ width, height }: Size): (frame: SceneFrame) => OffscreenCanvas {
  const context = getDrawingContext(new OffscreenCanvas(width, height));
  const court = getDrawingContext(new OffscreenCanvas(width, height));
  const shadows = getDrawingContext(
    new OffscreenCanvas(width * SHADOW_RESOLUTION, height * SHADOW_RESOLUTION)
  );
  shadows.scale(SHADOW_RESOLUTION, SHADOW_RESOLUTION);
  let drawnViewKey = '';

  return (frame) => {
    const viewKey = JSON.stringify([frame.camera, frame.netPosition]);
    if (viewKey !== drawnViewKey) {
      drawCourt(court, frame);
      drawnViewKey = viewKey;
    }
    const capsules = frame.figures.flatMap(createFigureCapsules);
    if (frame.ball) {
      capsules.push(createCapsule(frame.ball, frame.ball, BALL_RADIUS, BALL_COLOR));
    }

    context.drawImage(court.canvas, 0, 0);
    paintShadows(shadows, frame.camera, capsules);
    context.globalAlpha = SHADOW_OPACITY;
    context.drawImage(shadows.canvas, 0, 0, width, height);
    context.globalAlpha = 1;
    drawCapsules(context, frame.camera, capsules);
    return context.canvas;
  };
}

function paintShadows(context: DrawingContext, camera: Camera, capsules: Capsule[]): void {
  context.clearRect(0, 0, camera.frameSize.width, camera.frameSize.height);
  const painter = createPainter(context, camera, { x: 0, y: 0, z: 0 });
  for (const capsule of capsules) {
    const [start, end] = [capsule.start, capsule.end].map(castShadow);
    const headingRad = Math.atan2(end.x - start.x, end.z - start.z);
    painter.fillPolygon('#08182c', [
      ...getHalfCircle(end, capsule.endRadius, headingRad),
      ...getHalfCircle(start, capsule.startRadius, headingRad + Math.PI),
    ]);
  }
}

function castShadow({ x, y, z }: Point3D): Point3D {
  return { x: x + SHADOW_SLOPE.x * y, y: 0, z: z + SHADOW_SLOPE.z * y };
}

function getHalfCircle(center: Point3D, radius: number, headingRad: number): Vertex[] {
  return SHADOW_ARC_RAD.map((offsetRad) => [
    center.x + radius * Math.sin(headingRad + offsetRad),
    0,
    center.z + radius * Math.cos(headingRad + offsetRad),
  ]);
}
