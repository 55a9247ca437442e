import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MARKER_APPEARANCE } from '../../src/components/markers/markerAppearance';
import { Icon, Text, Touchable } from '../../src/components/ui';
import type { MarkerType } from '../../src/domain/markers/types';
import { formatDuration } from '../../src/domain/timecode';
import { COLORS, RADII, SPACING } from '../../src/theme';

interface WatchButtonProps {
  type: MarkerType;
  /** The elapsed time of the open range, which this button ends. */
  rangeElapsedMs?: number;
  onTap: (type: MarkerType) => void;
}

export function WatchButton({ type, rangeElapsedMs, onTap }: WatchButtonProps): ReactNode {
  const { icon, tone } = MARKER_APPEARANCE[type];
  const colors = COLORS.dark[tone];
  const isRangeOpen = rangeElapsedMs !== undefined;

  return (
    <Touchable
      aria-label={isRangeOpen ? 'Watch end range' : `Watch ${type}`}
      onPress={() => onTap(type)}
      style={[
        styles.button,
        { backgroundColor: isRangeOpen ? colors.fill : colors.tint, borderColor: colors.border },
      ]}
      pressedStyle={{ backgroundColor: colors.fill }}
    >
      {({ pressed }) => {
        const color = pressed || isRangeOpen ? colors.onFill : colors.text;
        return (
          <>
            <Icon name={isRangeOpen ? 'stop' : icon} size={22} color={color} />
            <Text variant="label" color={color} allowFontScaling={false} style={styles.title}>
              {isRangeOpen ? formatDuration(rangeElapsedMs) : type}
            </Text>
          </>
        );
      }}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.xl,
    borderWidth: 1,
  },
  title: { fontWeight: '800', letterSpacing: 0.6 },
});
