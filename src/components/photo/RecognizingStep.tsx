import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { CalibrateTab } from '../calibrate/CalibrateTab';
import { Button, LoadingState } from '../ui';
import { PhotoWithControls } from './PhotoWithControls';

export function RecognizingStep({ photoUri }: { photoUri: string }): ReactNode {
  const { t } = useTranslation();
  const { photo } = useServices();
  return (
    <CalibrateTab
      footer={<Button label={t('photo.retake')} variant="secondary" onPress={photo.discardPhoto} />}
    >
      <PhotoWithControls photoUri={photoUri}>
        <LoadingState message={t('photo.recognizing')} />
      </PhotoWithControls>
    </CalibrateTab>
  );
}
