import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Camera, Session } from '../../domain/sessions/types';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { CalibrateTab } from '../calibrate/CalibrateTab';
import { DoneButton } from '../calibrate/DoneButton';
import { FreeRunHint } from '../calibrate/FreeRunHint';
import { Button, ButtonRow, ListGroup, SwitchRow } from '../ui';
import { LevelMeter } from './LevelMeter';
import { LtcCameraPrompt } from './LtcCameraPrompt';
import { SignalDetails } from './SignalDetails';
import { SignalWarnings } from './SignalWarnings';

interface LtcMonitorProps {
  session: Session;
  camera: Camera;
}

/** The LTC tab while `camera` has the input. Warnings precede the details, so that a short screen shows them. */
export function LtcMonitor({ session, camera }: LtcMonitorProps): ReactNode {
  const { t } = useTranslation();
  const { ltc } = useServices();
  const action = useAction();
  const needsCameraChoice = useStore(ltc.routingStore, (routing) => routing.needsCameraChoice);
  const otherCamera = session.cameras.find(({ id }) => id !== camera.id);

  const footer = (
    <ButtonRow>
      <Button
        label={t('ltc.stop')}
        variant="secondary"
        onPress={() => action.run(() => ltc.releaseInput(camera.id))}
      />
      <DoneButton />
    </ButtonRow>
  );

  return (
    <CalibrateTab errorMessage={action.errorMessage} footer={footer}>
      {needsCameraChoice && <LtcCameraPrompt cameras={session.cameras} />}
      <LevelMeter />
      <SignalWarnings sessionRate={session.frameRate} />
      <SignalDetails source={camera.source} sessionRate={session.frameRate} />
      {otherCamera && (
        <ListGroup>
          <SwitchRow
            title={t('ltc.shareInput', { label: otherCamera.label })}
            subtitle={t('ltc.shareInputHint')}
            isOn={otherCamera.input?.kind === 'ltc'}
            onChange={(isOn) =>
              action.run(() =>
                isOn ? ltc.assignInput([camera.id, otherCamera.id]) : ltc.releaseInput(otherCamera.id),
              )
            }
          />
        </ListGroup>
      )}
      <FreeRunHint />
    </CalibrateTab>
  );
}
