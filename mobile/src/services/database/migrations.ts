/**
 * The script at index i upgrades schema version i to i + 1. Append a script for every change to a
 * table or a JSON column, and never edit a released one.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE analyses (
    id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL,
    video_path TEXT NOT NULL,
    thumbnail_path TEXT,
    video_width REAL NOT NULL,
    video_height REAL NOT NULL,
    duration_ms REAL NOT NULL,
    shot_type_id TEXT NOT NULL,
    angle TEXT NOT NULL,
    hitting_hand TEXT NOT NULL,
    is_two_handed INTEGER NOT NULL,
    trim_start_ms REAL NOT NULL,
    trim_end_ms REAL NOT NULL,
    player_point_json TEXT NOT NULL,
    contact_selection_json TEXT NOT NULL,
    status TEXT NOT NULL,
    error_code TEXT,
    error_details_json TEXT NOT NULL,
    completed_result_id TEXT,
    pending_result_id TEXT,
    restore_points_json TEXT NOT NULL
  ) STRICT;
  CREATE INDEX analyses_by_created_at ON analyses (created_at);

  CREATE TABLE results (
    id TEXT PRIMARY KEY,
    analysis_id TEXT NOT NULL REFERENCES analyses (id) ON DELETE CASCADE,
    frame_width REAL NOT NULL,
    frame_height REAL NOT NULL,
    request_json TEXT NOT NULL,
    stroke_json TEXT NOT NULL
  ) STRICT;
  CREATE INDEX results_by_analysis_id ON results (analysis_id);

  CREATE TABLE pose_frames (
    result_id TEXT NOT NULL REFERENCES results (id) ON DELETE CASCADE,
    frame_index INTEGER NOT NULL,
    t_ms REAL NOT NULL,
    is_refined INTEGER NOT NULL,
    region_json TEXT NOT NULL,
    joints_json TEXT NOT NULL,
    PRIMARY KEY (result_id, frame_index)
  ) STRICT;

  CREATE TABLE metric_readings (
    result_id TEXT NOT NULL REFERENCES results (id) ON DELETE CASCADE,
    metric TEXT NOT NULL,
    is_visible INTEGER NOT NULL,
    value REAL,
    note TEXT NOT NULL,
    PRIMARY KEY (result_id, metric)
  ) STRICT;

  CREATE TABLE reports (
    result_id TEXT PRIMARY KEY REFERENCES results (id) ON DELETE CASCADE,
    working_json TEXT NOT NULL,
    issues_json TEXT NOT NULL,
    fix_steps_json TEXT NOT NULL,
    drill TEXT NOT NULL,
    hidden_json TEXT NOT NULL,
    model_version TEXT NOT NULL
  ) STRICT;
  `,
];
