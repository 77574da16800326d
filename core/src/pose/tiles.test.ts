import { assert, double, integer, property } from 'fast-check';

import { createTileGrid, getTileSideLengths } from './tiles';

const sideLength = integer({ min: 120, max: 1280 });
const fraction = double({ min: 0, max: 1, noNaN: true });

it('starts with one tile around the whole frame', () => {
  const frameSize = { width: 1280, height: 720 };

  expect(createTileGrid(frameSize, getTileSideLengths(frameSize)[0])).toEqual([
    { centerX: 640, centerY: 360, sideLength: 1280, rotationRad: 0 },
  ]);
});

it('covers every point of any frame at every tile size', () => {
  assert(
    property(sideLength, sideLength, fraction, fraction, (width, height, x, y) => {
      for (const side of getTileSideLengths({ width, height })) {
        const distances = createTileGrid({ width, height }, side).map(({ centerX, centerY }) =>
          Math.max(Math.abs(centerX - x * width), Math.abs(centerY - y * height))
        );
        expect(Math.min(...distances)).toBeLessThanOrEqual(side / 2 + 1e-6);
      }
    })
  );
});
