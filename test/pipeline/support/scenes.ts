import {
  createStrokeScene,
  type StrokeScene,
  type StrokeSceneOptions,
} from '~dev/clipGenerator/scene/createStrokeScene';

export const CONTACT_MS = 1300;
export const LONG_BACKSWING = 'forehand_drive_long_backswing';

/** The shortest clip that holds every phase of a swing. */
export function createShortScene(options: StrokeSceneOptions = {}): StrokeScene {
  return createStrokeScene({ contactTimesMs: [CONTACT_MS], durationMs: 2100, ...options });
}

/** A forehand drive whose one fault is LONG_BACKSWING, so that hiding everything fails a test. */
export function createFaultyScene(options: StrokeSceneOptions = {}): StrokeScene {
  return createShortScene({ faultIds: [LONG_BACKSWING], faultSeverity: 3, ...options });
}
