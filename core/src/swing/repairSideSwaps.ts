import { getJointPosition } from './jointPath';
import { getJoint, splitIntoSegments, type Segment } from './segments';
import { getDistance } from '../math/geometry';
import type { JointName, PoseFrame, PoseTrack } from '../pose/types';

interface JointGroup {
  /** Parts whose motion reveals a swap. */
  trackedParts: readonly ('shoulder' | 'elbow' | 'wrist' | 'knee' | 'ankle')[];
  /** Matches the names of the joints that are swapped together. */
  namePattern: RegExp;
}

/** The model swaps the arms and the legs independently. */
const JOINT_GROUPS: JointGroup[] = [
  { trackedParts: ['shoulder', 'elbow', 'wrist'], namePattern: /ear|shoulder|elbow|wrist/ },
  { trackedParts: ['knee', 'ankle'], namePattern: /hip|knee|ankle|heel|toe/ },
];

/** Costs are in torso lengths of travel. This one keeps limbs that really cross unswapped. */
const TRANSITION_COST = 0.6;
/** The model is right in most frames, so overruling it has a cost for as long as it lasts. */
const SWAPPED_COST_PER_MS = 0.003;

/** For each frame after the first: the travel that exchanging its sides would add. */
function getExchangeCosts(segment: Segment, group: JointGroup): number[] {
  const costs = segment.frames.map(() => TRANSITION_COST);
  for (const part of group.trackedParts) {
    const [left, right] = ([`left_${part}`, `right_${part}`] as const).map((name) =>
      segment.frames.map((frame) => getJointPosition(segment, frame, name))
    );
    for (let index = 1; index < costs.length; index++) {
      costs[index] +=
        getDistance(left[index - 1], right[index]) +
        getDistance(right[index - 1], left[index]) -
        getDistance(left[index - 1], left[index]) -
        getDistance(right[index - 1], right[index]);
    }
  }
  return costs;
}

/** Viterbi search for the assignment of sides with the least total cost. */
function findSwappedFrames(segment: Segment, group: JointGroup): PoseFrame[] {
  const { frames } = segment;
  const exchangeCosts = getExchangeCosts(segment, group);
  const transitions = [{ entersKept: false, entersSwapped: false }];
  let keptCost = 0;
  let swappedCost = TRANSITION_COST;
  for (let index = 1; index < frames.length; index++) {
    const enterKeptCost = swappedCost + exchangeCosts[index];
    const enterSwappedCost = keptCost + exchangeCosts[index];
    transitions.push({
      entersKept: enterKeptCost < keptCost,
      entersSwapped: enterSwappedCost < swappedCost,
    });
    keptCost = Math.min(keptCost, enterKeptCost);
    swappedCost =
      Math.min(swappedCost, enterSwappedCost) +
      SWAPPED_COST_PER_MS * (frames[index].tMs - frames[index - 1].tMs);
  }

  const swappedFrames: PoseFrame[] = [];
  let isSwapped = swappedCost + TRANSITION_COST < keptCost;
  for (let index = frames.length - 1; index >= 0; index--) {
    if (isSwapped) {
      swappedFrames.push(frames[index]);
    }
    isSwapped = isSwapped ? !transitions[index].entersSwapped : transitions[index].entersKept;
  }
  return swappedFrames;
}

function getOppositeName(name: JointName): JointName {
  return name.replace(/left|right/, (side) => (side === 'left' ? 'right' : 'left')) as JointName;
}

function swapSides(frame: PoseFrame, { namePattern }: JointGroup): PoseFrame {
  const joints = frame.joints.map((joint) =>
    namePattern.test(joint.name)
      ? { ...getJoint(frame, getOppositeName(joint.name)), name: joint.name }
      : joint
  );
  return { ...frame, joints };
}

/** Returns a copy of the track in which left and right stay on the same limbs between frames. */
export function repairSideSwaps(track: PoseTrack): PoseTrack {
  const segments = splitIntoSegments(track);
  const repairs = JOINT_GROUPS.map((group) => ({
    group,
    swappedFrames: new Set(segments.flatMap((segment) => findSwappedFrames(segment, group))),
  }));
  const frames = track.frames.map((frame) =>
    repairs
      .filter(({ swappedFrames }) => swappedFrames.has(frame))
      .reduce((repairedFrame, { group }) => swapSides(repairedFrame, group), frame)
  );
  return { ...track, frames };
}
