import { createBodyRegion, interpolateRegions, mapCropToFrame } from './regions';

const UPRIGHT_REGION = { centerX: 100, centerY: 200, sideLength: 50, rotationRad: 0 };

describe('createBodyRegion', () => {
  it('pads the circle through the scale point by a quarter', () => {
    expect(createBodyRegion({ x: 100, y: 200 }, { x: 100, y: 180 })).toEqual(UPRIGHT_REGION);
  });

  it('rotates clockwise for a body that leans to the right', () => {
    expect(createBodyRegion({ x: 0, y: 0 }, { x: 10, y: -10 }).rotationRad).toBeCloseTo(
      Math.PI / 4
    );
  });
});

describe('mapCropToFrame', () => {
  it('maps the origin of an upright crop to its top-left corner', () => {
    expect(mapCropToFrame({ x: 0, y: 0 }, UPRIGHT_REGION)).toEqual({ x: 75, y: 175 });
  });

  it('maps the top of a crop that is rotated a quarter turn to the right of its centre', () => {
    const region = { ...UPRIGHT_REGION, rotationRad: Math.PI / 2 };

    expect(mapCropToFrame({ x: 0.5, y: 0 }, region)).toEqual({ x: 125, y: 200 });
  });
});

describe('interpolateRegions', () => {
  it('rotates the short way across the half turn', () => {
    const from = { ...UPRIGHT_REGION, rotationRad: 3 };
    const to = { ...UPRIGHT_REGION, rotationRad: -3 };

    expect(interpolateRegions(from, to, 0.5).rotationRad).toBeCloseTo(Math.PI);
  });
});
