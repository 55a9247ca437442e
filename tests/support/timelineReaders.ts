import { XMLParser } from 'fast-xml-parser';

import type { TimelineFormat } from '../../src/domain/export';
import { getFrameRateSpec, parseTimecode, type FrameRate } from '../../src/domain/timecode';

/** A marker as an editing application would read it. The readers throw on a malformed file. */
export interface ImportedMarker {
  name: string;
  startFrames: number;
  durationFrames: number;
  note: string;
}

const EDL_HEADER_PATTERN = /^TITLE: .+\nFCM: (NON-)?DROP FRAME$/;
const EDL_EVENT_PATTERN =
  /^\d{3} {2}001 {6}V {5}C {8}(\S{11}) (\S{11}) \1 \2 {2}\n(?!\d)([^|\n]*) \|C:ResolveColor\w+ \|M:([^|]+) \|D:(\d+)$/;
const AVID_LINE_PATTERN = /^([^\t]+)\t(\S{11})\tV1\t(?:green|red|yellow|blue)\t([^\t]*)\t(\d+)$/;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  isArray: (name) => name === 'marker',
});

export function parseXml(content: string) {
  return xmlParser.parse(content, true);
}

function matchOrThrow(pattern: RegExp, text: string): string[] {
  const match = pattern.exec(text);
  if (match === null) throw new Error(`text ${JSON.stringify(text)} does not match ${pattern}`);
  return match.slice(1);
}

function readEdl(content: string, frameRate: FrameRate): ImportedMarker[] {
  const [header, ...events] = content.trimEnd().split('\n\n');
  matchOrThrow(EDL_HEADER_PATTERN, header);
  return events.map((event) => {
    const [inPoint, , note, name, duration] = matchOrThrow(EDL_EVENT_PATTERN, event);
    return { name, startFrames: parseTimecode(inPoint, frameRate), durationFrames: Number(duration), note };
  });
}

function readAvidText(content: string, frameRate: FrameRate): ImportedMarker[] {
  const lines = content.trimEnd().split('\n');
  return lines.map((line) => {
    const [name, timecode, comment, duration] = matchOrThrow(AVID_LINE_PATTERN, line);
    const note = comment.replace(/ ?\[end \S{11}\]$/, '');
    return { name, startFrames: parseTimecode(timecode, frameRate), durationFrames: Number(duration), note };
  });
}

/** Pairs each "RANGE end" marker with the range before it. */
function readFcpxml(content: string, frameRate: FrameRate): ImportedMarker[] {
  const { numerator, denominator } = getFrameRateSpec(frameRate);
  const markers: ImportedMarker[] = [];
  for (const { start, value, note } of parseXml(content).fcpxml.library.event.project.sequence.spine.gap
    .marker) {
    const [ticks, timescale] = matchOrThrow(/^(\d+)\/(\d+)s$/, start).map(Number);
    const startFrames = (ticks * numerator) / (timescale * denominator);
    if (value === 'RANGE end') {
      const range = markers.findLast(({ name }) => name.includes('RANGE'))!;
      range.durationFrames = startFrames - range.startFrames;
    } else {
      markers.push({ name: value, startFrames, durationFrames: 1, note });
    }
  }
  return markers;
}

function readPremiereXml(content: string): ImportedMarker[] {
  const { timecode, marker: markers } = parseXml(content).xmeml.sequence;
  return markers.map((marker: Record<string, string>) => ({
    name: marker.name,
    startFrames: Number(timecode.frame) + Number(marker.in),
    durationFrames: marker.out === '-1' ? 1 : Number(marker.out) - Number(marker.in),
    note: marker.comment,
  }));
}

const READERS = { resolve: readEdl, fcpxml: readFcpxml, avid: readAvidText, premiere: readPremiereXml };

export function readTimelineFile(
  content: string,
  format: TimelineFormat,
  frameRate: FrameRate,
): ImportedMarker[] {
  return READERS[format](content, frameRate);
}
