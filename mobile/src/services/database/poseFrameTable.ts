import type { PoseFrame } from '@sideon/core/pose/types';

import { insertRows } from './insertRows';
import type { SqlConnection } from './types';

interface PoseFrameRow {
  frame_index: number;
  t_ms: number;
  is_refined: number;
  region_json: string;
  joints_json: string;
}

export function insertPoseFrames(
  connection: SqlConnection,
  resultId: string,
  frames: PoseFrame[]
): Promise<void> {
  const rows = frames.map((frame) => ({
    result_id: resultId,
    frame_index: frame.frameIndex,
    t_ms: frame.tMs,
    is_refined: Number(frame.isRefined),
    region_json: JSON.stringify(frame.region),
    joints_json: JSON.stringify(frame.joints),
  }));
  return insertRows(connection, 'pose_frames', rows);
}

export async function selectPoseFrames(
  connection: SqlConnection,
  resultId: string
): Promise<PoseFrame[]> {
  const rows = await connection.getAllAsync<PoseFrameRow>(
    `SELECT frame_index, t_ms, is_refined, region_json, joints_json
     FROM pose_frames WHERE result_id = ? ORDER BY frame_index`,
    [resultId]
  );
  return rows.map((row) => ({
    frameIndex: row.frame_index,
    tMs: row.t_ms,
    joints: JSON.parse(row.joints_json),
    region: JSON.parse(row.region_json),
    isRefined: row.is_refined === 1,
  }));
}
