import { subtractPoints } from '@sideon/core/math/geometry';
import {
  JOINT_NAMES,
  type PoseExtractor,
  type PoseFrame,
  type PoseTrack,
  type Region,
  type TimeRange,
  type TrackedJoint,
} from '@sideon/core/pose/types';

import { createRandom, type Random } from './createRandom';
import { getHipCenter } from './motion/skeleton';
import type { Skeleton } from './motion/types';
import { projectPoint, toCameraAxes } from './scene/camera';
import type { Camera, Scene } from './scene/types';
import { addVectors } from './vector';

const VISIBLE_CONFIDENCE = 0.99;
/** Side in metres of a square crop that contains a person with a raised arm. */
const REGION_SIDE_LENGTH = 2.4;

export interface PoseTrackOptions {
  fps?: number;
  /** Standard deviation of the error added to each coordinate of each joint, in metres. */
  noiseMeters?: number;
  seed?: number;
  /** Defaults to the whole scene. */
  window?: TimeRange;
}

/** Returns the track that a perfect pose model would extract for the scene's player. */
export function createPoseTrack(scene: Scene, options: PoseTrackOptions = {}): PoseTrack {
  const { fps = 30, noiseMeters = 0, seed = 1 } = options;
  const { window = { startMs: 0, endMs: scene.durationMs } } = options;
  const random = createRandom(seed);
  const frames = listFrameTimes(scene.durationMs, fps)
    .map(Math.round)
    .filter((tMs) => tMs >= window.startMs && tMs <= window.endMs)
    .map((tMs, frameIndex): PoseFrame => {
      const { camera, figures } = scene.getFrame(tMs);
      const skeleton = figures.at(0)?.skeleton;
      return {
        frameIndex,
        tMs,
        joints: skeleton ? projectJoints(skeleton, camera, random, noiseMeters) : [],
        region: skeleton ? getRegion(skeleton, camera) : null,
        isRefined: false,
      };
    });
  return { frameSize: scene.getFrame(0).camera.frameSize, frames };
}

/** A PoseExtractor that returns createPoseTrack's joints, for tests that need no video. */
export function createSceneExtractor(scene: Scene, options: PoseTrackOptions = {}): PoseExtractor {
  return {
    extractPoseFrames: async (window) => createPoseTrack(scene, { ...options, window }),
    refinePoseFrames: async (track, { startMs, endMs }) => ({
      ...track,
      frames: track.frames.map((frame) =>
        frame.tMs >= startMs && frame.tMs <= endMs ? { ...frame, isRefined: true } : frame
      ),
    }),
  };
}

export function listFrameTimes(durationMs: number, fps: number): number[] {
  const length = Math.round((durationMs * fps) / 1000);
  return Array.from({ length }, (_, frameIndex) => (frameIndex * 1000) / fps);
}

function projectJoints(
  skeleton: Skeleton,
  camera: Camera,
  random: Random,
  noiseMeters: number
): TrackedJoint[] {
  const hipCenter = getHipCenter(skeleton);
  return JOINT_NAMES.map((name) => {
    const position = addVectors(skeleton[name], {
      x: random.getGaussian(noiseMeters),
      y: random.getGaussian(noiseMeters),
      z: random.getGaussian(noiseMeters),
    });
    const pixel = projectPoint(camera, position);
    const x = pixel.x / camera.frameSize.width;
    const y = pixel.y / camera.frameSize.height;
    const confidence = x >= 0 && x <= 1 && y >= 0 && y <= 1 ? VISIBLE_CONFIDENCE : 0;
    const world = toCameraAxes(camera, subtractPoints(position, hipCenter));
    return { name, x, y, confidence, heatmapPeak: confidence, world };
  });
}

function getRegion(skeleton: Skeleton, camera: Camera): Region {
  const { x, y, z } = projectPoint(camera, getHipCenter(skeleton));
  const sideLength = (REGION_SIDE_LENGTH * camera.focalLengthPx) / z;
  return { centerX: x, centerY: y, sideLength, rotationRad: 0 };
}
