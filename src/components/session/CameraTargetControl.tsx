import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraTarget, Session } from '../../domain/sessions/types';
import type { Action } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { SegmentedControl } from '../ui';

export function CameraTargetControl({ session, action }: { session: Session; action: Action }): ReactNode {
  const { t } = useTranslation();
  const { sessions } = useServices();
  return (
    <SegmentedControl<CameraTarget>
      label={t('session.cameraTarget')}
      options={[
        { value: 'A', label: 'A', accessibilityLabel: t('common.camera', { label: 'A' }) },
        { value: 'B', label: 'B', accessibilityLabel: t('common.camera', { label: 'B' }) },
        { value: 'both', label: t('session.both'), accessibilityLabel: t('common.bothCameras') },
      ]}
      value={session.cameraTarget}
      onChange={(cameraTarget) => action.run(() => sessions.setCameraTarget(session.id, cameraTarget))}
    />
  );
}
