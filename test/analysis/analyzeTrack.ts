import type { PoseExtractor, PoseTrack } from '@sideon/core/pose/types';
import { detectFaults } from '@sideon/core/report/detectFaults';
import { analyzeStroke } from '@sideon/core/stroke/analyzeStroke';
import type {
  ContactSelection,
  StrokeReading,
  StrokeRequest,
  StrokeSetup,
} from '@sideon/core/stroke/types';

import { createPoseTrack, type PoseTrackOptions } from '~dev/clipGenerator/createPoseTrack';
import type { Scene } from '~dev/clipGenerator/scene/types';

/** About the frame-to-frame jitter of the real model. */
const TRACKING_NOISE_METERS = 0.008;

export function createNoisyTrack(scene: Scene, options: PoseTrackOptions = {}): PoseTrack {
  return createPoseTrack(scene, { noiseMeters: TRACKING_NOISE_METERS, ...options });
}

/** Returns an extractor whose Lite and Heavy models both give the track's joints. */
export function createTrackExtractor(track: PoseTrack): jest.Mocked<PoseExtractor> {
  return {
    extractPoseFrames: jest.fn(async (_window, _playerPoint) => track),
    refinePoseFrames: jest.fn(async (coarseTrack, _range) => coarseTrack),
  };
}

export function createRequest(
  track: PoseTrack,
  setup: StrokeSetup,
  contactSelection: ContactSelection | null = null
): StrokeRequest {
  const window = { startMs: track.frames[0].tMs, endMs: track.frames[track.frames.length - 1].tMs };
  return { setup, window, playerPoint: null, contactSelection };
}

export async function analyzeTrack(
  track: PoseTrack,
  setup: StrokeSetup,
  contactSelection: ContactSelection | null = null
): Promise<StrokeReading> {
  const request = createRequest(track, setup, contactSelection);
  return (await analyzeStroke(createTrackExtractor(track), request, null)).stroke;
}

export function analyzeScene(scene: Scene & { setup: StrokeSetup }): Promise<StrokeReading> {
  return analyzeTrack(createNoisyTrack(scene), scene.setup);
}

export function getIssueFaultIds({ measurements }: StrokeReading, setup: StrokeSetup): string[] {
  return detectFaults(setup.shotTypeId, setup.angle, { ...setup, measurements }).issueFaultIds;
}

export function getHiddenMetrics({ hidden }: StrokeReading): string[] {
  return hidden.map(({ metric }) => metric);
}
