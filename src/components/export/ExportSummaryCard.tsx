import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SessionSummary } from '../../domain/sessions/types';
import { formatFrameRate } from '../../i18n/formatters';
import { MarkerCounts } from '../markers/MarkerCounts';
import { MarkerStrip } from '../markers/MarkerStrip';
import { Card, Text } from '../ui';

interface ExportSummaryCardProps {
  summary: SessionSummary;
}

export function ExportSummaryCard({ summary }: ExportSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const facts = [
    t('common.markerCount', { count: summary.markerCount }),
    summary.cameraMode === 'dual'
      ? t('common.bothCameras')
      : t('common.camera', { label: summary.cameras[0]?.label }),
    formatFrameRate(summary.frameRate),
  ];
  return (
    <Card>
      <View>
        <Text variant="heading">{summary.name}</Text>
        <Text variant="caption" tone="secondary">
          {facts.join(' · ')}
        </Text>
      </View>
      <MarkerStrip markers={summary.stripMarkers} />
      <MarkerCounts countsByType={summary.countsByType} />
    </Card>
  );
}
