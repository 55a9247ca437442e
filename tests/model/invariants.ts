import assert from 'node:assert/strict';

import { getFrameRateSpec } from '../../src/domain/timecode';
import { getCurrentSource, getSourceAt, type ModelCamera } from './cameraModel';
import { getExpectedFrames, getFrameDistance } from './clockModel';
import type { ModelMarker } from './logModel';
import { getActiveSession, getNowMs, listMarkers, type Shoot } from './shoot';

interface PositionRow {
  startFrames: number;
  endFrames: number | null;
}

function checkFrames(shoot: Shoot, marker: ModelMarker, camera: ModelCamera, row: PositionRow): void {
  const { frameRate } = shoot;
  const { framesPerDay } = getFrameRateSpec(frameRate);
  const source = getSourceAt(camera, marker.timeMs);
  const name = `${marker.type} of ${marker.timeMs} on ${marker.session.name} ${camera.label} (${source.kind})`;
  const startMs = marker.timeMs - marker.reactionTimeMs;
  const start = getExpectedFrames(source, startMs, marker.uncertaintyMs, frameRate);
  assert(
    row.startFrames < framesPerDay &&
      getFrameDistance(row.startFrames, start.frames, frameRate) <= start.toleranceFrames,
    `${name} starts at ${row.startFrames}; expected ${start.frames % framesPerDay} ±${start.toleranceFrames}`,
  );
  if (!Number.isFinite(marker.endMs)) return assert.equal(row.endFrames, null, `${name} has an end`);

  assert.notEqual(row.endFrames, null, `${name} has no end`);
  const end = getExpectedFrames(source, marker.endMs, marker.endUncertaintyMs, frameRate);
  const lengthFrames = row.endFrames - row.startFrames;
  const expectedLengthFrames = end.frames - start.frames;
  assert(
    Math.abs(lengthFrames - expectedLengthFrames) <= start.toleranceFrames + end.toleranceFrames,
    `${name} lasts ${lengthFrames} frames; expected ${expectedLengthFrames}`,
  );
}

/** Every confirmed marker exists once with its frames, and there is no other marker. */
function checkMarkers(shoot: Shoot): void {
  const rows = shoot.app.database.queryRows<PositionRow & { key: string }>(
    `SELECT concat_ws(' ', id, session_id, camera_id, type, deleted_at IS NOT NULL, is_open) AS key,
       start_frames AS startFrames, end_frames AS endFrames
     FROM markers LEFT JOIN marker_positions ON marker_id = id`,
  );
  const positions = listMarkers(shoot).flatMap((marker) =>
    marker.cameras.map((camera) => {
      const flags = [marker.isDeleted, marker.endMs === Infinity].map(Number);
      return {
        marker,
        camera,
        key: [marker.id, marker.session.id, camera.id, marker.type, ...flags].join(' '),
      };
    }),
  );
  assert.deepEqual(rows.map(({ key }) => key).sort(), positions.map(({ key }) => key).sort());
  const rowsByKey = new Map(rows.map((row) => [row.key, row]));
  for (const { marker, camera, key } of positions) checkFrames(shoot, marker, camera, rowsByKey.get(key));
}

const VIOLATION_QUERIES = {
  'A row is orphaned': 'PRAGMA foreign_key_check',
  'A camera has two open ranges': `SELECT camera_id FROM markers JOIN marker_positions ON marker_id = id
    WHERE type = 'RANGE' AND end_monotonic_ms IS NULL GROUP BY camera_id HAVING count(*) > 1`,
  'A marker_count is wrong': `SELECT id FROM sessions WHERE marker_count !=
    (SELECT count(*) FROM markers WHERE session_id = sessions.id AND deleted_at IS NULL)`,
};

function checkTables({ app }: Shoot): void {
  for (const [message, query] of Object.entries(VIOLATION_QUERIES)) {
    assert.equal(app.database.queryRows(query).length, 0, message);
  }
}

function checkExportCount({ app, freeExportsUsed }: Shoot): void {
  const [counts] = app.database.queryRows(
    'SELECT free_exports_used AS stored, (SELECT total(counted) FROM export_records) AS counted FROM entitlement',
  );
  const published = app.services.stores.entitlement.getState().freeExportsUsed;
  for (const [name, count] of Object.entries({ ...counts, published })) {
    assert.equal(count, freeExportsUsed, `The ${name} export count is ${count}; expected ${freeExportsUsed}`);
  }
}

/** The screen shows the right session, with the clocks that a tap would read. */
function checkActiveSession(shoot: Shoot): void {
  const { stores, cameraClocks, clock } = shoot.app.services;
  const { activeSession } = stores.session.getState();
  const { id, cameras } = getActiveSession(shoot);
  assert.equal(activeSession.id, id, 'The wrong session is active');
  assert.equal(
    shoot.app.adapters.keepAwake.isKeptAwake(),
    shoot.recordingSession !== null,
    'Keep-awake is wrong',
  );
  for (const [index, camera] of cameras.entries()) {
    const source = getCurrentSource(camera);
    if (!source.isStored) continue;
    const expected = getExpectedFrames(source, getNowMs(shoot), 0, shoot.frameRate);
    const frames = cameraClocks.getFrames(
      activeSession.cameras[index].source,
      shoot.frameRate,
      clock.getNowMs(),
    );
    assert(
      getFrameDistance(frames, expected.frames, shoot.frameRate) <= expected.toleranceFrames,
      `The clock of ${camera.label} (${source.kind}) reads ${frames}; expected ${expected.frames}`,
    );
  }
}

export function checkInvariants(shoot: Shoot): void {
  assert.deepEqual(shoot.problems, []);
  checkMarkers(shoot);
  checkTables(shoot);
  checkExportCount(shoot);
  checkActiveSession(shoot);
}
