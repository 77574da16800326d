import type { Pose } from './estimatePose';
import { findPeople, findPeopleInTiles, mergePeople } from './findPeople';
import { mapFrames } from './frameStreams';
import { truncateFrameTime } from './frameTimes';
import type { FrameSource, InferenceFrame } from './inference';
import { createTile, getTileSideLengths } from './tiles';
import type { PlayerPoint, Point, Size } from './types';
import { getCentroid, getPixelDistance } from '../math/arithmetic';

/** A player who is in 70% of the window is in several of this many evenly spaced frames. */
const SURVEY_FRAME_COUNT = 5;

/** One of the few frames that are searched for everyone in them. */
export interface SurveyedFrame {
  frameIndex: number;
  tMs: number;
  frameSize: Size;
  /** The nearest to playerPoint is first, or without a playerPoint the largest. */
  people: Pose[];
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

/** Returns the pixels from a point, in fractions of the frame, to a body's centre or nearest joint. */
export function getDistanceToBody(point: Point, { joints }: Pose, frameSize: Size): number {
  return Math.min(
    ...[...joints, getCentroid(joints)].map((joint) => getPixelDistance(joint, point, frameSize))
  );
}

async function findPeopleAround(frame: InferenceFrame, point: Point): Promise<Pose[]> {
  const center = { x: point.x * frame.width, y: point.y * frame.height };
  const tiles = getTileSideLengths(frame).map((sideLength) => createTile(center, sideLength));
  const people = await Promise.all([findPeopleInTiles(frame, tiles), findPeople(frame)]);
  return mergePeople(people.flat()).sort(
    (a, b) => getDistanceToBody(point, a, frame) - getDistanceToBody(point, b, frame)
  );
}

/** Searches the frame that playerPoint refers to, or else a few frames across the window. */
export function surveyFrames(
  source: FrameSource,
  timesMs: number[],
  playerPoint: PlayerPoint | null
): Promise<SurveyedFrame[]> {
  const frameIndices = getSurveyFrameIndices(timesMs, playerPoint);
  const surveyTimesMs = frameIndices.map((frameIndex) => timesMs[frameIndex]);
  return mapFrames(source, surveyTimesMs, async (frame, index) => ({
    frameIndex: frameIndices[index],
    tMs: truncateFrameTime(surveyTimesMs[index]),
    frameSize: { width: frame.width, height: frame.height },
    people: await (playerPoint ? findPeopleAround(frame, playerPoint) : findPeople(frame)),
  }));
}
