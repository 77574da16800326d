import type { PlayerPoint, PoseTrack, TimeRange } from '@sideon/core/pose/types';
import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import type { StrokeAnalysis, StrokeRequest } from '@sideon/core/stroke/types';

import { createJob, createPageServices } from './createPageServices';
import { createBrowserVideoInspector } from '../standIns/browser/createBrowserVideoInspector';

import { runStrokeAnalysis } from '~/services/pose/runStrokeAnalysis';
import { withPoseExtractor } from '~/services/pose/withPoseExtractor';

const services = createPageServices();

/** Checks the file as the app's import does. */
export async function getDurationMs(videoUrl: string): Promise<number> {
  try {
    return (await createBrowserVideoInspector().inspectVideo(videoUrl)).durationMs;
  } catch (cause) {
    throw new AnalysisError('video_unreadable', (cause as Error).message, { cause });
  }
}

export function extractPoseFrames(
  videoUrl: string,
  window: TimeRange,
  playerPoint: PlayerPoint | null
): Promise<PoseTrack> {
  return withPoseExtractor(services, createJob(videoUrl), (extractor) =>
    extractor.extractPoseFrames(window, playerPoint)
  );
}

export function refinePoseFrames(
  videoUrl: string,
  track: PoseTrack,
  range: TimeRange
): Promise<PoseTrack> {
  return withPoseExtractor(services, createJob(videoUrl), (extractor) =>
    extractor.refinePoseFrames(track, range)
  );
}

export function analyzeStroke(videoUrl: string, request: StrokeRequest): Promise<StrokeAnalysis> {
  return runStrokeAnalysis(services, { ...createJob(videoUrl), request, storedTrack: null });
}
