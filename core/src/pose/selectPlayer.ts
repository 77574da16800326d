import { findMinimum, getCentroid, sum } from './arithmetic';
import type { Pose } from './estimatePose';
import { findPeople, findPeopleInTiles, mergePeople } from './findPeople';
import { mapFrames } from './frameStreams';
import { truncateFrameTime } from './frameTimes';
import { createIdentity, getIdentityDistance, matchesIdentity } from './identity';
import type { FrameSource, InferenceFrame } from './inference';
import { createTile, getTileSideLengths } from './tiles';
import type { Box, PlayerPoint, Point, Size } from './types';
import { AnalysisError } from '../stroke/AnalysisError';

/** A player who is in 70% of the window is in several of this many evenly spaced frames. */
const SURVEY_FRAME_COUNT = 5;
/** A second person of at least this relative size could as well be the player. */
const MIN_RIVAL_SIZE_FRACTION = 0.8;
/** The joints end at the ears and wrists, so a box needs this margin, in box heights. */
const BOX_MARGIN = 0.1;

/** The frame and the pose from which tracking starts. */
export interface PlayerSeed {
  frameIndex: number;
  frameSize: Size;
  pose: Pose;
  /** True when someone else in the window has the player's size and clothes. */
  hasLookAlike: boolean;
}

/** One surveyed frame: its most likely player, and everyone else. */
interface Sighting extends Omit<PlayerSeed, 'hasLookAlike'> {
  others: Pose[];
}

function getSurveyFrameIndices(timesMs: number[], playerPoint: PlayerPoint | null): number[] {
  const pointFrameIndex = timesMs.findIndex(
    (timeMs) => truncateFrameTime(timeMs) >= (playerPoint?.tMs ?? Infinity)
  );
  if (pointFrameIndex >= 0) {
    return [pointFrameIndex];
  }
  const indices = Array.from({ length: SURVEY_FRAME_COUNT }, (_, index) =>
    Math.floor((index * timesMs.length) / SURVEY_FRAME_COUNT)
  );
  return [...new Set(indices)];
}

function getBoundingBox({ joints }: Pose, frameSize: Size): Box {
  const xs = joints.map(({ x }) => x);
  const ys = joints.map(({ y }) => y);
  const marginY = (Math.max(...ys) - Math.min(...ys)) * BOX_MARGIN;
  const marginX = (marginY * frameSize.height) / frameSize.width;
  const x = Math.max(0, Math.min(...xs) - marginX);
  const y = Math.max(0, Math.min(...ys) - marginY);
  return {
    x,
    y,
    width: Math.min(1, Math.max(...xs) + marginX) - x,
    height: Math.min(1, Math.max(...ys) + marginY) - y,
  };
}

/** Returns the distance in pixels from the point to the nearest joint or the body's centre. */
function getDistanceToBody(point: Point, { joints }: Pose, { width, height }: Size): number {
  return Math.min(
    ...[...joints, getCentroid(joints)].map(({ x, y }) =>
      Math.hypot((x - point.x) * width, (y - point.y) * height)
    )
  );
}

/** Returns the person nearest to the point first. The point is in fractions of the frame. */
async function findPeopleAround(frame: InferenceFrame, point: Point): Promise<Pose[]> {
  const center = { x: point.x * frame.width, y: point.y * frame.height };
  const tiles = getTileSideLengths(frame).map((sideLength) => createTile(center, sideLength));
  const people = await Promise.all([findPeopleInTiles(frame, tiles), findPeople(frame)]);
  return mergePeople(people.flat()).sort(
    (a, b) => getDistanceToBody(point, a, frame) - getDistanceToBody(point, b, frame)
  );
}

async function surveyFrames(
  source: FrameSource,
  timesMs: number[],
  playerPoint: PlayerPoint | null
): Promise<Sighting[]> {
  const frameIndices = getSurveyFrameIndices(timesMs, playerPoint);
  const surveyTimesMs = frameIndices.map((frameIndex) => timesMs[frameIndex]);
  const sightings = await mapFrames(source, surveyTimesMs, async (frame, index) => {
    const [pose, ...others] = await (playerPoint
      ? findPeopleAround(frame, playerPoint)
      : findPeople(frame));
    const frameSize = { width: frame.width, height: frame.height };
    return pose ? { frameIndex: frameIndices[index], frameSize, pose, others } : null;
  });
  return sightings.filter((sighting) => sighting !== null);
}

function getRivals({ pose, others }: Sighting): Pose[] {
  return others.filter(
    ({ pixelsPerMeter }) => pixelsPerMeter >= pose.pixelsPerMeter * MIN_RIVAL_SIZE_FRACTION
  );
}

function assertSinglePlayer(sightings: Sighting[], timesMs: number[]): void {
  const contestedSightings = sightings.filter((sighting) => getRivals(sighting).length > 0);
  if (contestedSightings.length <= sightings.length / 2) {
    return;
  }
  const [sighting] = contestedSightings;
  const { frameIndex, frameSize, pose } = sighting;
  const playerCandidates = {
    tMs: truncateFrameTime(timesMs[frameIndex]),
    boxes: [pose, ...getRivals(sighting)].map((person) => getBoundingBox(person, frameSize)),
  };
  throw new AnalysisError(
    'multiple_players',
    `${contestedSightings.length} of ${sightings.length} surveyed frames show people of similar size, and playerPoint is null.`,
    { details: { playerCandidates } }
  );
}

/**
 * Selects the person at playerPoint, or else the largest. Several frames vote, so that someone who
 * passes through one of them is not selected. Rejects with no_person or multiple_players.
 */
export async function selectPlayer(
  source: FrameSource,
  timesMs: number[],
  playerPoint: PlayerPoint | null
): Promise<PlayerSeed> {
  const sightings = await surveyFrames(source, timesMs, playerPoint);
  const typicalSighting = findMinimum(sightings, ({ pose }) =>
    sum(sightings.map((other) => getIdentityDistance(other.pose, createIdentity(pose))))
  );
  if (!typicalSighting) {
    throw new AnalysisError('no_person', 'No surveyed frame contains a person.');
  }
  if (!playerPoint) {
    assertSinglePlayer(sightings, timesMs);
  }
  const identity = createIdentity(typicalSighting.pose);
  const playerSightings = sightings.filter(({ pose }) => matchesIdentity(pose, identity));
  // The earliest sighting leaves the fewest frames for backward tracking, which decodes slowly.
  const [{ frameIndex, frameSize, pose } = typicalSighting] = playerSightings;
  const hasLookAlike = playerSightings.some(({ others }) =>
    others.some((other) => matchesIdentity(other, identity))
  );
  return { frameIndex, frameSize, pose, hasLookAlike };
}
