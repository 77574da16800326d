import { getCachedClip } from './renderClip';
import { LANDSCAPE } from './scene/camera';
import { createStrokeScene } from './scene/createStrokeScene';

const FIRST_CONTACT_MS = 1500;
const SWING_INTERVAL_MS = 5000;

/**
 * Returns the path of a cached 30 fps clip of a right-handed forehand drive from the side, with
 * contact at 1.5 s and every 5 s after it. Rendering time grows with durationMs and frameSize.
 */
export function getLongRecording(durationMs: number, frameSize = LANDSCAPE): Promise<string> {
  const contactTimesMs = Array.from(
    { length: Math.ceil(durationMs / SWING_INTERVAL_MS) },
    (_, swingIndex) => FIRST_CONTACT_MS + swingIndex * SWING_INTERVAL_MS
  );
  const scene = createStrokeScene({ durationMs, contactTimesMs, camera: { frameSize } });
  return getCachedClip(`recording_${durationMs}ms`, scene);
}
