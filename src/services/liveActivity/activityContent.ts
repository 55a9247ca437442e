import type { TFunction } from 'i18next';

import type { LiveActivityContent } from '../../adapters/liveActivity/types';
import type { Marker } from '../../domain/markers/types';
import type { LiveSession } from '../../domain/sessions/types';
import {
  convertFramesToFields,
  formatTimecode,
  getFrameRateSpec,
  type FrameRate,
} from '../../domain/timecode';
import type { ServiceContext } from '../core/serviceContext';

/** Reading the clock twice moves the origin by up to a frame, and a drop-frame minute by two more. */
const ORIGIN_TOLERANCE_MS = 200;

/** Returns the label of `frameCount` read as a time of day, which is not real time at a fractional rate. */
function getLabelMs(frameCount: number, frameRate: FrameRate): number {
  const { hours, minutes, seconds, frames } = convertFramesToFields(frameCount, frameRate);
  const wholeSeconds = (hours * 60 + minutes) * 60 + seconds;
  return Math.round((wholeSeconds + frames / getFrameRateSpec(frameRate).nominalRate) * 1000);
}

/** Uses the clock of `cameraId`. A marker that is on the other camera alone gets that camera's letter. */
function formatMarkerTimecode({ positions }: Marker, cameraId: string, frameRate: FrameRate): string {
  const position = positions.find((candidate) => candidate.cameraId === cameraId) ?? positions[0];
  const timecode = formatTimecode(position.startFrames, frameRate);
  return position.cameraId === cameraId ? timecode : `${timecode} (${position.cameraLabel})`;
}

export function createActivityContent(
  { adapters, clock, cameraClocks }: ServiceContext,
  session: LiveSession,
  t: TFunction,
): LiveActivityContent {
  const { cameras, cameraTarget, frameRate, markerCount } = session;
  const camera = cameras.find(({ label }) => label === cameraTarget) ?? cameras[0];
  if (camera === undefined) throw new Error(`Session ${session.id} has no camera`);
  const frameCount = cameraClocks.getFrames(camera.source, frameRate, clock.getNowMs());
  const lastMarker = session.recentMarkers[0];
  return {
    url: `circletake://sessions/${session.id}`,
    title: `${session.projectName} · ${session.name}`,
    stateLabel: t('liveActivity.recording'),
    cameraLabel: session.cameraMode === 'dual' ? camera.label : null,
    timecodeOriginAt: adapters.clock.getWallClockMs() - getLabelMs(frameCount, frameRate),
    lastMarker: lastMarker
      ? { type: lastMarker.type, timecode: formatMarkerTimecode(lastMarker, camera.id, frameRate) }
      : null,
    markerCountLabel:
      markerCount === 0 ? t('liveActivity.noMarkers') : t('common.markerCount', { count: markerCount }),
    channelName: t('liveActivity.channelName'),
  };
}

export function isSameContent(first: LiveActivityContent, second: LiveActivityContent): boolean {
  const { timecodeOriginAt: firstOriginAt, ...firstTexts } = first;
  const { timecodeOriginAt: secondOriginAt, ...secondTexts } = second;
  return (
    Math.abs(firstOriginAt - secondOriginAt) < ORIGIN_TOLERANCE_MS &&
    JSON.stringify(firstTexts) === JSON.stringify(secondTexts)
  );
}
