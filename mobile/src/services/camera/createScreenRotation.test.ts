import {
  Orientation,
  OrientationLock,
  getOrientationAsync,
  lockAsync,
} from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { createScreenRotation } from './createScreenRotation';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
  lockAsync: jest.fn(async () => {}),
}));

const isAndroid = Platform.OS === 'android';

async function rotateTo(orientation: Orientation) {
  jest.mocked(getOrientationAsync).mockResolvedValue(orientation);
  await jest.advanceTimersByTimeAsync(1_000);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
});

test('follows the sensor on Android, and avoids the lock that iOS rejects', () => {
  createScreenRotation().allowRotation(jest.fn());

  expect(lockAsync).toHaveBeenLastCalledWith(
    isAndroid ? OrientationLock.ALL : OrientationLock.DEFAULT
  );
});

test('asks Android to remount after each rotation, a half turn included', async () => {
  const onRemountNeeded = jest.fn();
  createScreenRotation().allowRotation(onRemountNeeded);

  await rotateTo(Orientation.PORTRAIT_UP);
  await rotateTo(Orientation.LANDSCAPE_LEFT);
  await rotateTo(Orientation.LANDSCAPE_RIGHT);

  expect(onRemountNeeded).toHaveBeenCalledTimes(isAndroid ? 2 : 0);
});

test('restores portrait and stops watching', () => {
  const restorePortrait = createScreenRotation().allowRotation(jest.fn());

  restorePortrait();

  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
  expect(jest.getTimerCount()).toBe(0);
});
