import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { CalibrateTab } from '../calibrate/CalibrateTab';
import { NudgeButtons } from '../calibrate/NudgeButtons';
import { AlertText, Button, ButtonRow, EmptyState } from '../ui';

/** The Calibrate screen shows the running clock above; the user compares it with the camera. */
export function CalibratedStep(): ReactNode {
  const { t } = useTranslation();
  const { calibration, photo } = useServices();
  const { session, camera } = useCalibrateTarget();
  const goBack = useGoBack(`/sessions/${session.id}`);
  const action = useAction();
  useAnnouncement(t('calibrate.clockSet'));

  return (
    <CalibrateTab
      footer={
        <>
          {action.errorMessage && <AlertText message={action.errorMessage} />}
          <NudgeButtons
            onNudge={(deltaFrames) => action.run(() => calibration.nudgeOffset(camera.id, deltaFrames))}
          />
          <ButtonRow>
            <Button label={t('photo.retake')} variant="secondary" onPress={photo.discardPhoto} />
            <Button label={t('common.done')} onPress={goBack} />
          </ButtonRow>
        </>
      }
    >
      <EmptyState
        icon="checkmark"
        tone="ok"
        title={t('calibrate.clockSet')}
        message={t('calibrate.compareWithCamera')}
      />
    </CalibrateTab>
  );
}
