import { getAlignedRange } from './swingTimes';

import { createPoseFrame } from '~test/pose/createPoseFrame';

function createTrackedSwing(startMs: number, contactMs: number, endMs: number) {
  return {
    swing: {
      readyMs: contactMs - 600,
      backswingMs: contactMs - 300,
      contactMs,
      finishMs: contactMs + 400,
    },
    track: {
      frameSize: { width: 1280, height: 720 },
      frames: [createPoseFrame({}, startMs), createPoseFrame({}, endMs)],
    },
  };
}

test('the aligned range covers both swings with their padding', () => {
  const first = createTrackedSwing(0, 5_000, 10_000);
  const second = createTrackedSwing(60_000, 62_000, 70_000);

  expect(getAlignedRange(first, second)).toEqual({ startMs: 4_100, endMs: 5_700 });
});

test('the aligned range ends where either track ends', () => {
  const first = createTrackedSwing(4_300, 5_000, 10_000);
  const second = createTrackedSwing(60_000, 62_000, 62_450);

  expect(getAlignedRange(first, second)).toEqual({ startMs: 4_300, endMs: 5_450 });
});
