import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { StartSound } from './types';
import soundAssetId from '../../../assets/recording_start.wav';

export function createStartSound(): StartSound {
  let player: AudioPlayer | undefined;

  return {
    async play() {
      // The player stands too far away to see the screen, so the silent switch must not mute this.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      if (player) {
        await player.seekTo(0);
      }
      player ??= createAudioPlayer(soundAssetId);
      player.play();
    },
  };
}
