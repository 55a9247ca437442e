import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { involvesAnyCamera } from '../../domain/markers';
import type { MarkerType } from '../../domain/markers/types';
import { getTargetCameras } from '../../domain/sessions';
import type { LiveSession } from '../../domain/sessions/types';
import { MarkerButton } from './MarkerButton';
import type { SessionMetrics } from './sessionMetrics';

interface MarkerPadProps {
  session: LiveSession;
  metrics: SessionMetrics;
  onTap: (type: MarkerType, tapMs: number) => void;
  ref: Ref<View>;
}

/** The four marker buttons. `useExtraTouches` relies on their order and their equal sizes. */
export function MarkerPad({ session, metrics, onTap, ref }: MarkerPadProps): ReactNode {
  const { arrangement, gap, buttonHeight, minButtonHeight } = metrics;
  const cameraIds = getTargetCameras(session, session.cameraTarget).map((camera) => camera.id);
  const openRange = session.openRanges.find((range) => involvesAnyCamera(range, cameraIds));
  const size =
    arrangement === 'stack'
      ? { flexBasis: 2 * buttonHeight + gap, flexShrink: 1, minHeight: 2 * minButtonHeight + gap }
      : styles.fill;

  return (
    <View ref={ref} style={[size, { gap }]}>
      <View style={[styles.row, { gap }]}>
        <MarkerButton type="OK" openRangeSinceMs={null} onTap={onTap} />
        <MarkerButton type="NG" openRangeSinceMs={null} onTap={onTap} />
      </View>
      <View style={[styles.row, { gap }]}>
        <MarkerButton type="KEEP" openRangeSinceMs={null} onTap={onTap} />
        <MarkerButton type="RANGE" openRangeSinceMs={openRange?.monotonicMs ?? null} onTap={onTap} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
