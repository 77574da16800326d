import type {
  Point3D,
  PoseFrame,
  PoseTrack,
  TimeRange,
  TrackedJoint,
} from '@sideon/core/pose/types';

const WHOLE_TRACK: TimeRange = { startMs: -Infinity, endMs: Infinity };

function editFrames(
  track: PoseTrack,
  { startMs, endMs }: TimeRange,
  getJoints: (frame: PoseFrame) => TrackedJoint[]
): PoseTrack {
  const frames = track.frames.map((frame) =>
    frame.tMs >= startMs && frame.tMs <= endMs ? { ...frame, joints: getJoints(frame) } : frame
  );
  return { ...track, frames };
}

/** Overrides fields of the joints whose names match, in the frames of the range. */
export function editJoints(
  track: PoseTrack,
  namePattern: RegExp,
  changes: Partial<TrackedJoint>,
  range = WHOLE_TRACK
): PoseTrack {
  return editFrames(track, range, ({ joints }) =>
    joints.map((joint) => (namePattern.test(joint.name) ? { ...joint, ...changes } : joint))
  );
}

/** Overrides coordinates of the 3D output for the joints whose names match. */
export function editWorldPositions(
  track: PoseTrack,
  namePattern: RegExp,
  getChanges: (world: Point3D, tMs: number) => Partial<Point3D>
): PoseTrack {
  return editFrames(track, WHOLE_TRACK, ({ joints, tMs }) =>
    joints.map((joint) =>
      namePattern.test(joint.name)
        ? { ...joint, world: { ...joint.world, ...getChanges(joint.world, tMs) } }
        : joint
    )
  );
}

/** Exchanges the left and right joints whose names match, as the model does by mistake. */
export function swapJoints(track: PoseTrack, namePattern: RegExp, range: TimeRange): PoseTrack {
  return editFrames(track, range, ({ joints }) =>
    joints.map((joint) => {
      const part = joint.name.replace(/left|right/, '');
      const opposite = joints.find(({ name }) => name !== joint.name && name.endsWith(part));
      return opposite && namePattern.test(joint.name) ? { ...opposite, name: joint.name } : joint;
    })
  );
}

export function removePlayer(track: PoseTrack, range: TimeRange): PoseTrack {
  return editFrames(track, range, () => []);
}
