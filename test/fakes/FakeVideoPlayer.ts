import { useState } from 'react';
import { Platform } from 'react-native';

const FRAME_RATE = 30;

/** Stands in for expo-video's VideoPlayer, with the traps of the preset's platform. */
export class FakeVideoPlayer {
  status = 'readyToPlay';
  playing = false;
  muted = false;
  timeUpdateEventInterval = 0;
  scrubbingModeOptions = { scrubbingModeEnabled: false };
  videoTrack = { frameRate: FRAME_RATE };
  /** Every accepted seek, in milliseconds. */
  readonly seekTimesMs: number[] = [];
  private mediaTimeMs = 0;
  private lastScrubTimeMs = 0;
  private rate = 1;
  private readonly listeners = new Set<{ eventName: string; listener: (event: object) => void }>();

  constructor(readonly uri: string) {}

  get currentTime(): number {
    throw new Error('Reading currentTime blocks the JavaScript thread on Android.');
  }

  set currentTime(seconds: number) {
    const tMs = Platform.OS === 'android' ? Math.trunc(seconds * 1000) : seconds * 1000;
    if (Platform.OS === 'ios' && this.scrubbingModeOptions.scrubbingModeEnabled) {
      if (tMs === this.lastScrubTimeMs) {
        return;
      }
      this.lastScrubTimeMs = tMs;
    }
    this.mediaTimeMs = tMs;
    this.seekTimesMs.push(tMs);
  }

  get playbackRate(): number {
    return this.rate;
  }

  set playbackRate(rate: number) {
    this.rate = rate;
    if (Platform.OS === 'ios') {
      this.play();
    }
  }

  /** Android shows the first frame at or after the media time, and iOS the frame containing it. */
  get displayedFrameIndex(): number {
    const position = (this.mediaTimeMs * FRAME_RATE) / 1000;
    return Platform.OS === 'android' ? Math.ceil(position) : Math.floor(position);
  }

  play() {
    this.setPlaying(Platform.OS === 'ios' || !this.scrubbingModeOptions.scrubbingModeEnabled);
  }

  pause() {
    this.setPlaying(false);
  }

  addListener(eventName: string, listener: (event: object) => void) {
    const entry = { eventName, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(eventName: string, event: object = {}) {
    [...this.listeners]
      .filter((entry) => entry.eventName === eventName)
      .forEach(({ listener }) => listener(event));
  }

  setStatus(status: string) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  /** Advances Jest's fake timers and, while playing, the video with its time updates. */
  advancePlayback(durationMs: number) {
    const stepMs = 100;
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
      this.mediaTimeMs += this.playing ? stepMs * this.rate : 0;
      jest.advanceTimersByTime(stepMs);
      if (this.timeUpdateEventInterval > 0) {
        this.emit('timeUpdate', { currentTime: this.mediaTimeMs / 1000 });
      }
    }
  }

  private setPlaying(isPlaying: boolean) {
    if (this.playing !== isPlaying) {
      this.playing = isPlaying;
      this.emit('playingChange', { isPlaying });
    }
  }
}

export function useFakeVideoPlayer(uri: string): FakeVideoPlayer {
  return useState(() => new FakeVideoPlayer(uri))[0];
}
