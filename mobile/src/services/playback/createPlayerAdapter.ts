import type { VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { TIME_UPDATE_INTERVAL_MS } from './playbackClock';

/** Used until the player reports its video track. */
const DEFAULT_FRAME_RATE = 30;

/** A frame time in whole milliseconds can lie this far after the frame's real timestamp. */
const MAX_ROUNDING_MS = 0.5;

export interface PlayerListeners {
  /** Also called after each seek that had to buffer. */
  onReady: () => void;
  onError: () => void;
  onTimeUpdate: (tMs: number) => void;
  /** Reports whether the picture advances, which is false while a playing video buffers. */
  onAdvancingChange: (isAdvancing: boolean) => void;
  onFileEnd: () => void;
}

export interface PlayerAdapter {
  play(): void;
  pause(): void;
  seekToFrame(tMs: number): void;
  setScrubbing(isScrubbing: boolean): void;
  setRate(rate: number, isPlaying: boolean): void;
  /** Configures the player and returns a function that removes the listeners. */
  connect(listeners: PlayerListeners): () => void;
}

/** Android shows the first frame at or after a seek; iOS shows the frame that contains it. */
function getSeekTimeMs(player: VideoPlayer, frameTimeMs: number): number {
  if (Platform.OS === 'android') {
    return Math.max(0, Math.floor(frameTimeMs - MAX_ROUNDING_MS));
  }
  const frameDurationMs = 1000 / (player.videoTrack?.frameRate || DEFAULT_FRAME_RATE);
  return frameTimeMs + frameDurationMs / 4;
}

/**
 * Holds every playback call to expo-video. It never reads currentTime, because on Android that
 * blocks the JavaScript thread on the main thread.
 */
export function createPlayerAdapter(player: VideoPlayer): PlayerAdapter {
  return {
    play() {
      player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_MS / 1000;
      player.play();
    },

    pause() {
      player.pause();
      player.timeUpdateEventInterval = 0;
    },

    seekToFrame(tMs) {
      player.currentTime = getSeekTimeMs(player, tMs) / 1000;
    },

    setScrubbing(isScrubbing) {
      player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
    },

    setRate(rate, isPlaying) {
      player.playbackRate = rate;
      // On iOS the assignment sets AVPlayer's rate, which starts playback.
      if (!isPlaying) {
        player.pause();
      }
    },

    connect({ onReady, onError, onTimeUpdate, onAdvancingChange, onFileEnd }) {
      player.muted = true;
      player.audioMixingMode = 'mixWithOthers';

      function reportStatus(status: VideoPlayer['status']): void {
        if (status === 'readyToPlay') {
          onReady();
        } else if (status === 'error') {
          onError();
        }
      }

      const subscriptions = [
        player.addListener('statusChange', ({ status }) => reportStatus(status)),
        player.addListener('timeUpdate', ({ currentTime }) => onTimeUpdate(currentTime * 1000)),
        player.addListener('playingChange', ({ isPlaying }) => onAdvancingChange(isPlaying)),
        player.addListener('playToEnd', onFileEnd),
      ];
      reportStatus(player.status);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
