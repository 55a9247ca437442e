import { formatTimecode, isDropFrame, type FrameRate } from '../timecode';
import { convertToSingleLine } from './text';
import type { Timeline, TimelineMarker } from './timeline';

/** An event number has three digits. */
export const MAX_EDL_EVENT_COUNT = 999;

/** Resolve is reported to corrupt characters outside the Basic Multilingual Plane. */
const SUPPLEMENTARY_CHARACTER_PATTERN = /[\u{10000}-\u{10ffff}]/gu;
/** A line that starts like this is read as an event or a header statement. */
const STATEMENT_PATTERN = /^(\d|TITLE:|FCM:)/i;

/** EDL has no escape, so the field separator is replaced. */
function sanitizeField(text: string): string {
  return convertToSingleLine(text).replace(/\|/g, '/').replace(SUPPLEMENTARY_CHARACTER_PATTERN, '?');
}

function formatNote(note: string): string {
  const field = sanitizeField(note);
  return STATEMENT_PATTERN.test(field) ? `- ${field}` : field;
}

function formatEvent(marker: TimelineMarker, eventNumber: number, frameRate: FrameRate): string {
  const inPoint = formatTimecode(marker.startFrames, frameRate);
  const outPoint = formatTimecode(marker.startFrames + 1, frameRate);
  const paddedNumber = String(eventNumber).padStart(3, '0');
  return (
    `${paddedNumber}  001      V     C        ${inPoint} ${outPoint} ${inPoint} ${outPoint}  \n` +
    `${formatNote(marker.note)} |C:ResolveColor${marker.color} |M:${marker.name} |D:${marker.durationFrames}\n\n`
  );
}

/** Returns a DaVinci Resolve marker EDL. */
export function serializeResolveEdl({ name, frameRate, markers }: Timeline): string {
  const countMode = isDropFrame(frameRate) ? 'DROP FRAME' : 'NON-DROP FRAME';
  const events = markers.map((marker, index) => formatEvent(marker, index + 1, frameRate));
  return `TITLE: ${sanitizeField(name)}\nFCM: ${countMode}\n\n${events.join('')}`;
}
