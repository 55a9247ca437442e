import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_EXPORT_LIMIT } from '../../domain/entitlement';
import { useTheme } from '../../hooks/useTheme';
import { CONTROL_MAX_FONT_SCALE, RADII, SPACING } from '../../theme';
import { Text } from '../ui';

const BAR_HEIGHT = 6;

interface ExportCounterProps {
  remainingCount: number;
}

export function ExportCounter({ remainingCount }: ExportCounterProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.meter}>
      <Text
        variant="caption"
        tone={remainingCount === 0 ? 'keep' : 'secondary'}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {t('exporting.remaining', { remaining: remainingCount, limit: FREE_EXPORT_LIMIT })}
      </Text>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: FREE_EXPORT_LIMIT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < remainingCount ? colors.accent.text : colors.border },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

interface ExportProgressProps {
  /** From 0 to 1. */
  progress: number;
}

export function ExportProgress({ progress }: ExportProgressProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('exporting.preparing')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.meter}
    >
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {t('exporting.preparing')}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.accent.text }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  segments: { flexDirection: 'row', gap: SPACING.xs, width: '34%', maxWidth: 126 },
  segment: { flex: 1, height: BAR_HEIGHT, borderRadius: RADII.full },
  track: { flex: 1, borderRadius: RADII.full },
  bar: { height: BAR_HEIGHT, borderRadius: RADII.full },
});
