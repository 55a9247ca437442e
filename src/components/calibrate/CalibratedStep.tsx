import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useServices } from '../../hooks/useServices';
import { Button, ButtonRow, EmptyState, type ButtonAction } from '../ui';
import { CalibrateTab } from './CalibrateTab';
import { DoneButton } from './DoneButton';
import { NudgeButtons } from './NudgeButtons';

/** Follows a photo or a typed timecode. The user compares the running clock above with the camera. */
export function CalibratedStep({ restartAction }: { restartAction: ButtonAction }): ReactNode {
  const { t } = useTranslation();
  const { calibration } = useServices();
  const { camera } = useCalibrateTarget();
  const action = useAction();
  useAnnouncement(t('calibrate.clockSet'));

  return (
    <CalibrateTab
      errorMessage={action.errorMessage}
      footer={
        <>
          <NudgeButtons
            onNudge={(deltaFrames) => action.run(() => calibration.nudgeOffset(camera.id, deltaFrames))}
          />
          <ButtonRow>
            <Button {...restartAction} variant="secondary" />
            <DoneButton />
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
