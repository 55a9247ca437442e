import type { ReactNode } from 'react';

import type { Camera } from '../../domain/sessions/types';
import type { FrameRate } from '../../domain/timecode';
import { useClockAccessibility } from '../../hooks/useClockAccessibility';
import { useLayout } from '../../hooks/useLayout';
import { CameraClock } from '../timecode/CameraClock';
import { Card } from '../ui';

export function CalibrateClock({ camera, frameRate }: { camera: Camera; frameRate: FrameRate }): ReactNode {
  const { isCompact } = useLayout();
  const accessibilityProps = useClockAccessibility(camera, frameRate);
  return (
    <Card accessible role="timer" {...accessibilityProps} isPadded={false}>
      <CameraClock camera={camera} frameRate={frameRate} fontSize={isCompact ? 30 : 37} isDense={isCompact} />
    </Card>
  );
}
