import { PlayerTracker } from './PlayerTracker';
import { TaskWindow } from './TaskWindow';
import { estimateAlignedPose, type Pose } from './estimatePose';
import { readFrames } from './frameStreams';
import { isSamePerson } from './identity';
import type { FrameStream, InferenceFrame } from './inference';
import { getCenterOffset, interpolateRegions } from './regions';
import type { Region } from './types';

/** Bounds the decoded frames in memory while leaving enough work for four model instances. */
const MAX_PENDING_FRAME_COUNT = 6;
/** Anchors farther apart than this, in region side lengths, have a cut between them. */
const MAX_INTERPOLATED_OFFSET = 0.35;

/** A frame on which the tracker ran. */
interface Anchor {
  pose: Pose | null;
  /** The last pose that the tracker found up to this frame. */
  lastPose: Pose;
}

export interface TrackingRun {
  /** Yields the frames that follow the seed's frame, in the direction of tracking. */
  stream: FrameStream;
  frameCount: number;
  seed: Pose;
  /** Number of frames from one anchor to the next. */
  anchorStride: number;
  /** Receives each frame's position in the stream and its pose, in no fixed order. */
  onPose: (streamIndex: number, pose: Pose | null) => void;
}

/** Returns the crops to try, in order, on a frame at the given fraction between two anchors. */
function getCandidateCrops(from: Anchor, to: Anchor, fraction: number): Region[] {
  const fromRegion = from.lastPose.region;
  const toRegion = to.lastPose.region;
  if (!to.pose) {
    return [fromRegion];
  }
  if (!from.pose) {
    return [toRegion];
  }
  return getCenterOffset(fromRegion, toRegion) <= MAX_INTERPOLATED_OFFSET
    ? [interpolateRegions(fromRegion, toRegion, fraction)]
    : [fromRegion, toRegion];
}

async function estimatePoseBetween(
  frame: InferenceFrame,
  from: Anchor,
  to: Anchor,
  fraction: number
): Promise<Pose | null> {
  for (const crop of getCandidateCrops(from, to, fraction)) {
    const pose = await estimateAlignedPose(frame, 'lite', crop);
    if (pose && (isSamePerson(pose, from.lastPose) || isSamePerson(pose, to.lastPose))) {
      return pose;
    }
  }
  return null;
}

/**
 * Runs the Lite model on every frame of a stream. Only the anchors depend on each other. A frame
 * between two anchors takes its crop from them, so it runs in parallel with the anchors that
 * follow, and the result does not depend on the number of model instances or on their timing.
 */
export async function trackPlayer(run: TrackingRun): Promise<void> {
  const { stream, frameCount, seed, anchorStride, onPose } = run;
  const tracker = new PlayerTracker(seed);
  const tasks = new TaskWindow(MAX_PENDING_FRAME_COUNT);
  let previousAnchor: Anchor = { pose: seed, lastPose: seed };

  for (let firstIndex = 0; firstIndex < frameCount; firstIndex += anchorStride) {
    const frames = await readFrames(stream, Math.min(anchorStride, frameCount - firstIndex));
    const anchorOffset = frames.length - 1;
    const pose = await tracker.locatePlayer(frames[anchorOffset]);
    const anchor: Anchor = { pose, lastPose: pose ?? previousAnchor.lastPose };

    for (const [offset, frame] of frames.entries()) {
      const estimation =
        offset === anchorOffset
          ? Promise.resolve(pose)
          : estimatePoseBetween(frame, previousAnchor, anchor, (offset + 1) / frames.length);
      await tasks.add(
        estimation.then((framePose) => {
          frame.release();
          onPose(firstIndex + offset, framePose);
        })
      );
    }
    previousAnchor = anchor;
  }
  await tasks.waitForAll();
  await stream.close();
}
