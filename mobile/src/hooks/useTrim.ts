import type { TimeRange } from '@sideon/core/pose/types';
import { useEffect, useState } from 'react';
import { type SharedValue, useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { NO_FRAME_TIMES, usePlayback, type VideoPlayback } from './usePlayback';

import type { Analysis } from '~/services/analysis/types';
import {
  getViewport,
  moveTrimPart,
  type TrimPart,
  updateViewport,
} from '~/utils/timeline/trimWindow';

/** Distance that one screen-reader adjustment moves each part. */
const ADJUSTMENT_STEPS_MS: Record<TrimPart, number> = { start: 500, end: 500, window: 2_000 };

export interface Trim {
  playback: VideoPlayback;
  durationMs: number;
  /** The window as of the last finished drag. */
  committedWindow: TimeRange;
  /** The window during a drag. It changes on the UI thread without a React render. */
  liveWindow: SharedValue<TimeRange>;
  viewport: TimeRange;
  commitWindow: (window: TimeRange) => void;
  adjustPart: (part: TrimPart, direction: 1 | -1) => void;
  togglePreview: () => void;
}

export function useTrim(analysis: Analysis, videoUri: string): Trim {
  const { durationMs } = analysis;
  const [initialWindow] = useState({ startMs: analysis.trimStartMs, endMs: analysis.trimEndMs });
  const [window, setWindow] = useState(initialWindow);
  const [viewport, setViewport] = useState(() => getViewport(initialWindow, durationMs));
  const liveWindow = useSharedValue(initialWindow);
  const playback = usePlayback(videoUri, NO_FRAME_TIMES, initialWindow.startMs);
  const { controls } = playback;
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    controls.seek(window.startMs);
    if (!isMotionReduced) {
      controls.play(window, true);
    }
  }, [controls, window, isMotionReduced]);

  function commitWindow(nextWindow: TimeRange): void {
    liveWindow.set(nextWindow);
    // A new object restarts the preview even when the drag ended where it began.
    setWindow({ ...nextWindow });
    setViewport(updateViewport(viewport, nextWindow, durationMs));
  }

  function adjustPart(part: TrimPart, direction: 1 | -1): void {
    const deltaMs = direction * ADJUSTMENT_STEPS_MS[part];
    commitWindow(moveTrimPart(window, part, deltaMs, { startMs: 0, endMs: durationMs }));
  }

  return {
    playback,
    durationMs,
    committedWindow: window,
    liveWindow,
    viewport,
    commitWindow,
    adjustPart,
    togglePreview: () => (playback.isPlaying ? controls.pause() : controls.play(window, true)),
  };
}
