import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Marker } from '../../domain/markers/types';
import { formatTimecode, type FrameRate } from '../../domain/timecode';
import { CONTROL_MAX_FONT_SCALE } from '../../theme';
import { MarkerStrip } from '../markers/MarkerStrip';
import { Card, Text } from '../ui';

const PLACEHOLDER_TIME = '--:--:--';

interface SeekStripCardProps {
  /** In tap order. */
  markers: Marker[];
  frameRate: FrameRate;
  onSeek: (monotonicMs: number) => void;
}

export function SeekStripCard({ markers, frameRate, onSeek }: SeekStripCardProps): ReactNode {
  const firstPosition = markers[0]?.positions[0];
  const lastPosition = markers.at(-1)?.positions[0];

  function renderTime(frameCount: number | undefined): ReactNode {
    return (
      <Text variant="monoSmall" tone="secondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {frameCount === undefined
          ? PLACEHOLDER_TIME
          : formatTimecode(frameCount, frameRate).slice(0, PLACEHOLDER_TIME.length)}
      </Text>
    );
  }

  return (
    <Card>
      <MarkerStrip markers={markers} size="large" onSeek={onSeek} />
      <View style={styles.times}>
        {renderTime(firstPosition?.startFrames)}
        {renderTime(lastPosition?.endFrames ?? lastPosition?.startFrames)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
