import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RangeEdge } from '../../domain/markers';
import type { Marker } from '../../domain/markers/types';
import { formatTimecode, type FrameRate } from '../../domain/timecode';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { CONTROL_MAX_FONT_SCALE, SPACING } from '../../theme';
import { CameraTag, Card, Text, TimecodeText } from '../ui';

interface MarkerTimeCardProps {
  marker: Marker;
  frameRate: FrameRate;
  /** Dims the other edge of a range. */
  selectedEdge?: RangeEdge;
}

export function MarkerTimeCard({ marker, frameRate, selectedEdge }: MarkerTimeCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { isShort } = useLayout();
  const [firstPosition] = marker.positions;

  function renderEdge(edge: RangeEdge, frameCount: number): ReactNode {
    const isDimmed = selectedEdge !== undefined && selectedEdge !== edge;
    return (
      <View accessible style={styles.edge}>
        <TimecodeText
          text={formatTimecode(frameCount, frameRate)}
          fontSize={isShort ? 22 : 28}
          tone={isDimmed ? 'secondary' : 'primary'}
        />
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {t(`markers.edges.${edge}`)}
        </Text>
      </View>
    );
  }

  return (
    <Card>
      {marker.positions.map(({ cameraLabel, startFrames, endFrames }) => (
        <View key={cameraLabel} style={styles.camera}>
          <CameraTag label={cameraLabel} />
          {endFrames === null ? (
            <TimecodeText text={formatTimecode(startFrames, frameRate)} fontSize={isShort ? 30 : 34} />
          ) : (
            <View style={styles.edges}>
              {renderEdge('start', startFrames)}
              {renderEdge('end', endFrames)}
            </View>
          )}
        </View>
      ))}
      {marker.type === 'RANGE' && (
        <Text variant="caption" tone="range">
          {firstPosition.endFrames === null
            ? t('markers.rangeIsOpen')
            : t('markers.rangeLength', {
                length: formatTimecode(firstPosition.endFrames - firstPosition.startFrames, frameRate),
              })}
        </Text>
      )}
      <Text variant="caption" tone="secondary">
        {t(`markers.origins.${marker.origin}`)} · {formatDateTime(marker.createdAt)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  camera: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  edges: { flex: 1 },
  edge: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
});
