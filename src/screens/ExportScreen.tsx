import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportFooter } from '../components/export/ExportFooter';
import { ExportNotices } from '../components/export/ExportNotices';
import { ExportSummaryCard } from '../components/export/ExportSummaryCard';
import { FormatList } from '../components/export/FormatList';
import { Columns, EmptyState, PendingScreen, Screen, ScreenHeader, SectionHeader } from '../components/ui';
import { useEntitlement } from '../hooks/useEntitlement';
import { useExport } from '../hooks/useExport';
import { useGoBack } from '../hooks/useGoBack';
import { useLayout } from '../hooks/useLayout';
import { useQuery } from '../hooks/useQuery';

interface ExportScreenProps {
  sessionId: string;
}

export function ExportScreen({ sessionId }: ExportScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isPro } = useEntitlement();
  const { isLandscape } = useLayout();
  const flow = useExport(sessionId);
  const goBack = useGoBack(`/sessions/${sessionId}`);
  const query = useQuery(`export-summary/${sessionId}`, ({ exporting }) => exporting.getSummary(sessionId));
  const summary = query.data;
  const header = (
    <ScreenHeader
      title={t('exporting.title')}
      subtitle={summary?.projectName}
      navigation="close"
      fallbackHref={`/sessions/${sessionId}`}
    />
  );

  if (summary === undefined) return <PendingScreen header={header} query={query} />;
  if (summary.markerCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="share-outline"
          title={t('exporting.emptyTitle')}
          message={t('exporting.emptyMessage')}
          primaryAction={{
            label: t('exporting.openSession'),
            onPress: () => router.dismissTo(`/sessions/${sessionId}`),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isFullWidth={isLandscape} footer={<ExportFooter flow={flow} onDone={goBack} />}>
      <Columns
        start={
          <>
            <ExportSummaryCard summary={summary} />
            <ExportNotices summary={summary} />
          </>
        }
        end={
          <>
            <SectionHeader
              title={t('exporting.formatsTitle')}
              detail={isPro ? t('exporting.formatsZipped') : t('exporting.formatsCountAsOne')}
            />
            <FormatList
              selectedFormats={flow.formats}
              frameRate={summary.frameRate}
              isDisabled={flow.isRunning}
              onToggle={flow.toggleFormat}
            />
          </>
        }
      />
    </Screen>
  );
}
