import { isDropFrame, type FrameRate } from '../timecode';
import { convertToSingleLine } from './text';
import { getEndFrames, getSequenceSpan, mergeByFrame, type Timeline, type TimelineMarker } from './timeline';
import { serializeXml } from './xml';

/** A frame lasts `ticksPerFrame / timescale` seconds. `suffix` ends Final Cut Pro's name of the format. */
const VIDEO_FORMATS: Record<FrameRate, { ticksPerFrame: number; timescale: number; suffix: string }> = {
  '23.976': { ticksPerFrame: 1001, timescale: 24000, suffix: '2398' },
  '24': { ticksPerFrame: 100, timescale: 2400, suffix: '24' },
  '25': { ticksPerFrame: 100, timescale: 2500, suffix: '25' },
  '29.97DF': { ticksPerFrame: 1001, timescale: 30000, suffix: '2997' },
  '29.97NDF': { ticksPerFrame: 1001, timescale: 30000, suffix: '2997' },
  '30': { ticksPerFrame: 100, timescale: 3000, suffix: '30' },
  '50': { ticksPerFrame: 100, timescale: 5000, suffix: '50' },
  '59.94DF': { ticksPerFrame: 1001, timescale: 60000, suffix: '5994' },
  '60': { ticksPerFrame: 100, timescale: 6000, suffix: '60' },
};
const FORMAT_ID = 'r1';

function formatTime(frameCount: number, frameRate: FrameRate): string {
  const { ticksPerFrame, timescale } = VIDEO_FORMATS[frameRate];
  return `${frameCount * ticksPerFrame}/${timescale}s`;
}

/** A Final Cut Pro marker lasts one frame, so each range gets a second marker at its exclusive end. */
function addRangeEndMarkers(markers: TimelineMarker[]): TimelineMarker[] {
  const endMarkers = markers
    .filter(({ isRange }) => isRange)
    .map((range) => ({
      ...range,
      startFrames: getEndFrames(range),
      durationFrames: 1,
      name: 'RANGE end',
      note: '',
    }));
  return mergeByFrame([...markers, ...endMarkers]);
}

/** Returns FCPXML 1.9 with one gap that holds every marker. */
export function serializeFcpxml(timeline: Timeline): string {
  const { frameRate } = timeline;
  const markers = addRangeEndMarkers(timeline.markers);
  const span = getSequenceSpan(markers, frameRate);
  const start = formatTime(span.startFrames, frameRate);
  const duration = formatTime(span.durationFrames, frameRate);
  const frameDuration = formatTime(1, frameRate);

  const format = {
    '@id': FORMAT_ID,
    '@name': `FFVideoFormat1080p${VIDEO_FORMATS[frameRate].suffix}`,
    '@frameDuration': frameDuration,
    '@width': 1920,
    '@height': 1080,
  };
  // With `offset` and `start` equal to the sequence's `tcStart`, marker times are absolute.
  const gap = {
    '@name': 'Gap',
    '@offset': start,
    '@start': start,
    '@duration': duration,
    marker: markers.map((marker) => ({
      '@start': formatTime(marker.startFrames, frameRate),
      '@duration': frameDuration,
      '@value': marker.name,
      '@note': marker.note,
    })),
  };
  const sequence = {
    '@format': FORMAT_ID,
    '@duration': duration,
    '@tcStart': start,
    '@tcFormat': isDropFrame(frameRate) ? 'DF' : 'NDF',
    spine: { gap },
  };
  const project = { '@name': convertToSingleLine(timeline.name), sequence };

  return serializeXml('fcpxml', {
    '@version': '1.9',
    resources: { format },
    library: { event: { '@name': convertToSingleLine(timeline.projectName), project } },
  });
}
