import { act, fireEvent, screen } from '@testing-library/react-native';
import { type ComponentProps, Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as reviewPlayerModule from './ReviewPlayer';

import { colors } from '~/theme/colors';
import {
  adjustSlider,
  fireDragGesture,
  getVideoPlayers,
  LAYOUT_SIZE,
  openNewAnalysis,
  pressControl,
} from '~test/app/screenActions';

const { ReviewPlayer } = reviewPlayerModule;
const onRender = jest.fn();

function ProfiledPlayer(props: ComponentProps<typeof ReviewPlayer>) {
  return (
    <Profiler id="player" onRender={onRender}>
      <ReviewPlayer {...props} />
    </Profiler>
  );
}

function getHittingArmPoints(): string {
  const [hittingArm] = screen.UNSAFE_getAllByProps({ color: colors.success, mode: 'lines' });
  return JSON.stringify(hittingArm.props.points.get());
}

beforeEach(async () => {
  jest.spyOn(reviewPlayerModule, 'ReviewPlayer').mockImplementation(ProfiledPlayer);
  await openNewAnalysis();
});

test('the skeleton moves during playback without a React render', async () => {
  await pressControl('Go to ready');
  fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  const [player] = getVideoPlayers();
  const poses = new Set<string>();
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();

  for (let stepIndex = 0; stepIndex < 10; stepIndex += 1) {
    act(() => player.advancePlayback(100));
    poses.add(getHittingArmPoints());
  }

  expect(poses.size).toBe(10);
  expect(onRender).not.toHaveBeenCalled();
});

test('a drag across the clip renders once, when it ends', async () => {
  const [player] = getVideoPlayers();
  const moves = Array.from({ length: 50 }, (_, index) => ({
    state: State.ACTIVE,
    x: 20 + index * 5,
  }));
  player.seekTimesMs.length = 0;
  onRender.mockClear();

  fireGestureHandler(getByGestureTestId('scrubber'), moves);
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(player.seekTimesMs.length).toBeGreaterThanOrEqual(moves.length);
  expect(onRender).toHaveBeenCalledTimes(1);
});

test('the skeleton follows the scrubber', async () => {
  const pointsAtContact = getHittingArmPoints();

  await fireDragGesture('scrubber', LAYOUT_SIZE.width / 2, 0);

  expect(getVideoPlayers()[0].displayedFrameIndex).toBe(0);
  expect(getHittingArmPoints()).not.toBe(pointsAtContact);
});

test('the player opens on the contact frame', () => {
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'At contact' });
});

test.each([
  ['Next frame', 1],
  ['Previous frame', -1],
])('%s moves the video by %d', async (buttonName, expectedOffset) => {
  const [player] = getVideoPlayers();
  const contactIndex = player.displayedFrameIndex;

  await pressControl(buttonName);

  expect(player.displayedFrameIndex).toBe(contactIndex + expectedOffset);
});

test('a screen reader steps through the frames', async () => {
  await adjustSlider('Video position', 'increment');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0.03 s after contact' });
});

test('the speed button reaches quarter speed without starting playback', async () => {
  await pressControl('Speed: normal');
  await pressControl('Speed: half');

  expect(getVideoPlayers()[0]).toMatchObject({ playbackRate: 0.25, playing: false });
});

test('a looping swing outlasts the clip', async () => {
  await pressControl('Loop the swing', 'switch');
  fireEvent.press(screen.getByRole('button', { name: 'Play' }));

  act(() => getVideoPlayers()[0].advancePlayback(10_000));

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('the skeleton can be switched off', async () => {
  await pressControl('Skeleton', 'switch');

  expect(screen.queryByLabelText('Skeleton over your video')).not.toBeOnTheScreen();
});

test('full screen hides the report and keeps the same video player', async () => {
  const [player] = getVideoPlayers();

  await pressControl('Full screen', 'switch');

  expect(screen.queryByRole('heading', { name: 'Fix steps' })).not.toBeOnTheScreen();
  expect(getVideoPlayers()[0]).toBe(player);
});
