import { estimateAlignedPose, type Pose } from './estimatePose';
import { mapFrames } from './frameStreams';
import { truncateFrameTime } from './frameTimes';
import type { FrameSource, InferenceFrame } from './inference';
import { areRegionsAligned, averageRegions, getCenterOffset } from './regions';
import type { ExtractionProgress, PoseFrame, PoseTrack, Region, TimeRange } from './types';
import { AnalysisError } from '../stroke/AnalysisError';

/** Averaging the crop over this many frames on each side removes the Lite model's jitter. */
const CROP_SMOOTHING_RADIUS = 2;
/** A Heavy pose farther than this from its crop, in side lengths, belongs to someone else. */
const MAX_REFINEMENT_OFFSET = 0.15;

type LocatedFrame = PoseFrame & { region: Region };

function isLocated(frame: PoseFrame): frame is LocatedFrame {
  return frame.region !== null;
}

function getSmoothedCrop({ frames }: PoseTrack, { frameIndex, region }: LocatedFrame): Region {
  const neighboringRegions = frames
    .slice(Math.max(0, frameIndex - CROP_SMOOTHING_RADIUS), frameIndex + CROP_SMOOTHING_RADIUS + 1)
    .filter(isLocated)
    .map((frame) => frame.region);
  return averageRegions(neighboringRegions.filter((other) => areRegionsAligned(region, other)));
}

/** Returns the decoder's exact presentation time of each frame. */
async function getDecoderTimes(source: FrameSource, frames: PoseFrame[]): Promise<number[]> {
  const range = { startMs: frames[0].tMs - 1, endMs: frames[frames.length - 1].tMs + 1 };
  const fileTimesMs = await source.getFrameTimes(range);
  return frames.map(({ tMs }) => {
    const timeMs = fileTimesMs.find((fileTimeMs) => truncateFrameTime(fileTimeMs) === tMs);
    if (timeMs === undefined) {
      throw new AnalysisError('video_unreadable', `The video has no frame at tMs ${tMs}.`);
    }
    return timeMs;
  });
}

/** Runs the Heavy model on a crop from the Lite model. Resolves with null if they disagree. */
export async function refinePose(frame: InferenceFrame, crop: Region): Promise<Pose | null> {
  const pose = await estimateAlignedPose(frame, 'heavy', crop);
  return pose && getCenterOffset(pose.region, crop) <= MAX_REFINEMENT_OFFSET ? pose : null;
}

/** Returns a copy of the track with Heavy joints in the range, both ends included. */
export async function refinePoseFrames(
  source: FrameSource,
  track: PoseTrack,
  range: TimeRange,
  onProgress: (progress: ExtractionProgress) => void
): Promise<PoseTrack> {
  const frames = [...track.frames];
  const targetFrames = frames
    .filter(isLocated)
    .filter(({ tMs, isRefined }) => !isRefined && tMs >= range.startMs && tMs <= range.endMs);
  const totalFrameCount = targetFrames.length;
  if (totalFrameCount === 0) {
    return { ...track, frames };
  }

  let completedFrameCount = 0;
  onProgress({ stage: 'refining', completedFrameCount, totalFrameCount, latestFrame: null });
  await mapFrames(source, await getDecoderTimes(source, targetFrames), async (frame, index) => {
    const targetFrame = targetFrames[index];
    const pose = await refinePose(frame, getSmoothedCrop(track, targetFrame));
    // The Lite region stays, so that a later refinement of other frames gets the same crops.
    const latestFrame = pose
      ? { ...targetFrame, joints: pose.joints, isRefined: true }
      : targetFrame;
    frames[targetFrame.frameIndex] = latestFrame;
    completedFrameCount++;
    onProgress({ stage: 'refining', completedFrameCount, totalFrameCount, latestFrame });
  });
  return { ...track, frames };
}
