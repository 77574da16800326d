import { findFrameIndex, getSteppedTime, snapToFrame } from './frameTimes';

const FRAME_TIMES_MS = [1000, 1033, 1066, 1200];

test.each([
  [0, 0],
  [1033, 1],
  [1065.9, 1],
  [1199, 2],
  [9000, 3],
])('the frame shown at %d ms has index %d', (tMs, expectedIndex) => {
  expect(findFrameIndex(FRAME_TIMES_MS, tMs)).toBe(expectedIndex);
});

test('a step follows a variable frame rate', () => {
  expect(getSteppedTime(FRAME_TIMES_MS, 1066, 1)).toBe(1200);
});

test.each([
  [1000, -1],
  [1200, 1],
])('a step from %d ms by %d stays on the outermost frame', (tMs, frameCount) => {
  expect(getSteppedTime(FRAME_TIMES_MS, tMs, frameCount)).toBe(tMs);
});

test.each([
  [1010, 1000],
  [1030, 1033],
  [0, 1000],
  [9000, 1200],
])('%d ms snaps to the nearest frame, at %d ms', (tMs, expectedMs) => {
  expect(snapToFrame(FRAME_TIMES_MS, tMs)).toBe(expectedMs);
});

test('a time is unchanged when no frame times are known', () => {
  expect(snapToFrame([], 1010)).toBe(1010);
});
