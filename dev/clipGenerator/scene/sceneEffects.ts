import type { Figure, Scene, SceneFrame } from './types';
import type { Motion } from '../motion/types';

/** Returns a scene in which `getChanges` overrides parts of each frame. */
export function overrideFrames(
  scene: Scene,
  getChanges: (frame: SceneFrame, tMs: number) => Partial<SceneFrame>
): Scene {
  return {
    durationMs: scene.durationMs,
    getFrame(tMs) {
      const frame = scene.getFrame(tMs);
      return { ...frame, ...getChanges(frame, tMs) };
    },
  };
}

export function addFigure(
  scene: Scene,
  motion: Motion,
  appearance: Omit<Figure, 'skeleton'>
): Scene {
  return overrideFrames(scene, ({ figures }, tMs) => ({
    figures: [...figures, { ...appearance, skeleton: motion(tMs) }],
  }));
}

/** Returns the scene's court and camera with nobody on it. */
export function removePlayers(scene: Scene): Scene {
  return overrideFrames(scene, () => ({ figures: [], ball: null }));
}

/** Returns the motion of a scene's player. */
export function getPlayerMotion(scene: Scene): Motion {
  return (tMs) => scene.getFrame(tMs).figures[0].skeleton;
}
