import { serializeAvidText } from './avid';
import { serializeFcpxml } from './fcpxml';
import { createFileName } from './fileName';
import { FILE_TYPES, type TextFile, type TimelineFormat } from './formats';
import { serializePremiereXml } from './premiere';
import { MAX_EDL_EVENT_COUNT, serializeResolveEdl } from './resolve';
import type { TakeFile } from './takeFile';
import { mergeByFrame, splitAtMidnight, type Timeline, type TimelineMarker } from './timeline';

interface TimelineWriter {
  serializeTimeline: (timeline: Timeline) => string;
  maxMarkerCount: number;
}

const TIMELINE_WRITERS: Record<TimelineFormat, TimelineWriter> = {
  resolve: { serializeTimeline: serializeResolveEdl, maxMarkerCount: MAX_EDL_EVENT_COUNT },
  fcpxml: { serializeTimeline: serializeFcpxml, maxMarkerCount: Infinity },
  avid: { serializeTimeline: serializeAvidText, maxMarkerCount: Infinity },
  premiere: { serializeTimeline: serializePremiereXml, maxMarkerCount: Infinity },
};

function splitIntoChunks(markers: TimelineMarker[], maxMarkerCount: number): TimelineMarker[][] {
  const chunks: TimelineMarker[][] = [];
  for (let index = 0; index < markers.length; index += maxMarkerCount) {
    chunks.push(markers.slice(index, index + maxMarkerCount));
  }
  return chunks;
}

/** Returns one file per camera that has markers, and numbered files when a camera needs several. */
export function createTimelineFiles(takeFile: TakeFile, timelineFormat: TimelineFormat): TextFile[] {
  const { project, session } = takeFile;
  const { serializeTimeline, maxMarkerCount } = TIMELINE_WRITERS[timelineFormat];

  return takeFile.cameras.flatMap(({ label }) => {
    const entries = takeFile.markers.filter(({ camera }) => camera === label);
    const parts = splitAtMidnight(entries, session.frameRate).flatMap((dayMarkers) =>
      splitIntoChunks(mergeByFrame(dayMarkers), maxMarkerCount),
    );
    return parts.map((markers, partIndex) => {
      const partName = parts.length === 1 ? label : `${label} part ${partIndex + 1}`;
      return {
        fileName: createFileName(
          project,
          session.name,
          ` - ${partName}${FILE_TYPES[timelineFormat].extension}`,
        ),
        content: serializeTimeline({
          projectName: project,
          name: `${project} ${session.name} ${partName}`,
          frameRate: session.frameRate,
          markers,
        }),
      };
    });
  });
}
