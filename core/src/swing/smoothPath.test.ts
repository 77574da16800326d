import { createSample, samplePath, type JointPath } from './jointPath';
import { smoothPath } from './smoothPath';
import { findMaximum } from '../math/statistics';

function createPath(timesMs: number[], getX: (tMs: number, index: number) => number): JointPath {
  return timesMs.map((tMs, index) => createSample({ x: getX(tMs, index), y: 0, z: 0 }, tMs, true));
}

function listFrameTimes(fps: number): number[] {
  return Array.from({ length: fps + 1 }, (_, index) => (index * 1000) / fps);
}

const getBump = (tMs: number): number => Math.exp(-(((tMs - 500) / 150) ** 2));

it('leaves constant velocity unchanged at a variable frame rate, ends included', () => {
  const path = createPath([0, 20, 70, 85, 140, 160, 230], (tMs) => tMs / 100);

  const smoothedXs = smoothPath(path, 40).map(({ x }) => x);

  expect(smoothedXs).toEqual(path.map(({ x }) => expect.closeTo(x, 6)));
});

it('does not delay a peak', () => {
  const smoothed = smoothPath(createPath(listFrameTimes(30), getBump), 40);

  expect(findMaximum(smoothed, ({ x }) => x).tMs).toBe(500);
});

it('gives the same curve at 24 and 60 fps', () => {
  const [slow, fast] = [24, 60].map((fps) =>
    smoothPath(createPath(listFrameTimes(fps), getBump), 40)
  );

  expect(samplePath(slow, 500).x).toBeCloseTo(samplePath(fast, 500).x, 1);
});

it('suppresses frame-to-frame jitter', () => {
  const path = createPath(listFrameTimes(30), (_tMs, index) => (index % 2 === 0 ? 0.1 : -0.1));

  expect(Math.abs(samplePath(smoothPath(path, 40), 500).x)).toBeLessThan(0.01);
});
