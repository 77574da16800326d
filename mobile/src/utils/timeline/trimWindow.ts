import type { TimeRange } from '@sideon/core/pose/types';
import { MAX_WINDOW_MS, MIN_WINDOW_MS } from '@sideon/core/stroke/types';
import { clamp } from 'react-native-reanimated';

import { shiftRange } from './swingTimes';

/** The filmstrip shows at most this much of a recording: the longest window plus a margin. */
const MAX_VIEWPORT_MS = 30_000;

/** The filmstrip scrolls when the window ends up this close to one of its edges. */
const VIEWPORT_MARGIN_MS = 2_000;

export type TrimPart = 'start' | 'end' | 'window';

/** Moves one part of the window, which stays inside bounds and between 1 and 20 seconds long. */
export function moveTrimPart(
  window: TimeRange,
  part: TrimPart,
  deltaMs: number,
  bounds: TimeRange
): TimeRange {
  'worklet';
  const { startMs, endMs } = window;
  const wholeDeltaMs = Math.round(deltaMs);
  if (part === 'start') {
    const minStartMs = Math.max(bounds.startMs, endMs - MAX_WINDOW_MS);
    return { startMs: clamp(startMs + wholeDeltaMs, minStartMs, endMs - MIN_WINDOW_MS), endMs };
  }
  if (part === 'end') {
    const maxEndMs = Math.min(bounds.endMs, startMs + MAX_WINDOW_MS);
    return { startMs, endMs: clamp(endMs + wholeDeltaMs, startMs + MIN_WINDOW_MS, maxEndMs) };
  }
  return shiftRange(window, clamp(wholeDeltaMs, bounds.startMs - startMs, bounds.endMs - endMs));
}

export function centerRange(range: TimeRange, centerMs: number, bounds: TimeRange): TimeRange {
  'worklet';
  return moveTrimPart(range, 'window', centerMs - (range.startMs + range.endMs) / 2, bounds);
}

/**
 * The part that a touch at tMs drags. A handle reaches outward by reachMs, and inward by at most a
 * quarter of the window, so that the middle of a short window can still be grabbed.
 */
export function getTouchedPart(window: TimeRange, tMs: number, reachMs: number): TrimPart {
  'worklet';
  const inwardReachMs = Math.min(reachMs / 3, (window.endMs - window.startMs) / 4);
  if (tMs >= window.startMs - reachMs && tMs <= window.startMs + inwardReachMs) {
    return 'start';
  }
  if (tMs >= window.endMs - inwardReachMs && tMs <= window.endMs + reachMs) {
    return 'end';
  }
  return 'window';
}

/** The part of the recording that the filmstrip shows, centred on the window. */
export function getViewport(window: TimeRange, durationMs: number): TimeRange {
  return centerRange(
    { startMs: 0, endMs: Math.min(durationMs, MAX_VIEWPORT_MS) },
    (window.startMs + window.endMs) / 2,
    { startMs: 0, endMs: durationMs }
  );
}

/** Keeps the viewport unless the window is near or beyond one of its edges. */
export function updateViewport(
  viewport: TimeRange,
  window: TimeRange,
  durationMs: number
): TimeRange {
  const hasMargin =
    window.startMs - viewport.startMs >= VIEWPORT_MARGIN_MS &&
    viewport.endMs - window.endMs >= VIEWPORT_MARGIN_MS;
  const centered = getViewport(window, durationMs);
  return hasMargin || centered.startMs === viewport.startMs ? viewport : centered;
}
