import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Camera } from '../../domain/sessions/types';
import type { FrameRate } from '../../domain/timecode';
import { SPACING } from '../../theme';
import { CameraTag, Icon } from '../ui';
import { RunningTimecode } from './RunningTimecode';
import { SyncBadge } from './SyncBadge';
import { SyncStatus } from './SyncStatus';

interface CameraClockProps {
  camera: Camera;
  frameRate: FrameRate;
  fontSize: number;
  /** Halves the padding, for a screen with little height. */
  isDense?: boolean;
  /** Shows that a tap opens Calibrate. */
  isPressable?: boolean;
}

/** The content of a clock card: label, badge, status and running digits. */
export function CameraClock({
  camera,
  frameRate,
  fontSize,
  isDense = false,
  isPressable = false,
}: CameraClockProps): ReactNode {
  return (
    <View style={isDense ? styles.denseClock : styles.clock}>
      <View style={styles.statusRow}>
        <CameraTag label={camera.label} />
        <SyncBadge source={camera.source} />
        <SyncStatus camera={camera} frameRate={frameRate} isPressable={isPressable} />
        {isPressable && !isDense && <Icon name="options-outline" />}
      </View>
      <RunningTimecode
        testID={`clock-${camera.label}`}
        source={camera.source}
        frameRate={frameRate}
        fontSize={fontSize}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm, gap: 2 },
  denseClock: { paddingHorizontal: SPACING.md, paddingTop: 5, paddingBottom: 1 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
