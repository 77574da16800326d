import { findMaximum, getWeightedMean } from '../math/statistics';
import type { TimeRange } from '../pose/types';

/** A dip of a wrist coordinate by less than this, in torso lengths, does not interrupt its rise. */
const DIP_TOLERANCE = 0.15;

interface SignalSample {
  tMs: number;
  value: number;
}

/** One quantity over time, in time order. */
export type Signal = SignalSample[];

/** Returns each trough-to-peak part of the signal. A dip smaller than tolerance does not end one. */
export function findRises(signal: Signal, tolerance: number): Signal[] {
  const rises: Signal[] = [];
  let troughIndex = 0;
  let peakIndex = 0;
  for (let index = 1; index <= signal.length; index++) {
    const value = signal[index]?.value ?? -Infinity;
    if (value > signal[peakIndex].value) {
      peakIndex = index;
    } else if (value < signal[troughIndex].value || value < signal[peakIndex].value - tolerance) {
      if (signal[peakIndex].value - signal[troughIndex].value > tolerance) {
        rises.push(signal.slice(troughIndex, peakIndex + 1));
      }
      troughIndex = index;
      peakIndex = index;
    }
  }
  return rises;
}

export function getRiseHeight(rise: Signal): number {
  return rise[rise.length - 1].value - rise[0].value;
}

/** Returns the highest trough-to-peak part of the signal, or null when it never increases. */
export function findHighestRise(signal: Signal): Signal | null {
  const rises = findRises(signal, DIP_TOLERANCE);
  return rises.length > 0 ? findMaximum(rises, getRiseHeight) : null;
}

/** Returns the time at which a rise last passes the given fraction (above 0) of its height. */
export function getCrossingMs(rise: Signal, fraction: number): number {
  const level = rise[0].value + fraction * getRiseHeight(rise);
  const beforeIndex = rise.map(({ value }) => value < level).lastIndexOf(true);
  const before = rise[beforeIndex];
  const after = rise[beforeIndex + 1];
  return (
    before.tMs + ((after.tMs - before.tMs) * (level - before.value)) / (after.value - before.value)
  );
}

/** Returns the shortest interval in which a rise gains half its height. It ignores slow drift. */
export function findSteepestHalf(rise: Signal): TimeRange {
  const halves = [0.05, 0.15, 0.25, 0.35, 0.45].map((fraction) => ({
    startMs: getCrossingMs(rise, fraction),
    endMs: getCrossingMs(rise, fraction + 0.5),
  }));
  return findMaximum(halves, ({ startMs, endMs }) => startMs - endMs);
}

/** Returns the change per millisecond between consecutive samples. */
export function differentiateSignal(signal: Signal): Signal {
  return signal.slice(1).map((after, index) => ({
    tMs: (signal[index].tMs + after.tMs) / 2,
    value: (after.value - signal[index].value) / (after.tMs - signal[index].tMs),
  }));
}

/**
 * Returns the centroid in time of the part of the signal within depth of its maximum. Unlike the
 * time of the highest sample, it does not jump when a flat peak is noisy.
 */
export function getPeakMs(signal: Signal, depth: number): number {
  const level = Math.max(...signal.map(({ value }) => value)) - depth;
  return getWeightedMean(
    signal.map(({ tMs, value }) => ({ value: tMs, weight: Math.max(0, value - level) }))
  );
}
