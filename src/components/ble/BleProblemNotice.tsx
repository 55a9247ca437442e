import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BleProblem } from '../../hooks/useBleTab';
import { useActiveSession } from '../../hooks/useLiveSession';
import { Banner, EmptyState, type ButtonAction } from '../ui';

interface BleProblemNoticeProps {
  problem: BleProblem;
  /** A banner leaves room for the selected device. */
  variant: 'banner' | 'full';
  ltcAction: ButtonAction;
  onOpenSettings: () => void;
}

export function BleProblemNotice({
  problem,
  variant,
  ltcAction,
  onOpenSettings,
}: BleProblemNoticeProps): ReactNode {
  const { t } = useTranslation();
  const activeSession = useActiveSession();
  const title = t(`ble.problems.${problem}.title`);
  const message = t(`ble.problems.${problem}.message`);

  const settingsAction: ButtonAction = {
    label: t('common.openSettings'),
    onPress: onOpenSettings,
  };
  const sessionAction: ButtonAction = {
    label: t('calibrate.openRecordingSession'),
    onPress: () => router.dismissTo(`/sessions/${activeSession?.id}`),
  };
  const remedyActions: Record<BleProblem, ButtonAction | undefined> = {
    off: settingsAction,
    denied: settingsAction,
    locationOff: settingsAction,
    inactiveSession: sessionAction,
    unsupported: undefined,
    failed: undefined,
  };
  const remedyAction = remedyActions[problem];

  if (variant === 'banner') {
    return <Banner message={t('ble.problemSummary', { title, message })} action={remedyAction} />;
  }
  return (
    <EmptyState
      icon="bluetooth"
      tone="keep"
      title={title}
      message={message}
      primaryAction={remedyAction}
      secondaryAction={problem === 'inactiveSession' ? undefined : ltcAction}
    />
  );
}
