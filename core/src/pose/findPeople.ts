import { decodeDetections } from './decodeDetections';
import { estimateAlignedPose, type Pose } from './estimatePose';
import type { InferenceFrame } from './inference';
import { getCenterOffset, getSizeRatio } from './regions';
import { createTileGrid, getTileSideLengths } from './tiles';
import type { Region } from './types';
import { getMean } from '../math/statistics';

/** The detector finds nearly everyone whose region is at least this fraction of its tile. */
const MIN_DETECTABLE_REGION_FRACTION = 0.45;
/** Two regions within both limits contain the same body. */
const MAX_DUPLICATE_CENTER_OFFSET = 0.12;
const MAX_DUPLICATE_SIZE_RATIO = 1.5;
/** Bounds the cost of a frame with a crowd in it. */
const MAX_CANDIDATE_COUNT = 8;
/** On objects that resemble a person the model gives a pose, but its heatmaps stay flat. */
const MIN_MEAN_HEATMAP_PEAK = 0.45;
/** Players stand on their feet, whereas false poses lie in any direction. */
const MAX_BODY_ROTATION_RAD = Math.PI / 3;

function removeDuplicates<Item extends { region: Region }>(items: Item[]): Item[] {
  const uniqueItems: Item[] = [];
  for (const item of items) {
    const isDuplicate = uniqueItems.some(
      ({ region }) =>
        getCenterOffset(region, item.region) <= MAX_DUPLICATE_CENTER_OFFSET &&
        getSizeRatio(region.sideLength, item.region.sideLength) <= MAX_DUPLICATE_SIZE_RATIO
    );
    if (!isDuplicate) {
      uniqueItems.push(item);
    }
  }
  return uniqueItems;
}

/** Returns the mean heatmap peak of the joints inside the frame. */
function getPoseQuality({ joints }: Pose): number {
  const peaks = joints.filter(({ confidence }) => confidence > 0).map((joint) => joint.heatmapPeak);
  return peaks.length === 0 ? 0 : getMean(peaks);
}

export function isPlausiblePerson(pose: Pose | null): pose is Pose {
  return (
    pose !== null &&
    getPoseQuality(pose) >= MIN_MEAN_HEATMAP_PEAK &&
    Math.abs(pose.region.rotationRad) <= MAX_BODY_ROTATION_RAD
  );
}

/** Keeps the best pose of each body, and returns the largest person first. */
export function mergePeople(poses: Pose[]): Pose[] {
  const posesByQuality = [...poses].sort((a, b) => getPoseQuality(b) - getPoseQuality(a));
  return removeDuplicates(posesByQuality).sort((a, b) => b.pixelsPerMeter - a.pixelsPerMeter);
}

/** Returns the people whom the detector finds and the Lite model confirms, largest first. */
export async function findPeopleInTiles(frame: InferenceFrame, tiles: Region[]): Promise<Pose[]> {
  const detectionsByTile = await Promise.all(
    tiles.map((tile) =>
      frame.runModel('detector', tile, ({ outputs }) => decodeDetections(outputs, tile))
    )
  );
  const candidates = removeDuplicates(detectionsByTile.flat().sort((a, b) => b.score - a.score));
  const poses = await Promise.all(
    candidates
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ region }) => estimateAlignedPose(frame, 'lite', region))
  );
  return mergePeople(poses.filter(isPlausiblePerson));
}

/**
 * Searches ever smaller tiles, and stops when nobody as large as the largest person found, or
 * with a region of minRegionSideLength, can have been missed. Returns the largest person first.
 */
export async function findPeople(frame: InferenceFrame, minRegionSideLength = 0): Promise<Pose[]> {
  let people: Pose[] = [];
  for (const tileSideLength of getTileSideLengths(frame)) {
    const tiles = createTileGrid(frame, tileSideLength);
    people = mergePeople([...people, ...(await findPeopleInTiles(frame, tiles))]);
    const targetSideLength = minRegionSideLength || (people[0]?.region.sideLength ?? 0);
    if (targetSideLength >= tileSideLength * MIN_DETECTABLE_REGION_FRACTION) {
      break;
    }
  }
  return people;
}
