import { formatTimecode, type FrameRate } from '../timecode';
import { convertToSingleLine } from './text';
import { getEndFrames, type Timeline, type TimelineMarker } from './timeline';

/** The import may ignore the duration column, so a range's comment repeats its end. */
function formatComment(marker: TimelineMarker, frameRate: FrameRate): string {
  const rangeEnd = marker.isRange ? `[end ${formatTimecode(getEndFrames(marker), frameRate)}]` : '';
  return convertToSingleLine(`${marker.note} ${rangeEnd}`);
}

/** Returns Avid Media Composer marker text: six tab-separated columns, without a header or quoting. */
export function serializeAvidText({ frameRate, markers }: Timeline): string {
  const lines = markers.map((marker) => {
    const columns = [
      marker.name,
      formatTimecode(marker.startFrames, frameRate),
      'V1',
      marker.color.toLowerCase(),
      formatComment(marker, frameRate),
      marker.durationFrames,
    ];
    return `${columns.join('\t')}\n`;
  });
  return lines.join('');
}
