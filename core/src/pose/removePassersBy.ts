import type { Pose } from './estimatePose';
import { createIdentity, getIdentityDistance, matchesIdentity } from './identity';
import type { SurveyedFrame } from './surveyFrames';
import { findMinimum } from '../math/arithmetic';

/** A slow walk. A player stops or turns back at some point of a stroke. */
const MIN_WALKING_METERS_PER_SECOND = 0.5;
/** Someone much smaller than a walker is an opponent or a bystander, and the walker the player. */
const MIN_PLAYER_SIZE_FRACTION = 0.5;

interface Position {
  tMs: number;
  /** From the left edge of the frame, at the person's distance from the camera. */
  xMeters: number;
}

/** Returns where the person is in each surveyed frame that shows them. */
function listPositions(person: Pose, frames: SurveyedFrame[]): Position[] {
  const identity = createIdentity(person);
  return frames.flatMap(({ tMs, people }) => {
    const match = findMinimum(people, (pose) => getIdentityDistance(pose, identity));
    return match && matchesIdentity(match, identity)
      ? [{ tMs, xMeters: match.region.centerX / person.pixelsPerMeter }]
      : [];
  });
}

function isWalkingOneWay(positions: Position[]): boolean {
  const velocities = positions.slice(1).map(({ tMs, xMeters }, index) => {
    const previous = positions[index];
    return ((xMeters - previous.xMeters) * 1000) / (tMs - previous.tMs);
  });
  return (
    velocities.every((velocity) => velocity >= MIN_WALKING_METERS_PER_SECOND) ||
    velocities.every((velocity) => velocity <= -MIN_WALKING_METERS_PER_SECOND)
  );
}

/** True for someone who enters or leaves the view, and is never seen to stop or turn. */
function isTransient(person: Pose, frames: SurveyedFrame[]): boolean {
  const positions = listPositions(person, frames);
  return positions.length < frames.length && isWalkingOneWay(positions);
}

/** Removes the people who cross the view while someone who could be the player stays in it. */
export function removePassersBy(frames: SurveyedFrame[]): SurveyedFrame[] {
  const stationaryPeople = frames
    .flatMap(({ people }) => people)
    .filter((person) => !isTransient(person, frames));
  const largestStayingSize = Math.max(0, ...stationaryPeople.map((pose) => pose.pixelsPerMeter));
  return frames.map((frame) => ({
    ...frame,
    people: frame.people.filter(
      (person) =>
        stationaryPeople.includes(person) ||
        largestStayingSize < person.pixelsPerMeter * MIN_PLAYER_SIZE_FRACTION
    ),
  }));
}
