import { insertResult, selectResult, selectTrack } from './resultTable';

import { createStrokeRequest } from '~/services/analysis/analysisInputs';
import type { ExtractedResult } from '~/services/analysis/types';
import { launchApp } from '~test/app/launchApp';
import type { SqlJsDatabase } from '~test/fakes/SqlJsDatabase';

let database: SqlJsDatabase;
let analysisId: string;
let result: ExtractedResult;

beforeEach(async () => {
  const app = await launchApp();
  database = app.phone.database;
  analysisId = await app.addAnalysis({ status: 'draft', video: { durationMs: 20_000 } });
  const request = createStrokeRequest(app.getAnalysis(analysisId));
  result = { id: 'result-1', request, ...(await app.phone.analyzer.getAnalysis(request)) };
});

it('returns 600 frames as they were inserted', async () => {
  await insertResult(database, analysisId, result);

  expect(result.track.frames).toHaveLength(600);
  expect(await selectTrack(database, result.id)).toEqual(result.track);
});

it('returns a frame in which the player was not found', async () => {
  const frames = [{ frameIndex: 0, tMs: 33, joints: [], region: null, isRefined: false }];

  await insertResult(database, analysisId, { ...result, track: { ...result.track, frames } });

  expect((await selectTrack(database, result.id)).frames).toEqual(frames);
});

it('returns the request and the readings as they were inserted', async () => {
  const { id, request, stroke } = result;

  await insertResult(database, analysisId, result);

  expect(await selectResult(database, id)).toEqual({
    id,
    analysisId,
    request,
    stroke,
    report: null,
  });
});

it('inserts a result with one statement for each table', async () => {
  const runAsync = jest.spyOn(database, 'runAsync');

  await insertResult(database, analysisId, result);

  expect(runAsync).toHaveBeenCalledTimes(3);
});

it('names the id of a missing result', async () => {
  await expect(selectTrack(database, 'result-9')).rejects.toThrow('result-9');
});
