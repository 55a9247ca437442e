import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Marker } from '../../domain/markers/types';
import { convertFramesToMs, formatDuration, formatTimecode, type FrameRate } from '../../domain/timecode';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { CONTROL_MAX_FONT_SCALE, SPACING } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { MARKER_APPEARANCE } from './markerAppearance';

export const MARKER_ROW_HEIGHT = 52;
const MARKER_ROW_WITH_NOTE_HEIGHT = 60;

const TYPE_COLUMN_WIDTH = 50;
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE };

/** Excludes dividers. The height holds at every system text size, so lists need not measure rows. */
export function getMarkerRowHeight(marker: Pick<Marker, 'note'>): number {
  return marker.note === '' ? MARKER_ROW_HEIGHT : MARKER_ROW_WITH_NOTE_HEIGHT;
}

interface MarkerRowProps {
  marker: Marker;
  frameRate: FrameRate;
  /** Shows the labels of the marker's cameras, for a dual session. */
  hasCameraLabels: boolean;
  /** True when a control beside the row takes part of its width. */
  isNarrow?: boolean;
  onPress: () => void;
}

export function MarkerRow({
  marker,
  frameRate,
  hasCameraLabels,
  isNarrow = false,
  onPress,
}: MarkerRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact, fontScale } = useLayout();
  const { icon, tone } = MARKER_APPEARANCE[marker.type];
  const { startFrames, endFrames, cameraLabel } = marker.positions[0];

  const timecode = formatTimecode(startFrames, frameRate);
  const rangeLength =
    endFrames === null
      ? t('common.openRange')
      : formatDuration(convertFramesToMs(endFrames - startFrames, frameRate));
  const time = marker.type === 'RANGE' ? `${timecode} · ${rangeLength}` : timecode;
  const cameras =
    marker.positions.length > 1 ? t('common.bothCameras') : t('common.camera', { label: cameraLabel });
  const label = [marker.type, time, hasCameraLabels && cameras, marker.note].filter(Boolean).join(', ');
  // Without room beside the timecode, a range's length moves to the second line.
  const isTight = isNarrow || isCompact || fontScale > 1;
  const subtitle = [isTight && marker.type === 'RANGE' && rangeLength, marker.note.replace(/\s+/g, ' ')]
    .filter(Boolean)
    .join(' · ');
  const typeWidth = TYPE_COLUMN_WIDTH * Math.min(fontScale, CONTROL_MAX_FONT_SCALE);

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.row, { height: getMarkerRowHeight(marker) }]}
      pressedStyle={{ backgroundColor: colors.control }}
    >
      <Icon name={icon} tone={tone} />
      <Text {...SINGLE_LINE} variant="caption" tone={tone} style={[styles.type, { minWidth: typeWidth }]}>
        {marker.type}
      </Text>
      <View style={styles.details}>
        <Text {...SINGLE_LINE} adjustsFontSizeToFit variant={isCompact ? 'monoSmall' : 'mono'}>
          {isTight ? timecode : time}
        </Text>
        {subtitle !== '' && (
          <Text {...SINGLE_LINE} variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {hasCameraLabels && (
        <Text {...SINGLE_LINE} variant="caption" tone="secondary">
          {marker.positions.map((position) => position.cameraLabel).join(' ')}
        </Text>
      )}
      {!isTight && <Icon name="chevron-forward" size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  type: { fontWeight: '700' },
  details: { flex: 1 },
});
