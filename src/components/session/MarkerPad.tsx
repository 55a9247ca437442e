import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { involvesAnyCamera } from '../../domain/markers';
import type { MarkerType } from '../../domain/markers/types';
import { getTargetCameras } from '../../domain/sessions';
import type { LiveSession } from '../../domain/sessions/types';
import { useServices } from '../../hooks/useServices';
import { MarkerButton } from './MarkerButton';
import type { SessionMetrics } from './sessionMetrics';

interface MarkerPadProps {
  session: LiveSession;
  metrics: SessionMetrics;
}

/** The four marker buttons. */
export function MarkerPad({ session, metrics }: MarkerPadProps): ReactNode {
  const { marking } = useServices();
  const { id, cameraTarget } = session;
  const { arrangement, gap, buttonHeight, minButtonHeight } = metrics;
  const cameraIds = getTargetCameras(session, cameraTarget).map((camera) => camera.id);
  const openRange = session.openRanges.find((range) => involvesAnyCamera(range, cameraIds));
  const size =
    arrangement === 'stack'
      ? { flexBasis: 2 * buttonHeight + gap, flexShrink: 1, minHeight: 2 * minButtonHeight + gap }
      : styles.fill;

  function handleTap(type: MarkerType, tapMs: number): void {
    void marking.markTap({ id, cameraTarget }, type, tapMs);
  }

  return (
    <View style={[size, { gap }]}>
      <View style={[styles.row, { gap }]}>
        <MarkerButton type="OK" openRangeSinceMs={null} onTap={handleTap} />
        <MarkerButton type="NG" openRangeSinceMs={null} onTap={handleTap} />
      </View>
      <View style={[styles.row, { gap }]}>
        <MarkerButton type="KEEP" openRangeSinceMs={null} onTap={handleTap} />
        <MarkerButton type="RANGE" openRangeSinceMs={openRange?.monotonicMs ?? null} onTap={handleTap} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
