import type { Pose } from './estimatePose';
import { createIdentity, getIdentityDistance, type Identity, matchesIdentity } from './identity';
import type { FrameSource } from './inference';
import { removePassersBy } from './removePassersBy';
import { getDistanceToBody, type SurveyedFrame, surveyFrames } from './surveyFrames';
import type { Box, PlayerPoint, Point, Size } from './types';
import { findMinimum, getSum } from '../math/arithmetic';
import { AnalysisError } from '../stroke/AnalysisError';

/** A second person of at least this relative size could as well be the player. */
const MIN_RIVAL_SIZE_FRACTION = 0.8;
/** A point this near to a joint is on the person. */
const MAX_POINT_DISTANCE_METERS = 0.3;
/** The joints end at the ears and wrists, so a box needs this margin, in box heights. */
const BOX_MARGIN = 0.1;

/** The frame and the pose from which tracking starts. */
export interface PlayerSeed {
  frameIndex: number;
  frameSize: Size;
  pose: Pose;
  identity: Identity;
  /** True when someone else in the window has the player's size and clothes. */
  hasSimilarPerson: boolean;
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

function hasPeople({ people }: SurveyedFrame): boolean {
  return people.length > 0;
}

/** Returns the frames in which the point is on someone, or all of them if there is none. */
function selectVotesByPoint(frames: SurveyedFrame[], point: Point): SurveyedFrame[] {
  const directVotes = frames.filter(
    ({ people: [nearest], frameSize }) =>
      getDistanceToBody(point, nearest, frameSize) <=
      nearest.pixelsPerMeter * MAX_POINT_DISTANCE_METERS
  );
  return directVotes.length > 0 ? directVotes : frames;
}

function listLargestPeople({ people }: SurveyedFrame): Pose[] {
  return people.filter(
    ({ pixelsPerMeter }) => pixelsPerMeter >= people[0].pixelsPerMeter * MIN_RIVAL_SIZE_FRACTION
  );
}

/** Throws multiple_players when most frames have no clearly largest person. */
function selectVotesBySize(frames: SurveyedFrame[]): SurveyedFrame[] {
  const votes = removePassersBy(frames).filter(hasPeople);
  const ambiguousVotes = votes.filter((vote) => listLargestPeople(vote).length > 1);
  if (ambiguousVotes.length <= votes.length / 2) {
    return votes;
  }
  const [vote] = ambiguousVotes;
  const boxes = listLargestPeople(vote).map((person) => getBoundingBox(person, vote.frameSize));
  throw new AnalysisError(
    'multiple_players',
    `${ambiguousVotes.length} of ${votes.length} surveyed frames show people of similar size, and playerPoint is null.`,
    { details: { playerCandidates: { tMs: vote.tMs, boxes } } }
  );
}

/**
 * Selects the person at playerPoint, or else the largest. Each surveyed frame votes for its first
 * person, so that no single frame decides. Rejects with no_person or multiple_players.
 */
export async function selectPlayer(
  source: FrameSource,
  timesMs: number[],
  playerPoint: PlayerPoint | null
): Promise<PlayerSeed> {
  const frames = await surveyFrames(source, timesMs, playerPoint);
  const votes = playerPoint
    ? selectVotesByPoint(frames.filter(hasPeople), playerPoint)
    : selectVotesBySize(frames);
  const typicalVote = findMinimum(votes, ({ people: [candidate] }) =>
    getSum(votes.map(({ people }) => getIdentityDistance(people[0], createIdentity(candidate))))
  );
  if (!typicalVote) {
    throw new AnalysisError('no_person', 'No surveyed frame contains a person.');
  }

  const identity = createIdentity(typicalVote.people[0]);
  const isMatch = (pose: Pose): boolean => matchesIdentity(pose, identity);
  const hasSimilarPerson = frames.some(({ people }) => people.filter(isMatch).length > 1);
  // The earliest frame leaves the fewest frames for backward tracking, which decodes slowly.
  const { frameIndex, frameSize, people } =
    votes.find((vote) => isMatch(vote.people[0])) ?? typicalVote;
  const [pose] = people;
  // A paddle or an arm can cover the clothes in the first frame, but hardly in the typical one.
  const seedIdentity = { ...identity, pixelsPerMeter: pose.pixelsPerMeter };
  return { frameIndex, frameSize, pose, identity: seedIdentity, hasSimilarPerson };
}
