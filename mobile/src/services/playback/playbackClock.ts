import type { PlaybackClock } from './types';

export const TIME_UPDATE_INTERVAL_MS = 100;

/** Keeps the clock from running ahead of a picture that has stalled without an event. */
const MAX_EXTRAPOLATION_MS = 3 * TIME_UPDATE_INTERVAL_MS;

export function getClockTimeMs(clock: PlaybackClock, nowMs: number): number {
  'worklet';
  const advanceMs = Math.max(0, nowMs - clock.receivedAtMs) * clock.rate;
  return clock.mediaTimeMs + Math.min(advanceMs, MAX_EXTRAPOLATION_MS);
}
