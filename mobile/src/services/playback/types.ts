import type { TimeRange } from '@sideon/core/pose/types';

/** The latest known media time. The UI thread extrapolates from it. */
export interface PlaybackClock {
  mediaTimeMs: number;
  /** Epoch milliseconds at which mediaTimeMs was current. */
  receivedAtMs: number;
  /** Zero while the picture is not advancing. */
  rate: number;
}

/** Changes on a command or a load event, never for each video frame. */
export interface PlaybackState {
  loadStatus: 'loading' | 'ready' | 'failed';
  isPlaying: boolean;
  rate: number;
  /** Time of the frame at which playback last came to rest. */
  pausedAtMs: number;
}

export interface PlaybackControls {
  /** Continues from the current time when it is inside the range, else from the range's start. */
  play: (range: TimeRange, isLooping: boolean) => void;
  pause: () => void;
  /** Pauses on the frame nearest to tMs, and ends a scrub. */
  seek: (tMs: number) => void;
  /** Shows the frame nearest to tMs during a drag. The drag must end with seek(). */
  scrub: (tMs: number) => void;
  setRate: (rate: number) => void;
  getTimeMs: () => number;
}
