/** Schema version 1: the app's own state. Columns ending in `_ms` are monotonic time, `_at` Unix time. */
export const STATE_TABLES_SQL = `
CREATE TABLE clock_anchor (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  boot_id TEXT,
  base_ms REAL NOT NULL,
  restart_ms REAL,
  monotonic_ms REAL NOT NULL,
  saved_at REAL NOT NULL
) STRICT;

-- Where a tap goes, over time. Taps that the watch delivers late are looked up here.
CREATE TABLE marking_contexts (
  valid_from_ms REAL NOT NULL,
  session_id TEXT REFERENCES sessions (id) ON DELETE SET NULL,
  camera_target TEXT NOT NULL CHECK (camera_target IN ('A', 'B', 'both')),
  reaction_time_ms INTEGER NOT NULL
) STRICT;
CREATE INDEX marking_contexts_by_time ON marking_contexts (valid_from_ms);
CREATE INDEX marking_contexts_by_session ON marking_contexts (session_id);

CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  value_json TEXT NOT NULL
) STRICT;

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  free_exports_used INTEGER NOT NULL CHECK (free_exports_used BETWEEN 0 AND 5),
  pro_active INTEGER NOT NULL CHECK (pro_active IN (0, 1)),
  pro_expires_at INTEGER
) STRICT;
INSERT INTO entitlement VALUES (1, 0, 0, NULL);

CREATE TABLE export_records (
  id TEXT PRIMARY KEY,
  -- A record outlives its session, so deleting a session during a share does not change the count.
  session_id TEXT REFERENCES sessions (id) ON DELETE SET NULL,
  created_at INTEGER NOT NULL,
  was_pro INTEGER NOT NULL CHECK (was_pro IN (0, 1)),
  completed INTEGER NOT NULL DEFAULT 0 CHECK (completed IN (0, 1)),
  counted INTEGER NOT NULL DEFAULT 0 CHECK (counted IN (0, completed))
) STRICT;
CREATE INDEX export_records_by_session ON export_records (session_id);
`;
