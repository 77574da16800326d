import type { VideoPlayer } from 'expo-video';

import { createPlayerAdapter } from './createPlayerAdapter';

import { FakeVideoPlayer } from '~test/fakes/FakeVideoPlayer';

function createTestAdapter() {
  const player = new FakeVideoPlayer('file:///video.mp4');
  const adapter = createPlayerAdapter(player as unknown as VideoPlayer);
  const listeners = {
    onReady: jest.fn(),
    onError: jest.fn(),
    onTimeUpdate: jest.fn(),
    onAdvancingChange: jest.fn(),
    onFileEnd: jest.fn(),
  };
  return { player, adapter, listeners, disconnect: adapter.connect(listeners) };
}

test.each([
  ['down', Math.floor],
  ['to the nearest', Math.round],
])('a seek to a frame time rounded %s displays exactly that frame', (_name, roundTime) => {
  const { player, adapter } = createTestAdapter();
  const frameIndices = Array.from({ length: 600 }, (_, index) => index);

  const displayedIndices = frameIndices.map((index) => {
    adapter.seekToFrame(roundTime((index * 1000) / 30));
    return player.displayedFrameIndex;
  });

  expect(displayedIndices).toEqual(frameIndices);
});

test('changing the rate leaves a paused video paused', () => {
  const { player, adapter } = createTestAdapter();

  adapter.setRate(0.25, false);

  expect(player).toMatchObject({ playbackRate: 0.25, playing: false });
});

test('time updates are requested only while playing', () => {
  const { player, adapter } = createTestAdapter();

  adapter.play();
  expect(player.timeUpdateEventInterval).toBe(0.1);

  adapter.pause();
  expect(player.timeUpdateEventInterval).toBe(0);
});

test('the video is muted and leaves other audio playing', () => {
  expect(createTestAdapter().player).toMatchObject({
    muted: true,
    audioMixingMode: 'mixWithOthers',
  });
});

test('a player that was ready before the connection is reported as ready', () => {
  expect(createTestAdapter().listeners.onReady).toHaveBeenCalledTimes(1);
});

test('no event arrives after the disconnection', () => {
  const { player, listeners, disconnect } = createTestAdapter();

  disconnect();
  player.setStatus('error');

  expect(listeners.onError).not.toHaveBeenCalled();
});
