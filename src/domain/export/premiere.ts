import { formatTimecode, getFrameRateSpec, isDropFrame } from '../timecode';
import { convertToSingleLine } from './text';
import { getEndFrames, getSequenceSpan, type Timeline } from './timeline';
import { serializeXml } from './xml';

const POINT_MARKER_OUT = -1;

/** Returns an xmeml 4 sequence with an empty video track and the markers. */
export function serializePremiereXml({ name, frameRate, markers }: Timeline): string {
  const { nominalRate, denominator } = getFrameRateSpec(frameRate);
  const { startFrames, durationFrames } = getSequenceSpan(markers, frameRate);
  // `ntsc` means a rate of 1000/1001 of the timebase. It does not mean drop-frame.
  const rate = { timebase: nominalRate, ntsc: denominator === 1001 ? 'TRUE' : 'FALSE' };
  const samplecharacteristics = { rate, width: 1920, height: 1080, pixelaspectratio: 'square' };

  return serializeXml('xmeml', {
    '@version': '4',
    sequence: {
      name: convertToSingleLine(name),
      duration: durationFrames,
      rate,
      media: { video: { format: { samplecharacteristics }, track: '' } },
      timecode: {
        rate,
        string: formatTimecode(startFrames, frameRate),
        frame: startFrames,
        displayformat: isDropFrame(frameRate) ? 'DF' : 'NDF',
      },
      marker: markers.map((marker) => ({
        comment: marker.note,
        name: marker.name,
        in: marker.startFrames - startFrames,
        out: marker.isRange ? getEndFrames(marker) - startFrames : POINT_MARKER_OUT,
      })),
    },
  });
}
