import type { VideoPlayer } from 'expo-video';

import { createPlayback } from './createPlayback';
import { createPlayerAdapter } from './createPlayerAdapter';

import { FakeVideoPlayer } from '~test/fakes/FakeVideoPlayer';

const FRAME_TIMES_MS = Array.from({ length: 300 }, (_, index) => Math.floor((index * 1000) / 30));
const RANGE = { startMs: 1_000, endMs: 2_000 };

function createTestPlayback(status = 'readyToPlay') {
  const player = new FakeVideoPlayer('file:///video.mp4');
  player.status = status;
  const { controls, store, connect } = createPlayback({
    adapter: createPlayerAdapter(player as unknown as VideoPlayer),
    frameTimesMs: FRAME_TIMES_MS,
    initialTimeMs: 1_500,
    onClockChange: () => {},
  });
  return { player, controls, store, disconnect: connect() };
}

beforeEach(() => jest.useFakeTimers());

test('the initial frame is shown once the video has loaded', () => {
  const { player } = createTestPlayback('loading');
  expect(player.seekTimesMs).toEqual([]);

  player.setStatus('readyToPlay');

  expect(player.displayedFrameIndex).toBe(45);
});

test('a play request made while loading starts once the video has loaded', () => {
  const { player, controls } = createTestPlayback('loading');
  controls.play(RANGE, false);

  player.setStatus('readyToPlay');

  expect(player.playing).toBe(true);
});

test('a load error is published', () => {
  const { player, store } = createTestPlayback('loading');

  player.setStatus('error');

  expect(store.getState().loadStatus).toBe('failed');
});

test('the clock advances between time updates at the playback rate', () => {
  const { controls } = createTestPlayback();
  controls.setRate(0.5);
  controls.play(RANGE, false);

  jest.advanceTimersByTime(80);

  expect(controls.getTimeMs()).toBe(1_540);
});

test('the clock stops while the video buffers', () => {
  const { player, controls } = createTestPlayback();
  controls.play(RANGE, false);

  player.emit('playingChange', { isPlaying: false });
  jest.advanceTimersByTime(1_000);

  expect(controls.getTimeMs()).toBe(1_500);
});

test('a pause puts the video and the clock on the same frame', () => {
  const { player, controls } = createTestPlayback();
  controls.play(RANGE, false);
  jest.advanceTimersByTime(75);

  controls.pause();

  expect(controls.getTimeMs()).toBe(FRAME_TIMES_MS[47]);
  expect(player.displayedFrameIndex).toBe(47);
});

test('playback stops on the last frame of the range', () => {
  const { player, controls, store } = createTestPlayback();
  controls.play(RANGE, false);

  player.advancePlayback(1_000);

  expect(store.getState()).toMatchObject({ isPlaying: false, pausedAtMs: 2_000 });
  expect(player).toMatchObject({ playing: false, displayedFrameIndex: 60 });
});

test('playing from the end of the range restarts it', () => {
  const { player, controls } = createTestPlayback();
  controls.seek(RANGE.endMs);

  controls.play(RANGE, false);

  expect(player.displayedFrameIndex).toBe(30);
});

test('a loop returns to the start of the range and keeps playing', () => {
  const { player, controls } = createTestPlayback();
  controls.play(RANGE, true);

  player.advancePlayback(700);

  expect(player.playing).toBe(true);
  expect(controls.getTimeMs()).toBeGreaterThan(RANGE.startMs);
  expect(controls.getTimeMs()).toBeLessThan(1_250);
});

test('a loop restarts a player that stopped at the end of the file', () => {
  const { player, controls } = createTestPlayback();
  controls.play(RANGE, true);

  player.pause();
  player.emit('playToEnd');

  expect(player).toMatchObject({ playing: true, displayedFrameIndex: 30 });
});

test('a time update from before a seek does not move the clock', () => {
  const { player, controls } = createTestPlayback();
  controls.seek(RANGE.endMs);
  controls.play(RANGE, true);

  player.emit('timeUpdate', { currentTime: 1.99 });

  expect(controls.getTimeMs()).toBe(RANGE.startMs);
});

test('a drag seeks once for each frame that it reaches', () => {
  const { player, controls } = createTestPlayback();
  player.seekTimesMs.length = 0;

  [3_000, 3_004, 3_009, 3_030].forEach(controls.scrub);

  expect(player.seekTimesMs).toHaveLength(2);
});

test('a drag ends on its frame even when scrubbing mode dropped the seek', () => {
  const { player, controls } = createTestPlayback();
  controls.scrub(3_000);
  controls.seek(5_000);

  controls.scrub(3_000);
  controls.seek(3_000);

  expect(player.displayedFrameIndex).toBe(90);
});

test('the video plays after a drag', () => {
  const { player, controls } = createTestPlayback();
  controls.scrub(1_200);
  controls.seek(1_200);

  controls.play(RANGE, false);

  expect(player.playing).toBe(true);
});

test('the player is not touched after the disconnection', () => {
  const { player, controls, disconnect } = createTestPlayback();
  controls.play(RANGE, true);
  disconnect();
  player.seekTimesMs.length = 0;

  jest.advanceTimersByTime(5_000);
  controls.seek(1_200);

  expect(player.seekTimesMs).toEqual([]);
});
