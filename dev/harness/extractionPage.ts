import { createPoseExtractor } from '@sideon/core/pose/createPoseExtractor';
import type { PlayerPoint, PoseExtractor, PoseTrack, TimeRange } from '@sideon/core/pose/types';
import { ALL_FORMATS, BlobSource, Input } from 'mediabunny';

import { createPageServices } from './createPageServices';
import { fetchBlob } from '../standIns/browser/fetchBlob';

import { withFrameSource } from '~/services/pose/withFrameSource';

const services = createPageServices();

function withExtractor(
  videoUrl: string,
  task: (extractor: PoseExtractor) => Promise<PoseTrack>
): Promise<PoseTrack> {
  return withFrameSource(services, videoUrl, new AbortController().signal, (source) =>
    task(createPoseExtractor(source, () => undefined))
  );
}

export async function getDurationMs(videoUrl: string): Promise<number> {
  const source = new BlobSource(await fetchBlob(videoUrl));
  return Math.round((await new Input({ source, formats: ALL_FORMATS }).computeDuration()) * 1000);
}

export function extractPoseFrames(
  videoUrl: string,
  window: TimeRange,
  playerPoint: PlayerPoint | null
): Promise<PoseTrack> {
  return withExtractor(videoUrl, (extractor) => extractor.extractPoseFrames(window, playerPoint));
}

export function refinePoseFrames(
  videoUrl: string,
  track: PoseTrack,
  range: TimeRange
): Promise<PoseTrack> {
  return withExtractor(videoUrl, (extractor) => extractor.refinePoseFrames(track, range));
}
