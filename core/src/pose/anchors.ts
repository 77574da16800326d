import { findMinimum } from './arithmetic';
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
import { getCenterOffset } from './regions';
import { createTile } from './tiles';
import type { Region } from './types';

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
const MAX_OCCLUDED_ANCHOR_COUNT = 6;

/** What is known about the player at one of the frames through which they are followed. */
export interface Anchor {
  /** Null when the player was not found in the frame. */
  pose: Pose | null;
  /** The crop in which the player was last seen. */
  region: Region;
  identity: Identity;
  /** Consecutive anchors without the player, this one included. */
  missedCount: number;
  /** Consecutive anchors at which someone who does not match stood in the player's position. */
  occludedCount: number;
}

export function createAnchor(pose: Pose, identity = createIdentity(pose)): Anchor {
  return { pose, region: pose.region, identity, missedCount: 0, occludedCount: 0 };
}

function findBestMatch(poses: Pose[], { identity, region }: Anchor): Pose | null {
  return findMinimum(
    poses.filter((pose) => matchesIdentity(pose, identity)),
    (pose) => getIdentityDistance(pose, identity) + getCenterOffset(pose.region, region)
  );
}

/** Returns whoever is within one step of the player's last position. */
async function findOccupant(frame: InferenceFrame, { region }: Anchor): Promise<Pose | null> {
  const pose = await estimateAlignedPose(frame, 'lite', region);
  return pose && getCenterOffset(pose.region, region) <= MAX_STEP_OFFSET ? pose : null;
}

async function searchForPlayer(frame: InferenceFrame, previous: Anchor): Promise<Pose | null> {
  const { centerX, centerY, sideLength } = previous.region;
  const nearbyTile = createTile({ x: centerX, y: centerY }, sideLength * NEARBY_TILE_SCALE);
  const nearbyPose = findBestMatch(await findPeopleInTiles(frame, [nearbyTile]), previous);
  if (nearbyPose || previous.missedCount % FULL_SEARCH_INTERVAL !== 0) {
    return nearbyPose;
  }
  return findBestMatch(await findPeople(frame, sideLength), previous);
}

/** Looks for the previous anchor's player in a frame that is one interval later or earlier. */
export async function findNextAnchor(frame: InferenceFrame, previous: Anchor): Promise<Anchor> {
  const occupant = await findOccupant(frame, previous);
  const pose =
    occupant && matchesIdentity(occupant, previous.identity)
      ? occupant
      : await searchForPlayer(frame, previous);
  if (pose) {
    return createAnchor(pose, updateIdentity(previous.identity, pose));
  }
  const occludedCount = isPlausiblePerson(occupant) ? previous.occludedCount + 1 : 0;
  if (occupant && occludedCount > MAX_OCCLUDED_ANCHOR_COUNT) {
    return createAnchor(occupant);
  }
  return { ...previous, pose: null, missedCount: previous.missedCount + 1, occludedCount };
}
