import * as fc from 'fast-check';

import {
  centerRange,
  getTouchedPart,
  getViewport,
  moveTrimPart,
  updateViewport,
} from './trimWindow';

const DURATION_MS = 180_000;
const RECORDING = { startMs: 0, endMs: DURATION_MS };
const WINDOW = { startMs: 60_000, endMs: 65_000 };

test.each([
  ['start', 99_000, { startMs: 64_000, endMs: 65_000 }],
  ['start', -99_000, { startMs: 45_000, endMs: 65_000 }],
  ['end', -99_000, { startMs: 60_000, endMs: 61_000 }],
  ['end', 99_000, { startMs: 60_000, endMs: 80_000 }],
  ['window', -99_000, { startMs: 0, endMs: 5_000 }],
  ['window', 999_000, { startMs: 175_000, endMs: 180_000 }],
] as const)('moving the %s by %d ms stops at its limit', (part, deltaMs, expected) => {
  expect(moveTrimPart(WINDOW, part, deltaMs, RECORDING)).toEqual(expected);
});

test('any sequence of drags leaves a valid window', () => {
  const drag = fc.record({
    part: fc.constantFrom('start' as const, 'end' as const, 'window' as const),
    deltaMs: fc.double({ min: -200_000, max: 200_000, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.array(drag), (drags) => {
      const { startMs, endMs } = drags.reduce(
        (window, { part, deltaMs }) => moveTrimPart(window, part, deltaMs, RECORDING),
        WINDOW
      );

      expect(startMs).toBeGreaterThanOrEqual(0);
      expect(endMs).toBeLessThanOrEqual(DURATION_MS);
      expect(endMs - startMs).toBeGreaterThanOrEqual(1_000);
      expect(endMs - startMs).toBeLessThanOrEqual(20_000);
    })
  );
});

test('centring a window keeps its length', () => {
  expect(centerRange(WINDOW, 120_000, RECORDING)).toEqual({ startMs: 117_500, endMs: 122_500 });
});

test.each([
  [58_000, 'start'],
  [62_500, 'window'],
  [67_000, 'end'],
  [75_000, 'window'],
])('a touch at %d ms drags the %s', (tMs, expectedPart) => {
  expect(getTouchedPart(WINDOW, tMs, 3_000)).toBe(expectedPart);
});

test('the middle of the shortest window still drags the whole window', () => {
  expect(getTouchedPart({ startMs: 0, endMs: 1_000 }, 500, 3_000)).toBe('window');
});

test('the filmstrip shows all of a short recording', () => {
  expect(getViewport({ startMs: 0, endMs: 2_000 }, 8_000)).toEqual({ startMs: 0, endMs: 8_000 });
});

test('the filmstrip stays put while the window is well inside it', () => {
  const viewport = { startMs: 50_000, endMs: 80_000 };

  expect(updateViewport(viewport, WINDOW, DURATION_MS)).toBe(viewport);
});

test('the filmstrip centres on a window that reaches its edge', () => {
  const viewport = { startMs: 35_000, endMs: 65_000 };

  expect(updateViewport(viewport, WINDOW, DURATION_MS)).toEqual({ startMs: 47_500, endMs: 77_500 });
});
