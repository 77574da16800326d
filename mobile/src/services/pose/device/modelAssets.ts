import heavyAssetId from '@mediapipe/pose/pose_landmark_heavy.tflite';
import liteAssetId from '@mediapipe/pose/pose_landmark_lite.tflite';
import detectorAssetId from '@mediapipe/pose/pose_solution_packed_assets.data';

import type { ModelName } from '../types';

/** The package's ".data" file is the detector: one plain TensorFlow Lite model. */
export const MODEL_ASSET_IDS: Record<ModelName, number> = {
  detector: detectorAssetId,
  lite: liteAssetId,
  heavy: heavyAssetId,
};
