import { JOINT_NAMES, type Joint, type JointName, type PoseFrame } from '@sideon/core/pose/types';

type JointOverrides = Partial<Record<JointName, Partial<Joint>>>;

/** A frame in which only the listed joints are visible, unless they set their own confidence. */
export function createPoseFrame(overrides: JointOverrides, tMs = 0): PoseFrame {
  const joints = JOINT_NAMES.map((name) => ({
    name,
    x: 0,
    y: 0,
    confidence: name in overrides ? 1 : 0,
    heatmapPeak: 1,
    world: { x: 0, y: 0, z: 0 },
    ...overrides[name],
  }));
  return { frameIndex: 0, tMs, joints, region: null, isRefined: false };
}
