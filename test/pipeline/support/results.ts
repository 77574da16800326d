import type { PoseTrack } from '@sideon/core/pose/types';
import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import type { SetupMismatch, StrokeAnalysis } from '@sideon/core/stroke/types';

import { projectPoint } from '~dev/clipGenerator/scene/camera';
import type { Scene } from '~dev/clipGenerator/scene/types';

export const CONTACT_TOLERANCE_MS = 100;

/** A tracked hip farther than this from the player's true hip belongs to someone else. */
const MAX_HIP_ERROR_METERS = 0.3;

export function getContactErrorMs({ stroke }: StrokeAnalysis, trueContactMs: number): number {
  return Math.abs(stroke.swing.contactMs - trueContactMs);
}

/** A contradicted setup is reported with the reading, or as the error when nothing can be read. */
export async function getSetupMismatch(
  analysis: Promise<StrokeAnalysis>
): Promise<SetupMismatch | null> {
  try {
    return (await analysis).stroke.setupMismatch;
  } catch (error) {
    if (error instanceof AnalysisError && error.details.setupMismatch) {
      return error.details.setupMismatch;
    }
    throw error;
  }
}

/** Times of the frames whose skeleton is drawn on someone other than the scene's player. */
export function listMisplacedFrameTimes({ frames }: PoseTrack, scene: Scene): number[] {
  return frames
    .filter(({ tMs, joints }) => {
      const hip = joints.find(({ name }) => name === 'right_hip');
      if (!hip) {
        return false;
      }
      const { camera, figures } = scene.getFrame(tMs);
      const trueHip = projectPoint(camera, figures[0].skeleton.right_hip);
      const { width, height } = camera.frameSize;
      const errorPx = Math.hypot(hip.x * width - trueHip.x, hip.y * height - trueHip.y);
      return (errorPx * trueHip.z) / camera.focalLengthPx > MAX_HIP_ERROR_METERS;
    })
    .map(({ tMs }) => tMs);
}
