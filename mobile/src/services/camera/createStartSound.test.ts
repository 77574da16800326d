import { setAudioModeAsync } from 'expo-audio';

import { createStartSound } from './createStartSound';

const mockPlayer = { isAtEnd: false, audiblePlayCount: 0 };

jest.mock('../../../assets/recording_start.wav', () => 1);
// The library does not rewind a player that has finished.
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: () => {
    Object.assign(mockPlayer, { isAtEnd: false, audiblePlayCount: 0 });
    return {
      async seekTo() {
        mockPlayer.isAtEnd = false;
      },
      play() {
        mockPlayer.audiblePlayCount += mockPlayer.isAtEnd ? 0 : 1;
        mockPlayer.isAtEnd = true;
      },
    };
  },
}));

test('sounds for every recording', async () => {
  const sound = createStartSound();

  await sound.play();
  await sound.play();

  expect(mockPlayer.audiblePlayCount).toBe(2);
});

test('sounds in silent mode without stopping other audio', async () => {
  await createStartSound().play();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});
