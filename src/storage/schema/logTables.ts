/** Schema version 1: what the user logs. Columns ending in `_ms` are monotonic time, `_at` Unix time. */
export const LOG_TABLES_SQL = `
CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  camera_mode TEXT NOT NULL CHECK (camera_mode IN ('single', 'dual')),
  frame_rate TEXT NOT NULL
    CHECK (frame_rate IN ('23.976', '24', '25', '29.97DF', '29.97NDF', '30', '50', '59.94DF', '60')),
  camera_target TEXT NOT NULL DEFAULT 'both' CHECK (camera_target IN ('A', 'B', 'both')),
  recording_since_ms REAL,
  -- Increases each time a session is opened, so the highest value is the last one opened.
  open_sequence INTEGER UNIQUE,
  -- Maintained by the triggers on markers.
  marker_count INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_project ON sessions (project_id);
CREATE UNIQUE INDEX one_recording_session ON sessions (recording_since_ms IS NOT NULL)
  WHERE recording_since_ms IS NOT NULL;

CREATE TABLE recording_stops (
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  monotonic_ms REAL NOT NULL
) STRICT;
CREATE INDEX recording_stops_by_time ON recording_stops (session_id, monotonic_ms);

CREATE TABLE cameras (
  id TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  label TEXT NOT NULL CHECK (label IN ('A', 'B')),
  input_json TEXT,
  -- The calibration whose correction offer the user has answered.
  reviewed_calibration_id TEXT,
  UNIQUE (session_id, label)
) STRICT;

CREATE TABLE sync_sources (
  id TEXT PRIMARY KEY,
  camera_id TEXT NOT NULL REFERENCES cameras (id) ON DELETE CASCADE,
  calibration_id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('none', 'photo', 'offset', 'ltc', 'ble')),
  is_time_of_day INTEGER NOT NULL CHECK (is_time_of_day IN (0, 1)),
  ref_timecode_frames INTEGER NOT NULL,
  ref_monotonic_ms REAL NOT NULL,
  offset_frames INTEGER NOT NULL,
  valid_from_ms REAL NOT NULL,
  last_lock_ms REAL,
  status TEXT NOT NULL CHECK (status IN ('locked', 'free-running', 'lost')),
  ble_device_id TEXT,
  UNIQUE (camera_id, id)
) STRICT;
CREATE INDEX sync_sources_by_time ON sync_sources (camera_id, valid_from_ms);

-- The total that corrections have added to the markers of a source. Markers that arrive later get it too.
CREATE TABLE source_corrections (
  source_id TEXT PRIMARY KEY REFERENCES sync_sources (id) ON DELETE CASCADE,
  corrected_source_id TEXT NOT NULL REFERENCES sync_sources (id) ON DELETE CASCADE,
  correction_frames INTEGER NOT NULL
) STRICT;

CREATE TABLE markers (
  id TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('OK', 'NG', 'KEEP', 'RANGE')),
  monotonic_ms REAL NOT NULL,
  end_monotonic_ms REAL CHECK (end_monotonic_ms IS NULL OR (type = 'RANGE' AND end_monotonic_ms >= monotonic_ms)),
  note TEXT NOT NULL CHECK (length(note) <= 2000),
  origin TEXT NOT NULL CHECK (origin IN ('phone', 'tablet', 'watch')),
  created_at INTEGER NOT NULL,
  utc_offset_minutes INTEGER NOT NULL,
  deleted_at INTEGER
) STRICT;
CREATE INDEX markers_by_time ON markers (session_id, monotonic_ms);
-- An open range sorts after every end time.
CREATE INDEX ranges_by_end ON markers (session_id, ifnull(end_monotonic_ms, 1e18)) WHERE type = 'RANGE';

CREATE TABLE marker_positions (
  marker_id TEXT NOT NULL REFERENCES markers (id) ON DELETE CASCADE,
  camera_id TEXT NOT NULL,
  sync_source_id TEXT NOT NULL,
  start_frames INTEGER NOT NULL CHECK (start_frames >= 0),
  end_frames INTEGER CHECK (end_frames >= start_frames),
  is_open INTEGER NOT NULL CHECK (is_open = 0 OR (is_open = 1 AND end_frames IS NULL)),
  PRIMARY KEY (marker_id, camera_id),
  FOREIGN KEY (camera_id, sync_source_id) REFERENCES sync_sources (camera_id, id)
) STRICT, WITHOUT ROWID;
CREATE INDEX marker_positions_by_source ON marker_positions (camera_id, sync_source_id);
CREATE UNIQUE INDEX one_open_range_per_camera ON marker_positions (camera_id) WHERE is_open = 1;

CREATE TRIGGER count_inserted_marker AFTER INSERT ON markers WHEN new.deleted_at IS NULL BEGIN
  UPDATE sessions SET marker_count = marker_count + 1 WHERE id = new.session_id;
END;
CREATE TRIGGER count_removed_marker AFTER DELETE ON markers WHEN old.deleted_at IS NULL BEGIN
  UPDATE sessions SET marker_count = marker_count - 1 WHERE id = old.session_id;
END;
CREATE TRIGGER count_soft_deleted_marker AFTER UPDATE OF deleted_at ON markers BEGIN
  UPDATE sessions SET marker_count = marker_count + (new.deleted_at IS NULL) - (old.deleted_at IS NULL)
  WHERE id = new.session_id;
END;
`;
