import { z } from 'zod';

import { strokeSetupSchema } from './strokeSetupSchema';
import type { DraftDetails } from './types';

import type { VideoStorage } from '~/services/video/types';
import { logError } from '~/utils/logError';

const manifestSchema = z.object({
  analysisId: z.string(),
  createdAt: z.number(),
  setup: strokeSetupSchema,
});

export function writeManifest(videoStorage: VideoStorage, manifest: DraftDetails): Promise<void> {
  return videoStorage.writeRecordingManifest(JSON.stringify(manifest));
}

/** Resolves with null when no recording is pending. Rejects when the file cannot be read. */
export async function readManifest(videoStorage: VideoStorage): Promise<DraftDetails | null> {
  const json = await videoStorage.readRecordingManifest();
  if (json === null) {
    return null;
  }
  try {
    return manifestSchema.parse(JSON.parse(json));
  } catch (error) {
    // The camera starts only after the write, so a truncated manifest has no video.
    logError('Parsing the recording manifest failed.', error);
    await videoStorage.deleteRecordingManifest();
    return null;
  }
}
