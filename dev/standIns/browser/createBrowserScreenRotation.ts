import type { ScreenRotation } from '~/services/camera/types';

/** A page cannot lock its orientation, and the browser keeps the camera stream upright itself. */
export function createBrowserScreenRotation(): ScreenRotation {
  return { allowRotation: () => () => undefined };
}
