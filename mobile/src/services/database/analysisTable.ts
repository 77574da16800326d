import type { Angle, Hand, ShotTypeId } from '@sideon/core/catalog/types';
import type { AnalysisErrorCode } from '@sideon/core/stroke/AnalysisError';

import { insertRows } from './insertRows';
import type { SqlConnection } from './types';

import { createReportSummary } from '~/services/analysis/createReportSummary';
import type { AnalysisRecord, AnalysisStatus } from '~/services/analysis/types';

interface AnalysisRow {
  id: string;
  created_at: number;
  video_path: string;
  thumbnail_path: string | null;
  video_width: number;
  video_height: number;
  duration_ms: number;
  shot_type_id: ShotTypeId;
  angle: Angle;
  hitting_hand: Hand;
  is_two_handed: number;
  trim_start_ms: number;
  trim_end_ms: number;
  player_point_json: string;
  contact_selection_json: string;
  status: AnalysisStatus;
  error_code: AnalysisErrorCode | null;
  error_details_json: string;
  completed_result_id: string | null;
  pending_result_id: string | null;
  restore_points_json: string;
}

/** The added columns belong to the completed result, and are null without one. */
interface JoinedAnalysisRow extends AnalysisRow {
  request_json: string | null;
  issues_json: string | null;
}

export function insertAnalysis(connection: SqlConnection, record: AnalysisRecord): Promise<void> {
  return insertRows(connection, 'analyses', [convertToRow(record)]);
}

export async function updateAnalysis(
  connection: SqlConnection,
  record: AnalysisRecord
): Promise<void> {
  const { id, ...row } = convertToRow(record);
  const assignments = Object.keys(row).map((column) => `${column} = ?`);
  await connection.runAsync(`UPDATE analyses SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(row),
    id,
  ]);
}

/** Resolves with the newest analyses first: all of them, or at most maxCount. */
export async function selectAnalyses(
  connection: SqlConnection,
  maxCount?: number
): Promise<AnalysisRecord[]> {
  const rows = await connection.getAllAsync<JoinedAnalysisRow>(
    `SELECT analyses.*, results.request_json, reports.issues_json
     FROM analyses
     LEFT JOIN results ON results.id = analyses.completed_result_id
     LEFT JOIN reports ON reports.result_id = analyses.completed_result_id
     ORDER BY analyses.created_at DESC, analyses.rowid DESC
     LIMIT ?`,
    // SQLite reads a negative limit as no limit.
    [maxCount ?? -1]
  );
  return rows.map(convertToRecord);
}

/** The foreign keys cascade to every other table. */
export async function deleteAnalysis(connection: SqlConnection, analysisId: string): Promise<void> {
  await connection.runAsync('DELETE FROM analyses WHERE id = ?', [analysisId]);
}

function convertToRow(record: AnalysisRecord): AnalysisRow {
  return {
    id: record.id,
    created_at: record.createdAt,
    video_path: record.videoPath,
    thumbnail_path: record.thumbnailPath,
    video_width: record.videoSize.width,
    video_height: record.videoSize.height,
    duration_ms: record.durationMs,
    shot_type_id: record.shotTypeId,
    angle: record.angle,
    hitting_hand: record.hittingHand,
    is_two_handed: Number(record.isTwoHanded),
    trim_start_ms: record.trimStartMs,
    trim_end_ms: record.trimEndMs,
    player_point_json: JSON.stringify(record.playerPoint),
    contact_selection_json: JSON.stringify(record.contactSelection),
    status: record.status,
    error_code: record.errorCode,
    error_details_json: JSON.stringify(record.errorDetails),
    completed_result_id: record.completedResultId,
    pending_result_id: record.pendingResultId,
    restore_points_json: JSON.stringify(record.restorePoints),
  };
}

function convertToRecord(row: JoinedAnalysisRow): AnalysisRecord {
  const identity = { id: row.id, createdAt: row.created_at };
  return {
    id: row.id,
    createdAt: row.created_at,
    videoPath: row.video_path,
    thumbnailPath: row.thumbnail_path,
    videoSize: { width: row.video_width, height: row.video_height },
    durationMs: row.duration_ms,
    shotTypeId: row.shot_type_id,
    angle: row.angle,
    hittingHand: row.hitting_hand,
    isTwoHanded: row.is_two_handed === 1,
    trimStartMs: row.trim_start_ms,
    trimEndMs: row.trim_end_ms,
    playerPoint: JSON.parse(row.player_point_json),
    contactSelection: JSON.parse(row.contact_selection_json),
    status: row.status,
    errorCode: row.error_code,
    errorDetails: JSON.parse(row.error_details_json),
    completedResultId: row.completed_result_id,
    pendingResultId: row.pending_result_id,
    restorePoints: JSON.parse(row.restore_points_json),
    reportSummary:
      row.request_json === null || row.issues_json === null
        ? null
        : createReportSummary(identity, JSON.parse(row.request_json), JSON.parse(row.issues_json)),
  };
}
