const SAMPLE_INTERVAL_MS = 1000 / 30;
/** A nominal 30 fps clip can run slightly fast, and dropping one frame would leave a gap. */
const MIN_UNSAMPLED_INTERVAL_MS = 1000 / 32;
/** Absorbs the floating-point error of a time that is a whole number of milliseconds. */
const TIME_EPSILON_MS = 1e-3;

export function getMeanFrameInterval(timesMs: number[]): number {
  return (timesMs[timesMs.length - 1] - timesMs[0]) / (timesMs.length - 1);
}

/** Selects the frames nearest to a 30 fps grid, or every frame of a clip that is no faster. */
export function sampleFrameTimes(timesMs: number[]): number[] {
  if (timesMs.length < 2 || getMeanFrameInterval(timesMs) >= MIN_UNSAMPLED_INTERVAL_MS) {
    return timesMs;
  }
  const sampledTimesMs = new Set<number>();
  const lastMs = timesMs[timesMs.length - 1];
  let index = 0;
  for (let gridMs = timesMs[0]; gridMs <= lastMs + TIME_EPSILON_MS; gridMs += SAMPLE_INTERVAL_MS) {
    while (index + 1 < timesMs.length && timesMs[index + 1] - gridMs < gridMs - timesMs[index]) {
      index++;
    }
    sampledTimesMs.add(timesMs[index]);
  }
  return [...sampledTimesMs];
}

/** Converts a decoder's presentation time to PoseFrame.tMs. */
export function truncateFrameTime(timeMs: number): number {
  return Math.floor(timeMs + TIME_EPSILON_MS);
}
