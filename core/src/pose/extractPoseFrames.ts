import type { Pose } from './estimatePose';
import { openBackwardStream } from './frameStreams';
import { getMeanFrameInterval, sampleFrameTimes, truncateFrameTime } from './frameTimes';
import type { FrameSource } from './inference';
import { selectPlayer } from './selectPlayer';
import { trackPlayer } from './trackPlayer';
import type { ExtractionProgress, PlayerPoint, PoseFrame, PoseTrack, TimeRange } from './types';
import { AnalysisError } from '../stroke/AnalysisError';
import { MIN_WINDOW_MS } from '../stroke/types';

/** The analysis fails when the player is missing from this percentage of the frames or more. */
const NO_PERSON_PERCENTAGE = 30;

function assertMinimumDuration(timesMs: number[], window: TimeRange): void {
  // Each end of a window can fall up to one frame interval outside its frames.
  const durationMs = timesMs.length < 2 ? 0 : getMeanFrameInterval(timesMs) * (timesMs.length + 1);
  if (durationMs < MIN_WINDOW_MS) {
    throw new AnalysisError(
      'video_too_short',
      `The window from ${window.startMs} to ${window.endMs} ms has less than ${MIN_WINDOW_MS} ms of video.`
    );
  }
}

/** Follows one player with the Lite model through every sampled frame of the window. */
export async function extractPoseFrames(
  source: FrameSource,
  window: TimeRange,
  playerPoint: PlayerPoint | null,
  onProgress: (progress: ExtractionProgress) => void
): Promise<PoseTrack> {
  const fileTimesMs = await source.getFrameTimes(window);
  assertMinimumDuration(fileTimesMs, window);
  const timesMs = sampleFrameTimes(fileTimesMs);
  const totalFrameCount = timesMs.length;
  const frames: PoseFrame[] = [];
  let completedFrameCount = 0;
  let missedFrameCount = 0;

  function recordPose(frameIndex: number, pose: Pose | null): void {
    const latestFrame = {
      frameIndex,
      tMs: truncateFrameTime(timesMs[frameIndex]),
      joints: pose?.joints ?? [],
      region: pose?.region ?? null,
      isRefined: false,
    };
    frames[frameIndex] = latestFrame;
    completedFrameCount++;
    missedFrameCount += pose ? 0 : 1;
    if (missedFrameCount * 100 >= totalFrameCount * NO_PERSON_PERCENTAGE) {
      throw new AnalysisError(
        'no_person',
        `The player is missing from at least ${missedFrameCount} of ${totalFrameCount} frames.`
      );
    }
    onProgress({ stage: 'tracking', completedFrameCount, totalFrameCount, latestFrame });
  }

  onProgress({ stage: 'tracking', completedFrameCount, totalFrameCount, latestFrame: null });
  const seed = await selectPlayer(source, timesMs, playerPoint);
  const { frameIndex, frameSize } = seed;
  recordPose(frameIndex, seed.pose);

  const frameIntervalMs = getMeanFrameInterval(timesMs);
  const earlierTimesMs = timesMs.slice(0, frameIndex);
  await trackPlayer({
    stream: openBackwardStream(source, earlierTimesMs),
    frameCount: earlierTimesMs.length,
    frameIntervalMs,
    seed,
    onPose: (streamIndex, pose) => recordPose(frameIndex - 1 - streamIndex, pose),
  });
  const laterTimesMs = timesMs.slice(frameIndex + 1);
  await trackPlayer({
    stream: source.openStream(laterTimesMs),
    frameCount: laterTimesMs.length,
    frameIntervalMs,
    seed,
    onPose: (streamIndex, pose) => recordPose(frameIndex + 1 + streamIndex, pose),
  });
  return { frameSize, frames };
}
