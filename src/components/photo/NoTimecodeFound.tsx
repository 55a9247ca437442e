import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimecodeCandidates } from '../../domain/photo';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useRejectionReason } from '../../hooks/useRejectionReason';
import { useServices } from '../../hooks/useServices';
import { formatFrameRate } from '../../i18n/formatters';
import { CalibrateTab } from '../calibrate/CalibrateTab';
import { EmptyState } from '../ui';

interface NoTimecodeFoundProps {
  /** Null when recognition failed. */
  candidates: TimecodeCandidates | null;
  onType: () => void;
}

export function NoTimecodeFound({ candidates, onType }: NoTimecodeFoundProps): ReactNode {
  const { t } = useTranslation();
  const { photo } = useServices();
  const { frameRate } = useCalibrateTarget().session;
  const rejectedValue = candidates?.rejectedValues[0];
  const reason = useRejectionReason(rejectedValue, frameRate);

  function describeResult(): { title: string; message: string } {
    if (reason !== null) {
      return {
        title: t('photo.rejected.title', { value: rejectedValue, frameRate: formatFrameRate(frameRate) }),
        message: t('photo.rejected.message', { reason }),
      };
    }
    const result = candidates === null ? 'recognitionFailed' : 'notFound';
    return { title: t(`photo.${result}.title`), message: t(`photo.${result}.message`) };
  }

  const { title, message } = describeResult();
  useAnnouncement(title);
  return (
    <CalibrateTab>
      <EmptyState
        icon="scan-outline"
        tone="keep"
        title={title}
        message={message}
        primaryAction={{ label: t('photo.retake'), icon: 'camera-outline', onPress: photo.discardPhoto }}
        secondaryAction={{ label: t('photo.typeValue'), icon: 'keypad-outline', onPress: onType }}
      />
    </CalibrateTab>
  );
}
