import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters, useServices } from '../../hooks/useServices';
import { CalibrateTab } from '../calibrate/CalibrateTab';
import { TypedTimecodeForm } from '../calibrate/TypedTimecodeForm';
import { Button, EmptyState, type ButtonAction } from '../ui';

type Problem = 'undetermined' | 'denied' | 'cameraUnavailable' | 'captureFailed';

/** Why there is no viewfinder. With no shutter time, a typed value is timed by a tap, as on the Offset tab. */
export function CameraProblem({ problem }: { problem: Problem }): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { photo } = useServices();
  const [isTyping, setIsTyping] = useState(false);

  if (isTyping) {
    const backButton = (
      <Button
        label={t('photo.useCamera')}
        icon="camera-outline"
        variant="text"
        size="small"
        onPress={() => setIsTyping(false)}
      />
    );
    return <TypedTimecodeForm modeControl={backButton} />;
  }

  const retryAction: ButtonAction = {
    label: t('common.retry'),
    icon: 'refresh',
    onPress: photo.discardPhoto,
  };
  const primaryActions: Record<Problem, ButtonAction> = {
    undetermined: {
      label: t('photo.undetermined.action'),
      icon: 'camera-outline',
      onPress: photo.requestPermission,
    },
    denied: {
      label: t('common.openSettings'),
      onPress: () => device.openSystemSettings(),
    },
    cameraUnavailable: retryAction,
    captureFailed: retryAction,
  };
  return (
    <CalibrateTab>
      <EmptyState
        icon="camera-outline"
        tone={problem === 'undetermined' ? 'accent' : 'keep'}
        title={t(`photo.${problem}.title`)}
        message={t(`photo.${problem}.message`)}
        primaryAction={primaryActions[problem]}
        secondaryAction={{
          label: t('photo.typeValue'),
          icon: 'keypad-outline',
          onPress: () => setIsTyping(true),
        }}
      />
    </CalibrateTab>
  );
}
