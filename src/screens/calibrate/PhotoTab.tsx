import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CalibratedStep } from '../../components/calibrate/CalibratedStep';
import { CalibrateTab } from '../../components/calibrate/CalibrateTab';
import { CameraProblem } from '../../components/photo/CameraProblem';
import { RecognizingStep } from '../../components/photo/RecognizingStep';
import { ReviewStep } from '../../components/photo/ReviewStep';
import { ViewfinderStep } from '../../components/photo/ViewfinderStep';
import { LoadingState } from '../../components/ui';
import { useServices } from '../../hooks/useServices';

function PhotoFlow(): ReactNode {
  const { t } = useTranslation();
  const { photo } = useServices();
  const { permissionStatus, step } = useStore(photo.store);

  useEffect(() => {
    void photo.refreshPermission();
    return photo.discardPhoto;
  }, [photo]);

  if (permissionStatus === null) {
    return (
      <CalibrateTab>
        <LoadingState />
      </CalibrateTab>
    );
  }
  if (permissionStatus !== 'granted') return <CameraProblem problem={permissionStatus} />;

  switch (step.name) {
    case 'aiming':
    case 'capturing':
      return <ViewfinderStep isCapturing={step.name === 'capturing'} />;
    case 'cameraUnavailable':
    case 'captureFailed':
      return <CameraProblem problem={step.name} />;
    case 'recognizing':
      return <RecognizingStep photoUri={step.photo.uri} />;
    case 'reviewing':
      return <ReviewStep photoUri={step.photo.uri} candidates={step.candidates} />;
    case 'calibrated':
      return <CalibratedStep restartAction={{ label: t('photo.retake'), onPress: photo.discardPhoto }} />;
  }
}

/** A visited tab stays mounted. Unmounting its content releases the camera and deletes the photo. */
export function PhotoTab(): ReactNode {
  return useIsFocused() ? <PhotoFlow /> : null;
}
