import type { TimeRange } from '@sideon/core/pose/types';
import { MAX_WINDOW_MS, MIN_WINDOW_MS } from '@sideon/core/stroke/types';

import type { AnalysisRecord, DraftDetails } from './types';

import type { AppServices } from '~/services/AppServices';
import { VideoImportError } from '~/services/video/VideoImportError';
import { logError } from '~/utils/logError';

const LONG_VIDEO_WINDOW_MS = 10_000;

export type ImportServices = Pick<AppServices, 'videoInspector' | 'videoStorage'>;

/**
 * Inspects a video, stores its thumbnail and returns a draft that is not saved yet. The video must
 * be stored already, because Android cannot decode a name that needs percent-encoding.
 */
export async function importVideo(
  services: ImportServices,
  { analysisId, createdAt, setup }: DraftDetails,
  videoPath: string
): Promise<AnalysisRecord> {
  const videoUri = await services.videoStorage.resolveUri(videoPath);
  if (videoUri === null) {
    throw new VideoImportError('unavailable', `No file exists at videoPath ${videoPath}.`);
  }
  const { width, height, durationMs } = await services.videoInspector.inspectVideo(videoUri);
  if (durationMs < MIN_WINDOW_MS) {
    throw new VideoImportError('too_short', `durationMs ${durationMs} is below ${MIN_WINDOW_MS}.`);
  }
  const window = getDefaultWindow(durationMs);
  return {
    ...setup,
    id: analysisId,
    createdAt,
    videoPath,
    thumbnailPath: await createThumbnail(services, analysisId, videoUri, durationMs / 2),
    videoSize: { width, height },
    durationMs,
    trimStartMs: window.startMs,
    trimEndMs: window.endMs,
    playerPoint: null,
    contactSelection: null,
    status: 'draft',
    errorCode: null,
    errorDetails: null,
    completedResultId: null,
    pendingResultId: null,
    reportSummary: null,
    restorePoints: [],
  };
}

/** A long recording starts and ends with the walk to the phone, so its middle is preselected. */
function getDefaultWindow(durationMs: number): TimeRange {
  if (durationMs <= MAX_WINDOW_MS) {
    return { startMs: 0, endMs: durationMs };
  }
  const startMs = Math.round((durationMs - LONG_VIDEO_WINDOW_MS) / 2);
  return { startMs, endMs: startMs + LONG_VIDEO_WINDOW_MS };
}

/** Resolves with null on failure: a recording cannot be repeated, and is usable without one. */
async function createThumbnail(
  { videoInspector, videoStorage }: ImportServices,
  analysisId: string,
  videoUri: string,
  tMs: number
): Promise<string | null> {
  try {
    const still = await videoInspector.createThumbnail(videoUri, tMs);
    return await videoStorage.storeThumbnail(analysisId, still.uri).finally(() => still.release());
  } catch (error) {
    logError(`Creating the thumbnail of analysis ${analysisId} failed.`, error);
    return null;
  }
}
