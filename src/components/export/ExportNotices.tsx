import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraLabel } from '../../domain/sessions/types';
import type { ExportSummary } from '../../services/export';
import { Banner, type ButtonAction } from '../ui';

interface ExportNoticesProps {
  summary: ExportSummary;
}

export function ExportNotices({ summary }: ExportNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { id, cameras, uncalibratedCounts, openRangeCount, deletedMarkerCount } = summary;

  /** A first calibration offers to correct the markers. After it, they can be adjusted one by one. */
  function getRemedy(label: CameraLabel): ButtonAction {
    const isUncalibrated = cameras.some((camera) => camera.label === label && camera.source.kind === 'none');
    return isUncalibrated
      ? {
          label: t('exporting.calibrateCamera', { label }),
          onPress: () => router.navigate(`/sessions/${id}/calibrate/${label}`),
        }
      : { label: t('exporting.reviewMarkers'), onPress: () => router.navigate(`/sessions/${id}/markers`) };
  }

  return (
    <>
      {uncalibratedCounts.map(({ cameraLabel, markerCount }) => (
        <Banner
          key={cameraLabel}
          message={t('exporting.uncalibrated', { count: markerCount, label: cameraLabel })}
          action={getRemedy(cameraLabel)}
        />
      ))}
      {openRangeCount > 0 && (
        <Banner tone="range" message={t('exporting.openRanges', { count: openRangeCount })} />
      )}
      {deletedMarkerCount > 0 && (
        <Banner
          tone="neutral"
          icon="trash-outline"
          message={t('exporting.deletedMarkers', { count: deletedMarkerCount })}
        />
      )}
    </>
  );
}
