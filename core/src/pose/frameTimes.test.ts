import { getMeanFrameInterval, sampleFrameTimes, truncateFrameTime } from './frameTimes';

function createTimes(fps: number, durationMs = 10_000, startMs = 0): number[] {
  const length = Math.round((durationMs * fps) / 1000);
  return Array.from({ length }, (_, index) => startMs + (index * 1000) / fps);
}

describe('sampleFrameTimes', () => {
  it.each([15, 23.976, 29.97, 30, 30.5])('keeps every frame at %d fps', (fps) => {
    expect(sampleFrameTimes(createTimes(fps))).toEqual(createTimes(fps));
  });

  it.each([50, 59.94, 120, 240])('reduces %d fps to 30 fps', (fps) => {
    expect(1000 / getMeanFrameInterval(sampleFrameTimes(createTimes(fps)))).toBeCloseTo(30, 1);
  });

  it('takes every second frame at 60 fps', () => {
    const timesMs = createTimes(60);

    expect(sampleFrameTimes(timesMs)).toEqual(timesMs.filter((_, index) => index % 2 === 0));
  });

  it('keeps each frame of a slow stretch once when the rate varies', () => {
    const slowTimesMs = createTimes(10, 1000, 1000);

    const timesMs = sampleFrameTimes([...createTimes(120, 1000), ...slowTimesMs]);

    expect(timesMs.filter((timeMs) => timeMs >= 1000)).toEqual(slowTimesMs);
  });
});

describe('truncateFrameTime', () => {
  it('rounds down', () => {
    expect(truncateFrameTime(66.667)).toBe(66);
  });

  it('keeps a whole millisecond that has a floating-point error', () => {
    expect(truncateFrameTime(99.99999999)).toBe(100);
  });
});
