import { TaskWindow } from './TaskWindow';
import {
  type Anchor,
  ANCHOR_INTERVAL_MS,
  createAnchor,
  findNextAnchor,
  MAX_STEP_OFFSET,
} from './anchors';
import { estimateAlignedPose, type Pose } from './estimatePose';
import { readFrames } from './frameStreams';
import { matchesIdentity } from './identity';
import type { FrameStream, InferenceFrame } from './inference';
import { getCenterOffset, interpolateRegions } from './regions';
import type { PlayerSeed } from './selectPlayer';
import type { Region } from './types';

/** One group finds its anchor while the one before it runs and the one after it is decoded. */
const MAX_PENDING_GROUP_COUNT = 2;

export interface TrackingRun {
  /** Yields the frames that follow the seed's frame, in the direction of tracking. */
  stream: FrameStream;
  frameCount: number;
  frameIntervalMs: number;
  seed: PlayerSeed;
  /** Receives each frame's position in the stream and its pose, in no fixed order. */
  onPose: (streamIndex: number, pose: Pose | null) => void;
}

/** Returns the crops to try, in order, on a frame at the given fraction between two anchors. */
function getCandidateCrops(from: Anchor, to: Anchor, fraction: number): Region[] {
  if (!to.pose) {
    return [from.region];
  }
  if (!from.pose) {
    return [to.region];
  }
  // Anchors more than a step apart have a cut between them, and the frame is on either side of it.
  return getCenterOffset(from.region, to.region) <= MAX_STEP_OFFSET
    ? [interpolateRegions(from.region, to.region, fraction)]
    : [from.region, to.region];
}

async function estimatePoseBetween(
  frame: InferenceFrame,
  from: Anchor,
  to: Anchor,
  fraction: number
): Promise<Pose | null> {
  for (const crop of getCandidateCrops(from, to, fraction)) {
    const pose = await estimateAlignedPose(frame, 'lite', crop);
    if (pose && (matchesIdentity(pose, from.identity) || matchesIdentity(pose, to.identity))) {
      return pose;
    }
  }
  return null;
}

/** Estimates the frames that lead up to an anchor. The last of frames is the anchor's own. */
async function estimateGroup(
  frames: InferenceFrame[],
  from: Anchor,
  to: Anchor,
  onPose: (offset: number, pose: Pose | null) => void
): Promise<void> {
  await Promise.all(
    frames.map(async (frame, offset) => {
      const fraction = (offset + 1) / frames.length;
      const pose = fraction === 1 ? to.pose : await estimatePoseBetween(frame, from, to, fraction);
      frame.release();
      onPose(offset, pose);
    })
  );
}

/**
 * Runs the Lite model on every frame of a stream. Only the anchors depend on each other. A frame
 * between two anchors takes its crop from them, so it runs in parallel with the anchors that
 * follow, and the result does not depend on the number of model instances or on their timing.
 */
export async function trackPlayer(run: TrackingRun): Promise<void> {
  const { stream, frameCount, frameIntervalMs, seed, onPose } = run;
  const groupLength = Math.max(1, Math.round(ANCHOR_INTERVAL_MS / frameIntervalMs));
  const groups = new TaskWindow(MAX_PENDING_GROUP_COUNT);
  let latestAnchor = Promise.resolve(createAnchor(seed.pose, seed.identity, seed.hasSimilarPerson));

  for (let firstIndex = 0; firstIndex < frameCount; firstIndex += groupLength) {
    const frames = await readFrames(stream, Math.min(groupLength, frameCount - firstIndex));
    const previousAnchor = latestAnchor;
    latestAnchor = previousAnchor.then((anchor) =>
      findNextAnchor(frames[frames.length - 1], anchor)
    );
    await groups.add(
      Promise.all([previousAnchor, latestAnchor]).then(([from, to]) =>
        estimateGroup(frames, from, to, (offset, pose) => onPose(firstIndex + offset, pose))
      )
    );
  }
  await groups.waitForAll();
  await stream.close();
}
