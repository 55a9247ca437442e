import Papa from 'papaparse';

import type { Marker, MarkerPosition } from '../markers/types';
import type { SyncKind, SyncSource } from '../sync/types';
import { formatTimecode } from '../timecode';
import { getEffectiveSource, type SessionLog } from './sessionLog';
import { sanitizeText } from './text';

const COLUMN_NAMES = [
  'Project',
  'Session',
  'Date and time',
  'Camera',
  'Type',
  'Start',
  'End',
  'Duration (frames)',
  'Frame rate',
  'Note',
  'Sync source',
  'Calibration age (s)',
  'Origin',
];
const SYNC_KIND_NAMES: Record<SyncKind, string> = {
  none: 'None',
  photo: 'Photo',
  offset: 'Offset',
  ltc: 'LTC',
  ble: 'BLE',
};
/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa's default pattern misses a formula with leading whitespace or a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** Returns ISO 8601 local time, such as `2026-01-09T14:02:10+09:00`. */
function formatLocalTime({ createdAt, utcOffsetMinutes }: Marker): string {
  const formatAsUtc = (unixMs: number): string => new Date(unixMs).toISOString();
  const offsetMs = utcOffsetMinutes * 60_000;
  const dateAndTime = formatAsUtc(createdAt + offsetMs).slice(0, 19);
  const hoursAndMinutes = formatAsUtc(Math.abs(offsetMs)).slice(11, 16);
  return `${dateAndTime}${offsetMs < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/** Returns the time between the tap and the last lock, which follows the tap for a corrected marker. */
function getCalibrationAgeSeconds(
  marker: Marker,
  position: MarkerPosition,
  source: SyncSource,
): number | null {
  if (source.lastLockMs === null) return null;
  if (source.status === 'locked' && position.correctedSourceId === null) return 0;
  return Math.floor(Math.abs(marker.monotonicMs - source.lastLockMs) / 1000);
}

function createRow(log: SessionLog, marker: Marker, position: MarkerPosition): (string | number | null)[] {
  const { projectName, name, frameRate } = log.session;
  const { cameraLabel, startFrames, endFrames, correctedSourceId } = position;
  const source = getEffectiveSource(position, log.sourcesById);
  return [
    sanitizeText(projectName),
    sanitizeText(name),
    formatLocalTime(marker),
    cameraLabel,
    marker.type,
    formatTimecode(startFrames, frameRate),
    endFrames === null ? null : formatTimecode(endFrames, frameRate),
    endFrames === null ? null : endFrames - startFrames,
    frameRate,
    sanitizeText(marker.note),
    SYNC_KIND_NAMES[source.kind] + (correctedSourceId === null ? '' : ' (corrected)'),
    getCalibrationAgeSeconds(marker, position, source),
    marker.origin,
  ];
}

/** Returns an RFC 4180 table with one row per marker and camera, in tap order. */
export function serializeCsv(log: SessionLog): string {
  const rows = log.markers.flatMap((marker) =>
    marker.positions.map((position) => createRow(log, marker, position)),
  );
  const table = Papa.unparse([COLUMN_NAMES, ...rows], { newline: '\r\n', escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
