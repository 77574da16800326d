import type { TimeRange } from '@sideon/core/pose/types';
import { createStore, type StoreApi } from 'zustand';

import type { PlayerAdapter } from './createPlayerAdapter';
import { getClockTimeMs, TIME_UPDATE_INTERVAL_MS } from './playbackClock';
import type { PlaybackClock, PlaybackControls, PlaybackState } from './types';

import { snapToFrame } from '~/utils/timeline/frameTimes';

/** A reported time this close to a seek's target means that the picture has not advanced yet. */
const SEEK_TOLERANCE_MS = 20;

/** play() restarts the range when less than this much of it remains. */
const MIN_REMAINING_MS = 50;

interface PlaybackOptions {
  adapter: PlayerAdapter;
  /** The only times at which playback rests. An empty list allows any time. */
  frameTimesMs: number[];
  initialTimeMs: number;
  onClockChange: (clock: PlaybackClock) => void;
}

export interface Playback {
  controls: PlaybackControls;
  store: StoreApi<PlaybackState>;
  /** Starts listening to the player and returns a function that stops it. */
  connect: () => () => void;
}

/** Plays ranges of one video and publishes a clock that follows the displayed frame. */
export function createPlayback(options: PlaybackOptions): Playback {
  const { adapter, frameTimesMs, initialTimeMs, onClockChange } = options;
  const store = createStore<PlaybackState>(() => ({
    loadStatus: 'loading',
    isPlaying: false,
    rate: 1,
    pausedAtMs: initialTimeMs,
  }));
  let clock: PlaybackClock = { mediaTimeMs: initialTimeMs, receivedAtMs: Date.now(), rate: 0 };
  let lastSeek = clock;
  let activePlay: { range: TimeRange; isLooping: boolean } | null = null;
  let isScrubbing = false;
  let rangeEndTimer: ReturnType<typeof setTimeout> | undefined;

  const isReady = (): boolean => store.getState().loadStatus === 'ready';
  const getTimeMs = (): number => getClockTimeMs(clock, Date.now());

  function setClock(mediaTimeMs: number, isAdvancing: boolean): void {
    const rate = isAdvancing ? store.getState().rate : 0;
    clock = { mediaTimeMs, receivedAtMs: Date.now(), rate };
    onClockChange(clock);

    // Waiting for the next time update would overshoot the range by up to one interval.
    clearTimeout(rangeEndTimer);
    if (activePlay && isAdvancing) {
      rangeEndTimer = setTimeout(handleRangeEnd, (activePlay.range.endMs - mediaTimeMs) / rate);
    }
  }

  function showFrame(tMs: number): void {
    setClock(snapToFrame(frameTimesMs, tMs), false);
    lastSeek = clock;
    if (isReady()) {
      adapter.seekToFrame(clock.mediaTimeMs);
    }
  }

  function stopPlaying(): void {
    if (activePlay) {
      activePlay = null;
      adapter.pause();
      store.setState({ isPlaying: false });
    }
  }

  function setScrubbing(isNowScrubbing: boolean): void {
    if (isReady() && isScrubbing !== isNowScrubbing) {
      isScrubbing = isNowScrubbing;
      adapter.setScrubbing(isScrubbing);
    }
  }

  function seek(tMs: number): void {
    stopPlaying();
    // Scrubbing mode suppresses playback on Android and can drop the last seek on iOS.
    setScrubbing(false);
    showFrame(tMs);
    store.setState({ pausedAtMs: clock.mediaTimeMs });
  }

  function scrub(tMs: number): void {
    stopPlaying();
    setScrubbing(true);
    if (snapToFrame(frameTimesMs, tMs) !== clock.mediaTimeMs) {
      showFrame(tMs);
    }
  }

  function play(range: TimeRange, isLooping: boolean): void {
    activePlay = { range, isLooping };
    const tMs = getTimeMs();
    if (tMs < range.startMs || tMs > range.endMs - MIN_REMAINING_MS) {
      showFrame(range.startMs);
    }
    if (isReady()) {
      adapter.play();
    }
    store.setState({ isPlaying: true });
  }

  function pause(): void {
    if (activePlay) {
      seek(getTimeMs());
    }
  }

  function setRate(rate: number): void {
    store.setState({ rate });
    adapter.setRate(rate, activePlay !== null);
    setClock(getTimeMs(), clock.rate > 0);
  }

  function handleRangeEnd(): void {
    if (activePlay?.isLooping) {
      showFrame(activePlay.range.startMs);
    } else if (activePlay) {
      seek(activePlay.range.endMs);
    }
  }

  function handleFileEnd(): void {
    handleRangeEnd();
    // The player stops itself at the end of the file, so a loop must start it again.
    if (activePlay) {
      adapter.play();
    }
  }

  function handleReady(): void {
    if (!isReady()) {
      store.setState({ loadStatus: 'ready' });
      showFrame(clock.mediaTimeMs);
      if (activePlay) {
        adapter.play();
      }
    }
  }

  function handleTimeUpdate(tMs: number): void {
    // No event marks the end of a seek, so an update from before it is recognized by its time.
    const advanceMs = tMs - lastSeek.mediaTimeMs;
    const maxAdvanceMs = Date.now() - lastSeek.receivedAtMs + TIME_UPDATE_INTERVAL_MS;
    if (activePlay && advanceMs >= -SEEK_TOLERANCE_MS && advanceMs <= maxAdvanceMs) {
      const isAdvancing = advanceMs > SEEK_TOLERANCE_MS;
      setClock(isAdvancing ? tMs : lastSeek.mediaTimeMs, isAdvancing);
    }
  }

  function connect(): () => void {
    const disconnect = adapter.connect({
      onReady: handleReady,
      onError: () => store.setState({ loadStatus: 'failed' }),
      onTimeUpdate: handleTimeUpdate,
      onAdvancingChange: (isAdvancing) => setClock(getTimeMs(), isAdvancing && activePlay !== null),
      onFileEnd: handleFileEnd,
    });
    return () => {
      stopPlaying();
      clearTimeout(rangeEndTimer);
      disconnect();
      // A gesture event can still arrive, and a released native player throws on any call.
      store.setState({ loadStatus: 'loading' });
    };
  }

  return { controls: { play, pause, seek, scrub, setRate, getTimeMs }, store, connect };
}
