import { findRises, findSteepestHalf, getCrossingMs, getPeakMs, type Signal } from './signal';

/** Samples are 100 ms apart. */
function createSignal(...values: number[]): Signal {
  return values.map((value, index) => ({ tMs: index * 100, value }));
}

function getValues(signals: Signal[]): number[][] {
  return signals.map((signal) => signal.map(({ value }) => value));
}

describe('findRises', () => {
  it('returns each run from a trough to the next peak', () => {
    expect(getValues(findRises(createSignal(2, 0, 1, 3, 1, 4), 0.5))).toEqual([
      [0, 1, 3],
      [1, 4],
    ]);
  });

  it('continues a rise through a dip within the tolerance', () => {
    expect(getValues(findRises(createSignal(0, 2, 1.8, 3), 0.5))).toEqual([[0, 2, 1.8, 3]]);
  });

  it('ignores a rise within the tolerance', () => {
    expect(findRises(createSignal(0, 0.4, 0, 0.3), 0.5)).toEqual([]);
  });
});

it('interpolates a crossing between samples', () => {
  expect(getCrossingMs(createSignal(0, 1, 4), 0.625)).toBe(150);
});

it('excludes slow drift from the steepest half', () => {
  const { startMs, endMs } = findSteepestHalf(createSignal(0, 1, 2, 3, 4, 10));

  expect(startMs).toBeGreaterThanOrEqual(400);
  expect(endMs - startMs).toBeLessThan(100);
});

it('places a flat peak at its middle', () => {
  expect(getPeakMs(createSignal(0, 1, 1, 1, 0), 0.5)).toBe(200);
});
