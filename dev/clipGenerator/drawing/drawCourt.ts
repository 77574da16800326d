import { createPainter, type Painter } from './createPainter';
import type { DrawingContext } from './types';
import { createRandom } from '../createRandom';
import type { SceneFrame } from '../scene/types';

// Regulation dimensions in metres, measured from the centre of the net.
const HALF_WIDTH = 3.05;
const HALF_LENGTH = 6.71;
const KITCHEN_DEPTH = 2.13;
const LINE_WIDTH = 0.05;
const NET_HEIGHT = 0.9;
const NET_HALF_WIDTH = 3.3;

const FENCE = { halfWidth: 11, halfLength: 17, height: 3, screenHeight: 1.5, postSpacing: 2 };
const LEAF_COLORS = ['#3f7a58', '#4c8a5e', '#5f9c66'];

type FloorPoint = [x: number, z: number];

/** Draws everything behind the players: sky, trees, fence, court and net. */
export function drawCourt(context: DrawingContext, { camera, netPosition }: SceneFrame): void {
  const { width, height } = camera.frameSize;
  const sky = context.createLinearGradient(0, 0, 0, height / 2);
  sky.addColorStop(0, '#5aa5e6');
  sky.addColorStop(1, '#dceefa');
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);

  const painter = createPainter(context, camera, netPosition);
  paintClouds(painter);
  paintFloor(painter, '#5b8a5a', [-500, -500], [500, 500]);
  paintTrees(painter);
  paintSurface(painter);
  paintFence(painter);
  paintNet(painter);
}

function paintFloor(painter: Painter, color: string, from: FloorPoint, to: FloorPoint): void {
  painter.fillPolygon(color, [
    [from[0], 0, from[1]],
    [to[0], 0, from[1]],
    [to[0], 0, to[1]],
    [from[0], 0, to[1]],
  ]);
}

function paintWall(
  painter: Painter,
  color: string,
  [from, to]: [FloorPoint, FloorPoint],
  [bottom, top]: [number, number]
): void {
  painter.fillPolygon(color, [
    [from[0], bottom, from[1]],
    [to[0], bottom, to[1]],
    [to[0], top, to[1]],
    [from[0], top, from[1]],
  ]);
}

/** Two crossed strips, so that the post has a width from every direction. */
function paintPost(
  painter: Painter,
  color: string,
  [x, z]: FloorPoint,
  radius: number,
  height: number
): void {
  for (const [dx, dz] of [
    [radius, 0],
    [0, radius],
  ]) {
    const from: FloorPoint = [x - dx, z - dz];
    paintWall(painter, color, [from, [x + dx, z + dz]], [0, height]);
  }
}

function paintClouds(painter: Painter): void {
  const random = createRandom('clouds');
  for (let bearingRad = 0; bearingRad < 2 * Math.PI; bearingRad += random.getUniform(0.25, 0.5)) {
    const altitude = random.getUniform(75, 190);
    for (let puffIndex = 0; puffIndex < 14; puffIndex++) {
      const puffBearingRad = bearingRad + random.getGaussian(0.04);
      const y = altitude + random.getGaussian(3);
      const [x, z] = [400 * Math.sin(puffBearingRad), 400 * Math.cos(puffBearingRad)];
      painter.fillEllipse('#ffffff2e', [x, y, z], random.getUniform(12, 26), 0.32);
    }
  }
}

function paintTrees(painter: Painter): void {
  const random = createRandom('trees');
  for (let bearingRad = 0; bearingRad < 2 * Math.PI; bearingRad += random.getUniform(0.04, 0.11)) {
    const distance = random.getUniform(42, 50);
    const [x, z] = [distance * Math.sin(bearingRad), distance * Math.cos(bearingRad)];
    const treeHeight = random.getUniform(3.5, 8);
    paintPost(painter, '#54483c', [x, z], 0.16, treeHeight / 2);
    for (const [layerIndex, color] of LEAF_COLORS.entries()) {
      for (let clusterIndex = 0; clusterIndex < 16; clusterIndex++) {
        const spread = treeHeight * (0.26 - 0.05 * layerIndex);
        const getOffset = (): number => random.getUniform(-spread, spread);
        const y = treeHeight * (0.55 + 0.08 * layerIndex) + getOffset();
        const radius = treeHeight * random.getUniform(0.07, 0.16 - 0.03 * layerIndex);
        painter.fillEllipse(color, [x + getOffset(), y, z + getOffset()], radius, 0.85);
      }
    }
  }
}

function paintSurface(painter: Painter): void {
  const paintCentered = (color: string, halfWidth: number, halfLength: number): void =>
    paintFloor(painter, color, [-halfWidth, -halfLength], [halfWidth, halfLength]);
  paintCentered('#4f9277', FENCE.halfWidth, FENCE.halfLength);
  paintCentered('#f4f7fa', HALF_WIDTH, HALF_LENGTH);
  paintCentered('#2f68ad', HALF_WIDTH - LINE_WIDTH, HALF_LENGTH - LINE_WIDTH);
  paintCentered('#f4f7fa', LINE_WIDTH / 2, HALF_LENGTH);
  paintCentered('#f4f7fa', HALF_WIDTH, KITCHEN_DEPTH);
  paintCentered('#5ba3d4', HALF_WIDTH - LINE_WIDTH, KITCHEN_DEPTH - LINE_WIDTH);
}

function paintFence(painter: Painter): void {
  const { halfWidth, halfLength, height, screenHeight, postSpacing } = FENCE;
  const corners: FloorPoint[] = [
    [-halfWidth, -halfLength],
    [halfWidth, -halfLength],
    [halfWidth, halfLength],
    [-halfWidth, halfLength],
  ];
  for (const [index, from] of corners.entries()) {
    const to = corners[(index + 1) % corners.length];
    paintWall(painter, '#c9dad633', [from, to], [0, height]);
    paintWall(painter, '#27544c', [from, to], [0.06, screenHeight]);
    paintWall(painter, '#2b3f42', [from, to], [height - 0.04, height]);
    const postCount = Math.hypot(to[0] - from[0], to[1] - from[1]) / postSpacing;
    for (let postIndex = 0; postIndex < postCount; postIndex++) {
      const [x, z] = [0, 1].map(
        (axis) => from[axis] + ((to[axis] - from[axis]) * postIndex) / postCount
      );
      paintPost(painter, '#22383a', [x, z], 0.025, height);
    }
  }
}

function paintNet(painter: Painter): void {
  const span: [FloorPoint, FloorPoint] = [
    [-NET_HALF_WIDTH, 0],
    [NET_HALF_WIDTH, 0],
  ];
  paintFloor(painter, '#0b203a26', span[0], [NET_HALF_WIDTH, 0.45]);
  paintWall(painter, '#10161e40', span, [0.05, NET_HEIGHT]);
  for (let y = 0.05; y < NET_HEIGHT; y += 0.06) {
    paintWall(painter, '#10161e99', span, [y, y + 0.005]);
  }
  for (let x = -NET_HALF_WIDTH; x < NET_HALF_WIDTH; x += 0.06) {
    paintPost(painter, '#10161e66', [x, 0], 0.002, NET_HEIGHT);
  }
  paintWall(painter, '#fafafa', span, [NET_HEIGHT - 0.05, NET_HEIGHT]);
  for (const postPosition of span) {
    paintPost(painter, '#1b2430', postPosition, 0.035, NET_HEIGHT + 0.04);
  }
}
