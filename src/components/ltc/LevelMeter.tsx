import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CLIPPING_DBFS, MIN_USABLE_DBFS } from '../../domain/ltc';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { CONTROL_MAX_FONT_SCALE, type Tone } from '../../theme';
import { Card, SectionHeader, Text } from '../ui';

/** The left end of the scale. */
const FLOOR_DBFS = -60;
const SEGMENT_INDICES = Array.from({ length: 30 }, (_, index) => index);

function getLevelTone(peakDbfs: number): Tone {
  if (peakDbfs >= CLIPPING_DBFS) return 'ng';
  return peakDbfs < MIN_USABLE_DBFS ? 'keep' : 'ok';
}

export function LevelMeter(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const { readoutStore } = useServices().ltc;
  // Selecting rounded values keeps a steady signal from rendering at all.
  const levelDbfs = useStore(readoutStore, ({ peakDbfs }) => Math.max(FLOOR_DBFS, Math.round(peakDbfs)));
  const tone = useStore(readoutStore, ({ peakDbfs }) => getLevelTone(peakDbfs));
  const litCount = Math.ceil(SEGMENT_INDICES.length * (1 - levelDbfs / FLOOR_DBFS));
  const levelText =
    litCount === 0 ? t('ltc.noLevel') : t('ltc.level', { value: String(levelDbfs).replace('-', '−') });

  return (
    <Card>
      <SectionHeader
        title={t('ltc.inputLevel')}
        trailing={
          <Text variant="monoSmall" tone="secondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {levelText}
          </Text>
        }
      />
      <View
        accessible
        role="meter"
        aria-label={t('ltc.inputLevel')}
        aria-valuemin={FLOOR_DBFS}
        aria-valuemax={0}
        aria-valuenow={levelDbfs}
        aria-valuetext={levelText}
        style={[styles.segments, isShort && styles.shortSegments]}
      >
        {SEGMENT_INDICES.map((index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < litCount ? colors[tone].text : colors.control },
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 3, height: 28, marginBottom: 2 },
  shortSegments: { height: 14 },
  segment: { flex: 1, borderRadius: 3 },
});
