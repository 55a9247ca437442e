import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CalibrateTab } from '../../components/calibrate/CalibrateTab';
import { FreeRunHint } from '../../components/calibrate/FreeRunHint';
import { LtcMonitor } from '../../components/ltc/LtcMonitor';
import { Banner, Button, EmptyState, LoadingState } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useActiveSession } from '../../hooks/useLiveSession';
import { useAdapters, useServices } from '../../hooks/useServices';

function OtherSessionState(): ReactNode {
  const { t } = useTranslation();
  const activeSession = useActiveSession();
  if (activeSession === null) return <LoadingState />;
  return (
    <CalibrateTab
      footer={
        <Button
          label={t('calibrate.openRecordingSession')}
          onPress={() => router.dismissTo(`/sessions/${activeSession.id}`)}
        />
      }
    >
      <EmptyState
        icon="radio-button-on"
        tone="ng"
        title={t('ltc.otherSession.title')}
        message={t('ltc.otherSession.message', { name: activeSession.name })}
      />
    </CalibrateTab>
  );
}

function DeniedState(): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const action = useAction();
  return (
    <CalibrateTab
      errorMessage={action.errorMessage}
      footer={
        <Button label={t('common.openSettings')} onPress={() => action.run(device.openSystemSettings)} />
      }
    >
      <EmptyState
        icon="mic-off"
        tone="keep"
        title={t('ltc.denied.title')}
        message={t('ltc.denied.message')}
      />
    </CalibrateTab>
  );
}

function IdleState(): ReactNode {
  const { t } = useTranslation();
  const { ltc } = useServices();
  const { session, camera } = useCalibrateTarget();
  const action = useAction();
  const otherLtcCamera = session.cameras.find(({ id, input }) => id !== camera.id && input?.kind === 'ltc');
  return (
    <CalibrateTab
      errorMessage={action.errorMessage}
      footer={
        <Button
          label={t('ltc.start')}
          isBusy={action.isBusy}
          onPress={() => action.run(() => ltc.assignInput([camera.id]))}
        />
      }
    >
      {otherLtcCamera && (
        <Banner tone="accent" message={t('ltc.intro.takeOver', { label: otherLtcCamera.label })} />
      )}
      <EmptyState icon="pulse" title={t('ltc.intro.title')} message={t('ltc.intro.message')} />
      <FreeRunHint />
    </CalibrateTab>
  );
}

export function LtcTab(): ReactNode {
  const { session, camera, isActiveSession } = useCalibrateTarget();
  const permission = useStore(useServices().ltc.permissionStore);

  if (!isActiveSession) return <OtherSessionState />;
  if (permission === null) return <LoadingState />;
  if (permission === 'denied') return <DeniedState />;
  if (permission === 'granted' && camera.input?.kind === 'ltc') {
    return <LtcMonitor session={session} camera={camera} />;
  }
  return <IdleState />;
}
