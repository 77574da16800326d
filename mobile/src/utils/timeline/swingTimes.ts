import type { PoseTrack, TimeRange } from '@sideon/core/pose/types';
import type { Swing } from '@sideon/core/swing/types';

/** Shown before the ready position and after the finish, so that a loop does not cut the swing. */
const SWING_PADDING_MS = 300;

interface TrackedSwing {
  swing: Swing;
  track: PoseTrack;
}

export function getTrackRange({ frames }: PoseTrack): TimeRange {
  return { startMs: frames[0].tMs, endMs: frames[frames.length - 1].tMs };
}

export function getSwingRange({ swing, track }: TrackedSwing): TimeRange {
  const { startMs, endMs } = getTrackRange(track);
  return {
    startMs: Math.max(startMs, swing.readyMs - SWING_PADDING_MS),
    endMs: Math.min(endMs, swing.finishMs + SWING_PADDING_MS),
  };
}

export function shiftRange({ startMs, endMs }: TimeRange, offsetMs: number): TimeRange {
  'worklet';
  return { startMs: startMs + offsetMs, endMs: endMs + offsetMs };
}

/** Two decimals tell adjacent frames apart. */
function formatOffset(offsetMs: number): string {
  return `${(Math.abs(offsetMs) / 1000).toFixed(2)} s`;
}

/** Returns "At contact", "0.20 s before contact" or "1.05 s after contact". */
export function describeContactOffset(offsetMs: number): string {
  if (offsetMs === 0) {
    return 'At contact';
  }
  return `${formatOffset(offsetMs)} ${offsetMs < 0 ? 'before' : 'after'} contact`;
}

/** Describes how far the player has moved the contact frame from the report's. */
export function describeContactMove(offsetMs: number): string {
  if (offsetMs === 0) {
    return 'The frame your report uses';
  }
  return `${formatOffset(offsetMs)} ${offsetMs < 0 ? 'earlier' : 'later'} than in your report`;
}

/** The part of first's timeline that shows both swings when their contacts coincide. */
export function getAlignedRange(first: TrackedSwing, second: TrackedSwing): TimeRange {
  const offsetMs = first.swing.contactMs - second.swing.contactMs;
  const [firstSwing, firstTrack] = [getSwingRange(first), getTrackRange(first.track)];
  const secondSwing = shiftRange(getSwingRange(second), offsetMs);
  const secondTrack = shiftRange(getTrackRange(second.track), offsetMs);
  const swingsStartMs = Math.min(firstSwing.startMs, secondSwing.startMs);
  const swingsEndMs = Math.max(firstSwing.endMs, secondSwing.endMs);
  return {
    startMs: Math.max(swingsStartMs, firstTrack.startMs, secondTrack.startMs),
    endMs: Math.min(swingsEndMs, firstTrack.endMs, secondTrack.endMs),
  };
}
