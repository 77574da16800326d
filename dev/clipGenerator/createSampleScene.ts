import { createWalkMotion } from './motion/createWalkMotion';
import { transformMotion } from './motion/skeleton';
import { PORTRAIT, type CameraOptions } from './scene/camera';
import { createStrokeScene } from './scene/createStrokeScene';
import { addFigure, getPlayerMotion, removePlayers } from './scene/sceneEffects';
import type { Scene } from './scene/types';
import { SAMPLE_CLIPS, type SampleClip, type SampleClipName } from '../sampleClips/sampleClips';

/** A sample's faults are plain to the eye: this many margins past their thresholds. */
const SAMPLE_FAULT_SEVERITY = 3;

const DINK_CAMERA: CameraOptions = {
  frameSize: PORTRAIT,
  distance: 3.3,
  target: { x: 0, y: 0.9, z: 0.28 },
};
const CAMERAS: Partial<Record<SampleClipName, CameraOptions>> = {
  forehandDriveSide: { distance: 3.5, target: { x: 0, y: 0.95, z: 0.15 } },
  dinkSideBefore: DINK_CAMERA,
  dinkSideAfter: DINK_CAMERA,
  twoPlayers: { distance: 4.2, target: { x: 0, y: 1, z: 1 } },
};

export function createSampleScene(name: SampleClipName): Scene {
  const { setup, durationMs, contactMs, faultIds }: SampleClip = SAMPLE_CLIPS[name];
  const scene = createStrokeScene({
    ...setup,
    durationMs,
    faultIds,
    faultSeverity: SAMPLE_FAULT_SEVERITY,
    contactTimesMs: [contactMs ?? durationMs],
    camera: CAMERAS[name],
  });
  if (name === 'twoPlayers') {
    const partner = createStrokeScene({ contactTimesMs: [10 * durationMs] });
    const partnerMotion = transformMotion(getPlayerMotion(partner), { x: 0.2, z: 2.1 });
    return addFigure(scene, partnerMotion, { outfit: 'lime', paddleHand: 'right' });
  }
  if (name === 'emptyCourt') {
    return removePlayers(scene);
  }
  if (contactMs === null) {
    const walk = transformMotion(createWalkMotion(0.5), { z: -0.6 });
    return addFigure(removePlayers(scene), walk, { outfit: 'coral', paddleHand: 'right' });
  }
  return scene;
}
