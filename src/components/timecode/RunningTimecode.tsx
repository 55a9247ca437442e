import type { ReactNode } from 'react';

import type { SyncSource } from '../../domain/sync';
import { formatTimecode, type FrameRate } from '../../domain/timecode';
import { useRunningFrames } from '../../hooks/useTicker';
import { TimecodeText } from '../ui';

interface RunningTimecodeProps {
  source: SyncSource;
  frameRate: FrameRate;
  fontSize: number;
  testID?: string;
}

/** The only component that renders on each frame. Screen readers skip it, because it never stands still. */
export function RunningTimecode({ source, frameRate, fontSize, testID }: RunningTimecodeProps): ReactNode {
  const frames = useRunningFrames(source, frameRate);
  return (
    <TimecodeText aria-hidden testID={testID} text={formatTimecode(frames, frameRate)} fontSize={fontSize} />
  );
}
