import { createSample, type JointPath } from './jointPath';

/** Samples further away than this many standard deviations have a negligible weight. */
const KERNEL_RADIUS = 2.5;

/**
 * Fits a Gaussian-weighted line around each sample. The kernel is symmetric in time, so the result
 * has no lag, and is the same at any frame rate, at a variable one, and at the path's ends.
 */
export function smoothPath(path: JointPath, sigmaMs: number): JointPath {
  const radiusMs = KERNEL_RADIUS * sigmaMs;
  let firstIndex = 0;

  return path.map((center) => {
    while (path[firstIndex].tMs < center.tMs - radiusMs) {
      firstIndex++;
    }

    const weights: number[] = [];
    let weightSum = 0;
    let offsetSum = 0;
    let squaredOffsetSum = 0;
    for (let index = firstIndex; path[index]?.tMs <= center.tMs + radiusMs; index++) {
      const offset = (path[index].tMs - center.tMs) / sigmaMs;
      const weight = Math.exp(-0.5 * offset * offset);
      weights.push(weight);
      weightSum += weight;
      offsetSum += weight * offset;
      squaredOffsetSum += weight * offset * offset;
    }
    if (weights.length === 1) {
      return center;
    }

    const determinant = weightSum * squaredOffsetSum - offsetSum * offsetSum;
    const smoothed = createSample({ x: 0, y: 0, z: 0 }, center.tMs, center.isVisible);
    for (let index = 0; index < weights.length; index++) {
      const sample = path[firstIndex + index];
      const offset = (sample.tMs - center.tMs) / sigmaMs;
      const share = (weights[index] * (squaredOffsetSum - offset * offsetSum)) / determinant;
      smoothed.x += share * sample.x;
      smoothed.y += share * sample.y;
      smoothed.z += share * sample.z;
    }
    return smoothed;
  });
}
