/** Times that end in `_ms` are on the phone's monotonic clock, unless the name starts with `watch_`. */
export const WATCH_TABLES_SQL = `
-- Outlives the marker, so that a repeated event cannot bring back a marker that was undone.
CREATE TABLE watch_events (
  id TEXT PRIMARY KEY,
  discard_reason TEXT CHECK (discard_reason IN ('noSession', 'sessionDeleted', 'malformed')),
  is_notice_pending INTEGER NOT NULL CHECK (is_notice_pending IN (0, 1)),
  CHECK (is_notice_pending = 0 OR discard_reason IS NOT NULL)
) STRICT, WITHOUT ROWID;
CREATE INDEX watch_events_pending_notices ON watch_events (discard_reason) WHERE is_notice_pending = 1;

-- Ends that arrived before their start. A range id is the id of the range's marker.
CREATE TABLE watch_range_ends (
  range_id TEXT PRIMARY KEY,
  end_ms REAL NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE watch_offset_samples (
  watch_boot_id TEXT NOT NULL,
  watch_continuous_ms REAL NOT NULL,
  watch_wall_clock_ms REAL NOT NULL,
  offset_ms REAL NOT NULL,
  uncertainty_ms REAL NOT NULL CHECK (uncertainty_ms >= 0),
  PRIMARY KEY (watch_boot_id, watch_continuous_ms)
) STRICT, WITHOUT ROWID;
CREATE INDEX watch_offset_samples_by_wall_clock ON watch_offset_samples (watch_wall_clock_ms);
`;
