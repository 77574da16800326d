import { useFocusEffect } from '@react-navigation/native';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useCallback, useEffect, useLayoutEffect, useMemo } from 'react';
import {
  type DerivedValue,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useAppContext } from '~/contexts/AppContext';
import { createPlayback } from '~/services/playback/createPlayback';
import { createPlayerAdapter } from '~/services/playback/createPlayerAdapter';
import { getClockTimeMs } from '~/services/playback/playbackClock';
import type { PlaybackClock, PlaybackControls, PlaybackState } from '~/services/playback/types';

/** For a clip whose frame times are not known yet: playback may then rest at any time. */
export const NO_FRAME_TIMES: number[] = [];

/** What is drawn now reaches the screen one or two refreshes later, when the video has moved on. */
const DISPLAY_LATENCY_MS = 25;

export interface VideoPlayback extends PlaybackState {
  videoPlayer: VideoPlayer;
  controls: PlaybackControls;
  /** Time of the displayed frame. It changes on the UI thread without a React render. */
  positionMs: DerivedValue<number>;
}

/** The arguments must be stable; to play something else, mount the caller with another key. */
export function usePlayback(
  videoUri: string,
  frameTimesMs: number[],
  initialTimeMs: number
): VideoPlayback {
  const { appLifecycle } = useAppContext().services;
  const videoPlayer = useVideoPlayer(videoUri);
  const clock = useSharedValue<PlaybackClock>({
    mediaTimeMs: initialTimeMs,
    receivedAtMs: 0,
    rate: 0,
  });
  const { controls, store, connect } = useMemo(
    () =>
      createPlayback({
        adapter: createPlayerAdapter(videoPlayer),
        frameTimesMs,
        initialTimeMs,
        onClockChange: (nextClock) => clock.set(nextClock),
      }),
    [videoPlayer, frameTimesMs, initialTimeMs, clock]
  );
  const state = useStore(store);

  // A layout effect is cleaned up before useVideoPlayer releases the native player.
  useLayoutEffect(connect, [connect]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = appLifecycle.subscribe((isActive) => {
        if (!isActive) {
          controls.pause();
        }
      });
      return () => {
        unsubscribe();
        controls.pause();
      };
    }, [appLifecycle, controls])
  );

  const displayedAtMs = useSharedValue(0);
  const frameCallback = useFrameCallback(
    () => displayedAtMs.set(Date.now() + DISPLAY_LATENCY_MS),
    false
  );
  useEffect(() => frameCallback.setActive(state.isPlaying), [frameCallback, state.isPlaying]);
  const positionMs = useDerivedValue(() => getClockTimeMs(clock.get(), displayedAtMs.get()));

  return { ...state, videoPlayer, controls, positionMs };
}
