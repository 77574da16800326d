import { HANDS, type Hand } from '@sideon/core/catalog/types';
import { clamp } from '@sideon/core/math/arithmetic';
import { interpolatePoints } from '@sideon/core/math/geometry';
import type { Point3D } from '@sideon/core/pose/types';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { createSkeleton } from '../clipGenerator/motion/skeleton';
import { getFaceJoints } from '../clipGenerator/motion/solveSkeleton';
import type { Motion, Skeleton } from '../clipGenerator/motion/types';
import {
  addScaled,
  addVectors,
  getCrossProduct,
  getDirection,
  orthogonalizeVector,
  UP,
} from '../clipGenerator/vector';

/** Height in metres of the toe joint of a foot that stands on the floor. */
const TOE_HEIGHT = 0.035;
const ANKLE_TO_SOLE = 0.055;
const SOLE_TO_HEEL = 0.05;

const recordingSchema = z.object({
  stroke: z.enum(['forehand', 'backhand', 'forehand_volley', 'backhand_volley', 'serve', 'smash']),
  player: z.string(),
  skillLevel: z.enum(['high_performance', 'regular']),
  fps: z.number(),
  inferredSwingFrameIndices: z.array(z.number()),
  jointNames: z.array(z.string()),
  frames: z.array(z.array(z.tuple([z.number(), z.number(), z.number()]))),
});

type RecordingFile = z.infer<typeof recordingSchema>;
type SourceJoints = Record<string, Point3D>;

export interface MocapRecording extends Pick<RecordingFile, 'stroke' | 'player' | 'skillLevel'> {
  durationMs: number;
  /** Peaks of the right wrist's speed toward the net. */
  swingTimesMs: number[];
  motion: Motion;
}

/** Reads one Tennis-MoCap file. Its axes are the clip generator's, and every player is right-handed. */
export function readMocapRecording(filePath: string): MocapRecording {
  const file = recordingSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  const { stroke, player, skillLevel, fps, jointNames, frames } = file;
  const toeIndex = jointNames.indexOf('left_toe');
  const floorHeight = Math.min(...frames.map((frame) => frame[toeIndex][1])) - TOE_HEIGHT;
  const skeletons = frames.map((frame) =>
    toSkeleton(
      Object.fromEntries(
        frame.map(([x, y, z], index) => [jointNames[index], { x, y: y - floorHeight, z }])
      )
    )
  );

  return {
    stroke,
    player,
    skillLevel,
    durationMs: (frames.length * 1000) / fps,
    swingTimesMs: file.inferredSwingFrameIndices.map((frameIndex) => (frameIndex * 1000) / fps),
    motion(tMs) {
      const position = clamp((tMs * fps) / 1000, 0, skeletons.length - 1);
      const [before, after] = [skeletons[Math.floor(position)], skeletons[Math.ceil(position)]];
      return createSkeleton((name) => interpolatePoints(before[name], after[name], position % 1));
    },
  };
}

/** The source has no face and no heels, so they are placed from the neighbouring joints. */
function toSkeleton(joints: SourceJoints): Skeleton {
  const headUp = getDirection(joints.head, joints.head_top);
  const chestFacing = getCrossProduct(
    getDirection(joints.right_shoulder, joints.left_shoulder),
    UP
  );
  const headFacing = orthogonalizeVector(addVectors(chestFacing, { x: 0, y: 0, z: 1.2 }), headUp);
  const completeJoints: Partial<SourceJoints> = {
    ...joints,
    ...getFaceJoints(joints.head, headUp, headFacing),
    ...Object.fromEntries(HANDS.map((side) => [`${side}_heel`, getHeel(joints, side)])),
  };
  return createSkeleton((name) => completeJoints[name]!);
}

function getHeel(joints: SourceJoints, side: Hand): Point3D {
  const ankle = joints[`${side}_ankle`];
  const sole = addScaled(ankle, [getDirection(joints[`${side}_knee`], ankle), ANKLE_TO_SOLE]);
  return addScaled(sole, [getDirection(joints[`${side}_toe`], sole), SOLE_TO_HEEL]);
}
