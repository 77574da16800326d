import type { Point, Region, Size } from './types';

/** Tile side lengths as fractions of the frame's longer side, from the whole frame downwards. */
const TILE_SCALES = [1, 0.5625, 0.33, 0.2];
/** Neighbouring tiles overlap by at least this fraction, so that one holds most of any body. */
const MIN_TILE_OVERLAP = 0.3;

export function getTileSideLengths({ width, height }: Size): number[] {
  return TILE_SCALES.map((scale) => scale * Math.max(width, height));
}

export function createTile(center: Point, sideLength: number): Region {
  return { centerX: center.x, centerY: center.y, sideLength, rotationRad: 0 };
}

function getTileCenters(frameLength: number, sideLength: number): number[] {
  const travel = frameLength - sideLength;
  if (travel <= 0) {
    return [frameLength / 2];
  }
  const stepCount = Math.ceil(travel / (sideLength * (1 - MIN_TILE_OVERLAP)));
  return Array.from(
    { length: stepCount + 1 },
    (_, index) => sideLength / 2 + (travel * index) / stepCount
  );
}

/** Returns overlapping squares that cover the frame. */
export function createTileGrid(frameSize: Size, sideLength: number): Region[] {
  return getTileCenters(frameSize.height, sideLength).flatMap((y) =>
    getTileCenters(frameSize.width, sideLength).map((x) => createTile({ x, y }, sideLength))
  );
}
