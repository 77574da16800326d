import type { PoseExtractor } from '@sideon/core/pose/types';
import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createCachedExtractor } from './createCachedExtractor';
import { createSceneExtractor } from '../clipGenerator/createPoseTrack';
import { createStrokeScene } from '../clipGenerator/scene/createStrokeScene';

const WINDOW = { startMs: 0, endMs: 1000 };

let directory: string;
let videoPath: string;
let source: PoseExtractor;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'sideon-cache-'));
  videoPath = path.join(directory, 'clip.mp4');
  writeFileSync(videoPath, 'first content');
  source = createSceneExtractor(createStrokeScene(), { fps: 10 });
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Extracts and refines with a new cached extractor, and returns the refined frames' times. */
async function refineRange(startMs: number, endMs: number): Promise<number[]> {
  const extractor = createCachedExtractor(directory, videoPath, async () => source);
  const coarseTrack = await extractor.extractPoseFrames(WINDOW, null);
  const { frames } = await extractor.refinePoseFrames(coarseTrack, { startMs, endMs });
  return frames.filter(({ isRefined }) => isRefined).map(({ tMs }) => tMs);
}

it('repeats an analysis without inference', async () => {
  await refineRange(200, 400);
  const extractSpy = jest.spyOn(source, 'extractPoseFrames');
  const refineSpy = jest.spyOn(source, 'refinePoseFrames');

  expect(await refineRange(200, 400)).toEqual([200, 300, 400]);
  expect(extractSpy).not.toHaveBeenCalled();
  expect(refineSpy).not.toHaveBeenCalled();
});

it('returns no refined frame outside the range, whatever is cached', async () => {
  await refineRange(200, 400);

  expect(await refineRange(400, 500)).toEqual([400, 500]);
});

it('extracts again when the video changes', async () => {
  await refineRange(200, 400);
  writeFileSync(videoPath, 'second content');
  const extractSpy = jest.spyOn(source, 'extractPoseFrames');

  await refineRange(200, 400);

  expect(extractSpy).toHaveBeenCalledTimes(1);
});

it('repeats a failure that the clip caused', async () => {
  jest.spyOn(source, 'extractPoseFrames').mockRejectedValueOnce(new AnalysisError('no_person', ''));
  await expect(refineRange(200, 400)).rejects.toThrow();

  await expect(refineRange(200, 400)).rejects.toMatchObject({ code: 'no_person' });
});

it('does not store a failure to load the model', async () => {
  const error = new AnalysisError('model_unavailable', '');
  jest.spyOn(source, 'extractPoseFrames').mockRejectedValueOnce(error);
  await expect(refineRange(200, 400)).rejects.toBe(error);

  expect(await refineRange(200, 400)).toEqual([200, 300, 400]);
});
