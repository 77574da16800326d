import { estimateAlignedPose, type Pose } from './estimatePose';
import { findPeople, findPeopleInTiles, isPlausiblePerson } from './findPeople';
import {
  createIdentity,
  getIdentityDistance,
  type Identity,
  matchesIdentity,
  updateIdentity,
} from './identity';
import type { InferenceFrame } from './inference';
import { getCenterOffset, getSizeRatio } from './regions';
import { createTile } from './tiles';
import type { Region } from './types';
import { findMinimum } from '../math/arithmetic';

/** In this time a running player stays inside the previous crop. It is 4 frames at 30 fps. */
export const ANCHOR_INTERVAL_MS = 130;
/** A sprint covers up to this many region side lengths between two anchors. */
export const MAX_STEP_OFFSET = 0.35;
/** Side length of the tile searched around the last region, in region side lengths. */
const NEARBY_TILE_SCALE = 1.5;
/** Searching the whole frame is costly, so a long absence repeats it only every few anchors. */
const FULL_SEARCH_INTERVAL = 3;
/**
 * A passer-by clears the player's position within this many anchors. Someone who stays there
 * longer, while nobody else matches, is the player in a different light.
 */
const MAX_MISMATCH_COUNT = 6;
/** Someone who stands in front of the player appears larger than this. */
const MAX_MISMATCH_SIZE_RATIO = 1.15;

/** What is known about the player at one of the frames through which they are followed. */
export interface Anchor {
  /** Null when the player was not found in the frame. */
  pose: Pose | null;
  /** The crop in which the player was last seen. */
  region: Region;
  identity: Identity;
  /** True when clothes and size cannot tell the player from someone else, so only position can. */
  hasSimilarPerson: boolean;
  /** Consecutive anchors without the player, this one included. */
  missedCount: number;
  /** Consecutive anchors at which someone in other colours stood in the player's position. */
  mismatchCount: number;
}

export function createAnchor(pose: Pose, identity: Identity, hasSimilarPerson: boolean): Anchor {
  return {
    pose,
    region: pose.region,
    identity,
    hasSimilarPerson,
    missedCount: 0,
    mismatchCount: 0,
  };
}

function isWithinStep(pose: Pose, { region }: Anchor): boolean {
  return getCenterOffset(pose.region, region) <= MAX_STEP_OFFSET;
}

function findBestMatch(poses: Pose[], previous: Anchor): Pose | null {
  const { identity, region, hasSimilarPerson } = previous;
  return findMinimum(
    poses.filter(
      (pose) =>
        matchesIdentity(pose, identity) && (!hasSimilarPerson || isWithinStep(pose, previous))
    ),
    (pose) => getIdentityDistance(pose, identity) + getCenterOffset(pose.region, region)
  );
}

/** Returns whoever is within one step of the player's last position. */
async function findPoseInRegion(frame: InferenceFrame, previous: Anchor): Promise<Pose | null> {
  const pose = await estimateAlignedPose(frame, 'lite', previous.region);
  return pose && isWithinStep(pose, previous) ? pose : null;
}

async function searchForPlayer(frame: InferenceFrame, previous: Anchor): Promise<Pose | null> {
  const { centerX, centerY, sideLength } = previous.region;
  const nearbyTile = createTile({ x: centerX, y: centerY }, sideLength * NEARBY_TILE_SCALE);
  const nearbyPose = findBestMatch(await findPeopleInTiles(frame, [nearbyTile]), previous);
  if (
    nearbyPose ||
    previous.hasSimilarPerson ||
    previous.missedCount % FULL_SEARCH_INTERVAL !== 0
  ) {
    return nearbyPose;
  }
  return findBestMatch(await findPeople(frame, sideLength), previous);
}

/** Looks for the previous anchor's player in a frame that is one interval later or earlier. */
export async function findNextAnchor(frame: InferenceFrame, previous: Anchor): Promise<Anchor> {
  const occupant = await findPoseInRegion(frame, previous);
  const pose =
    occupant && matchesIdentity(occupant, previous.identity)
      ? occupant
      : await searchForPlayer(frame, previous);
  if (pose) {
    return createAnchor(pose, updateIdentity(previous.identity, pose), previous.hasSimilarPerson);
  }
  const isPlayerSized =
    isPlausiblePerson(occupant) &&
    getSizeRatio(occupant.pixelsPerMeter, previous.identity.pixelsPerMeter) <=
      MAX_MISMATCH_SIZE_RATIO;
  const mismatchCount = isPlayerSized ? previous.mismatchCount + 1 : 0;
  if (occupant && mismatchCount > MAX_MISMATCH_COUNT) {
    return createAnchor(occupant, createIdentity(occupant), previous.hasSimilarPerson);
  }
  return { ...previous, pose: null, missedCount: previous.missedCount + 1, mismatchCount };
}
