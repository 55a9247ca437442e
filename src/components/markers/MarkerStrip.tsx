import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { StripMarker } from '../../domain/sessions/types';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../theme';
import { getStripLayout } from './stripLayout';

const HEIGHTS = { small: 24, large: 48 };
const TRACK_INSET = SPACING.md;
const TICK_WIDTH = 3;
const SPAN_HEIGHT = 6;

interface MarkerStripProps {
  /** In tap order. */
  markers: readonly StripMarker[];
  size?: keyof typeof HEIGHTS;
  /** Called with the time under the finger, on touch and while dragging. */
  onSeek?: (monotonicMs: number) => void;
}

/** A timeline from the first marker to the last: a tick for each point and a bar for each range. */
export function MarkerStrip({ markers, size = 'small', onSeek }: MarkerStripProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { startMs, endMs, ticks, spans } = getStripLayout(markers);

  function handleTouch(event: GestureResponderEvent): void {
    const position = (event.nativeEvent.locationX - TRACK_INSET) / Math.max(1, width - 2 * TRACK_INSET);
    onSeek?.(startMs + Math.min(1, Math.max(0, position)) * (endMs - startMs));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.markerStrip')}
      onLayout={onSeek && ((event) => setWidth(event.nativeEvent.layout.width))}
      onStartShouldSetResponder={() => onSeek !== undefined}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={[styles.strip, { height: HEIGHTS[size], backgroundColor: colors.control }]}
    >
      <View style={styles.track}>
        {spans.map(({ start, end }) => (
          <View
            key={start}
            style={[
              styles.span,
              {
                left: `${start * 100}%`,
                width: `${(end - start) * 100}%`,
                backgroundColor: colors.strip.RANGE,
              },
            ]}
          />
        ))}
        {ticks.map(({ type, position }) => (
          <View
            key={position}
            style={[styles.tick, { left: `${position * 100}%`, backgroundColor: colors.strip[type] }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: RADII.sm },
  // Touches target the strip itself, so that `locationX` is relative to it.
  track: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: TRACK_INSET,
    marginVertical: 6,
    pointerEvents: 'none',
  },
  span: { position: 'absolute', height: SPAN_HEIGHT, minWidth: SPAN_HEIGHT, borderRadius: RADII.full },
  tick: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    borderRadius: RADII.full,
  },
});
