import { blendAppearances } from './appearance';
import { findMinimum } from './arithmetic';
import { estimateAlignedPose, type Pose } from './estimatePose';
import { findPeople, findPeopleInTiles } from './findPeople';
import { getIdentityDistance, type Identity, isSamePerson } from './identity';
import type { InferenceFrame } from './inference';
import { getCenterOffset } from './regions';
import { createTile } from './tiles';
import type { Region } from './types';

/** A sprint covers about this many region side lengths between two steps. */
const MAX_STEP_OFFSET = 0.35;
/** Side length of the tile searched around the last region, in region side lengths. */
const NEARBY_TILE_SCALE = 1.5;
/** Searching the whole frame is costly, so a long absence repeats it only every few steps. */
const FULL_SEARCH_STEP_INTERVAL = 3;
/** Weights of the newest pose in the identity. Clothes change more slowly than distance does. */
const APPEARANCE_UPDATE_WEIGHT = 0.15;
const SIZE_UPDATE_WEIGHT = 0.4;

/** Follows one person through frames that are about 130 ms apart, in either direction of time. */
export class PlayerTracker {
  private identity: Identity;
  private region: Region;
  private missedStepCount = 0;

  constructor(seed: Pose) {
    this.identity = seed;
    this.region = seed.region;
  }

  /** The crop in which the player was last seen. */
  get lastRegion(): Region {
    return this.region;
  }

  /** Resolves with the player's pose in the next frame, or null. Calls must not overlap. */
  async locatePlayer(frame: InferenceFrame): Promise<Pose | null> {
    const pose =
      (await this.followLastRegion(frame)) ??
      (await this.searchNearby(frame)) ??
      (await this.searchWholeFrame(frame));
    if (pose) {
      this.recordPose(pose);
    } else {
      this.missedStepCount++;
    }
    return pose;
  }

  private async followLastRegion(frame: InferenceFrame): Promise<Pose | null> {
    const pose = await estimateAlignedPose(frame, 'lite', this.region);
    const isContinuous = pose && getCenterOffset(pose.region, this.region) <= MAX_STEP_OFFSET;
    return isContinuous ? this.findBestMatch([pose]) : null;
  }

  private async searchNearby(frame: InferenceFrame): Promise<Pose | null> {
    const { centerX, centerY, sideLength } = this.region;
    const tile = createTile({ x: centerX, y: centerY }, sideLength * NEARBY_TILE_SCALE);
    return this.findBestMatch(await findPeopleInTiles(frame, [tile]));
  }

  private async searchWholeFrame(frame: InferenceFrame): Promise<Pose | null> {
    if (this.missedStepCount % FULL_SEARCH_STEP_INTERVAL !== 0) {
      return null;
    }
    return this.findBestMatch(await findPeople(frame, this.region.sideLength));
  }

  private findBestMatch(poses: Pose[]): Pose | null {
    return findMinimum(
      poses.filter((pose) => isSamePerson(pose, this.identity)),
      (pose) => getIdentityDistance(pose, this.identity) + getCenterOffset(pose.region, this.region)
    );
  }

  private recordPose(pose: Pose): void {
    const { appearance, pixelsPerMeter } = this.identity;
    this.identity = {
      appearance: blendAppearances(appearance, pose.appearance, APPEARANCE_UPDATE_WEIGHT),
      pixelsPerMeter: pixelsPerMeter + (pose.pixelsPerMeter - pixelsPerMeter) * SIZE_UPDATE_WEIGHT,
    };
    this.region = pose.region;
    this.missedStepCount = 0;
  }
}
