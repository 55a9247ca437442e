import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { involvesAnyCamera } from '../../domain/markers';
import type { MarkerType } from '../../domain/markers/types';
import { getTargetCameras } from '../../domain/sessions';
import type { LiveSession } from '../../domain/sessions/types';
import { PAD_ROWS } from '../../hooks/useExtraTouches';
import { MarkerButton } from './MarkerButton';
import type { SessionMetrics } from './sessionMetrics';

interface MarkerPadProps {
  session: LiveSession;
  metrics: SessionMetrics;
  onTap: (type: MarkerType, tapMs: number) => void;
  ref: Ref<View>;
}

/** The four marker buttons. `useExtraTouches` relies on their equal sizes. */
export function MarkerPad({ session, metrics, onTap, ref }: MarkerPadProps): ReactNode {
  const { arrangement, gap, buttonHeight, minButtonHeight } = metrics;
  const cameraIds = getTargetCameras(session, session.cameraTarget).map((camera) => camera.id);
  const openRange = session.openRanges.find((range) => involvesAnyCamera(range, cameraIds));
  const openRangeSinceMs = openRange?.monotonicMs ?? null;
  const size =
    arrangement === 'stack'
      ? { flexBasis: 2 * buttonHeight + gap, flexShrink: 1, minHeight: 2 * minButtonHeight + gap }
      : styles.fill;

  return (
    <View ref={ref} style={[size, { gap }]}>
      {PAD_ROWS.map((types) => (
        <View key={types.join()} style={[styles.row, { gap }]}>
          {types.map((type) => (
            <MarkerButton
              key={type}
              type={type}
              openRangeSinceMs={type === 'RANGE' ? openRangeSinceMs : null}
              onTap={onTap}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
