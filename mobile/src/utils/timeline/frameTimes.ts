import { clamp } from '@sideon/core/math/arithmetic';

/** Index of the last frame at or before tMs, or 0 when tMs precedes the first frame. */
export function findFrameIndex(frameTimesMs: number[], tMs: number): number {
  'worklet';
  let lowIndex = 0;
  let highIndex = frameTimesMs.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (frameTimesMs[middleIndex] <= tMs) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

/** Time of the frame that is frameCount frames from the one at tMs, limited to the list. */
export function getSteppedTime(frameTimesMs: number[], tMs: number, frameCount: number): number {
  const index = findFrameIndex(frameTimesMs, tMs) + frameCount;
  return frameTimesMs[clamp(index, 0, frameTimesMs.length - 1)];
}

/** Returns tMs unchanged when frameTimesMs is empty. */
export function snapToFrame(frameTimesMs: number[], tMs: number): number {
  if (frameTimesMs.length === 0) {
    return tMs;
  }
  const earlierMs = getSteppedTime(frameTimesMs, tMs, 0);
  const laterMs = getSteppedTime(frameTimesMs, tMs, 1);
  return laterMs - tMs < tMs - earlierMs ? laterMs : earlierMs;
}
