import type { PoseTrack } from '@sideon/core/pose/types';

import { insertRows } from './insertRows';
import { insertMetricReadings, selectMetricReadings } from './metricReadingTable';
import { insertPoseFrames, selectPoseFrames } from './poseFrameTable';
import { selectReport } from './reportTable';
import type { SqlConnection } from './types';

import type { AnalysisResult, ExtractedResult } from '~/services/analysis/types';

interface ResultRow {
  id: string;
  analysis_id: string;
  frame_width: number;
  frame_height: number;
  request_json: string;
  /** The StrokeReading without its readings, which have their own table. */
  stroke_json: string;
}

/** Inserts the result with its readings and pose frames. The caller provides the transaction. */
export async function insertResult(
  connection: SqlConnection,
  analysisId: string,
  result: ExtractedResult
): Promise<void> {
  const { readings, ...stroke } = result.stroke;
  await insertRows<ResultRow>(connection, 'results', [
    {
      id: result.id,
      analysis_id: analysisId,
      frame_width: result.track.frameSize.width,
      frame_height: result.track.frameSize.height,
      request_json: JSON.stringify(result.request),
      stroke_json: JSON.stringify(stroke),
    },
  ]);
  await insertMetricReadings(connection, result.id, readings);
  await insertPoseFrames(connection, result.id, result.track.frames);
}

export async function selectResult(
  connection: SqlConnection,
  resultId: string
): Promise<AnalysisResult> {
  const row = await selectResultRow(connection, resultId);
  return {
    id: row.id,
    analysisId: row.analysis_id,
    request: JSON.parse(row.request_json),
    stroke: {
      ...JSON.parse(row.stroke_json),
      readings: await selectMetricReadings(connection, resultId),
    },
    report: await selectReport(connection, resultId),
  };
}

export async function selectTrack(connection: SqlConnection, resultId: string): Promise<PoseTrack> {
  const row = await selectResultRow(connection, resultId);
  return {
    frameSize: { width: row.frame_width, height: row.frame_height },
    frames: await selectPoseFrames(connection, resultId),
  };
}

/** The foreign keys cascade to the result's frames, readings and report. */
export async function deleteResultsExcept(
  connection: SqlConnection,
  analysisId: string,
  retainedIds: string[]
): Promise<void> {
  const placeholders = retainedIds.map(() => '?').join(', ');
  await connection.runAsync(
    `DELETE FROM results WHERE analysis_id = ? AND id NOT IN (${placeholders})`,
    [analysisId, ...retainedIds]
  );
}

async function selectResultRow(connection: SqlConnection, resultId: string): Promise<ResultRow> {
  const [row] = await connection.getAllAsync<ResultRow | undefined>(
    'SELECT * FROM results WHERE id = ?',
    [resultId]
  );
  if (!row) {
    throw new Error(`Result ${resultId} does not exist.`);
  }
  return row;
}
