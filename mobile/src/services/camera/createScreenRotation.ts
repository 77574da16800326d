import {
  Orientation,
  OrientationLock,
  getOrientationAsync,
  lockAsync,
} from 'expo-screen-orientation';
import { Platform } from 'react-native';

import type { ScreenRotation } from './types';

import { logError } from '~/utils/logError';

const POLL_INTERVAL_MS = 250;

function lockOrientation(lock: OrientationLock): void {
  lockAsync(lock).catch((error) => logError(`Orientation lock ${lock} failed.`, error));
}

/** Polls, because the library's listener follows the window size and misses a half turn. */
function watchOrientation(onChange: () => void): () => void {
  let lastOrientation = Orientation.PORTRAIT_UP;

  async function pollOrientation(): Promise<void> {
    const orientation = await getOrientationAsync();
    if (orientation !== lastOrientation) {
      lastOrientation = orientation;
      onChange();
    }
  }

  const timer = setInterval(() => {
    pollOrientation().catch((error) => logError('Reading the orientation failed.', error));
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function createScreenRotation(): ScreenRotation {
  return {
    allowRotation(onRemountNeeded) {
      if (Platform.OS === 'ios') {
        // The camera takes the video's orientation from the accelerometer. ALL includes upside
        // down, which a phone with a notch rejects.
        lockOrientation(OrientationLock.DEFAULT);
        return () => lockOrientation(OrientationLock.PORTRAIT_UP);
      }

      // The video takes the screen's rotation at the moment the camera mounts. Only ALL follows the
      // sensor while auto-rotate is off.
      lockOrientation(OrientationLock.ALL);
      const stopWatching = watchOrientation(onRemountNeeded);
      return () => {
        stopWatching();
        lockOrientation(OrientationLock.PORTRAIT_UP);
      };
    },
  };
}
