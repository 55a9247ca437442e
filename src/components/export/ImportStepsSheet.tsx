import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isTimelineFormat, type ExportFormat } from '../../domain/export';
import type { FrameRate } from '../../domain/timecode';
import { formatFrameRate } from '../../i18n/formatters';
import { SPACING } from '../../theme';
import { ActionSheet, Badge, Banner, Text } from '../ui';

const STEP_NUMBERS = [1, 2, 3] as const;

interface ImportStepsSheetProps {
  isVisible: boolean;
  format: ExportFormat;
  frameRate: FrameRate;
  onClose: () => void;
}

export function ImportStepsSheet({
  isVisible,
  format,
  frameRate,
  onClose,
}: ImportStepsSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionSheet isVisible={isVisible} title={t(`exporting.formats.${format}.name`)} onClose={onClose}>
      <View style={styles.steps}>
        {STEP_NUMBERS.map((stepNumber) => (
          <View key={stepNumber} style={styles.step}>
            <Badge label={String(stepNumber)} tone="accent" />
            <Text variant="callout" style={styles.instruction}>
              {t(`exporting.formats.${format}.step${stepNumber}`)}
            </Text>
          </View>
        ))}
        {isTimelineFormat(format) && (
          <Banner
            tone="neutral"
            message={t('exporting.timelineNotice', { frameRate: formatFrameRate(frameRate) })}
          />
        )}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  instruction: { flex: 1 },
});
