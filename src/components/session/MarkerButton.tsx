import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MarkerType } from '../../domain/markers/types';
import { formatDuration } from '../../domain/timecode';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { useElapsedMs } from '../../hooks/useTicker';
import { useTouchDown } from '../../hooks/useTouchDown';
import { RADII, SPACING } from '../../theme';
import { MARKER_APPEARANCE } from '../markers/markerAppearance';
import { Icon, Text, Touchable } from '../ui';

/** The button's size is fixed, so its text follows the system size only this far. */
const FITTED_TEXT = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.2 };

function RangeTime({ sinceMs, color }: { sinceMs: number; color: string }): ReactNode {
  return (
    <Text
      {...FITTED_TEXT}
      aria-hidden
      testID="range-time"
      variant="mono"
      color={color}
      style={styles.rangeTime}
    >
      {formatDuration(useElapsedMs(sinceMs))}
    </Text>
  );
}

interface MarkerButtonProps {
  type: MarkerType;
  /** The start time of the open range that this button ends, or null. */
  openRangeSinceMs: number | null;
  onTap: (type: MarkerType, tapMs: number) => void;
}

export function MarkerButton({ type, openRangeSinceMs, onTap }: MarkerButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact, isWide } = useLayout();
  const touchDownProps = useTouchDown((tapMs, touchCount) => {
    // `useExtraTouches` marks every touch that is not alone on the screen.
    if (touchCount <= 1) onTap(type, tapMs);
  });
  const { icon, tone } = MARKER_APPEARANCE[type];
  const { text, tint, border, fill, onFill } = colors[tone];
  const isEndButton = openRangeSinceMs !== null;
  const label = isEndButton ? t('session.endRange') : type;

  return (
    <Touchable {...touchDownProps} aria-label={label} style={styles.button} pressedStyle={null}>
      {({ pressed }) => {
        const isFilled = pressed || isEndButton;
        const color = isFilled ? onFill : text;
        const frameColors = {
          backgroundColor: isFilled ? fill : tint,
          borderColor: isFilled ? fill : border,
        };
        return (
          <View style={[styles.face, frameColors]}>
            {!isEndButton && <Icon name={icon} color={color} size={isWide ? 44 : isCompact ? 26 : 34} />}
            <Text
              {...FITTED_TEXT}
              color={color}
              style={[
                styles.label,
                (isCompact || isEndButton) && styles.smallLabel,
                isWide && styles.wideLabel,
              ]}
            >
              {label}
            </Text>
            {isEndButton && <RangeTime sinceMs={openRangeSinceMs} color={color} />}
          </View>
        );
      }}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, borderRadius: RADII.xl },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.xl,
    borderWidth: 1,
  },
  label: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: 0.5 },
  wideLabel: { fontSize: 30, lineHeight: 38 },
  smallLabel: { fontSize: 18, lineHeight: 24 },
  rangeTime: { fontSize: 26, lineHeight: 32 },
});
