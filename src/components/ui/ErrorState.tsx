import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../domain/errors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';

const NOT_FOUND_CODES = ['projectNotFound', 'sessionNotFound', 'markerNotFound'] as const;

const APPEARANCES = {
  notFound: { icon: 'trash-outline', tone: 'keep', titleKey: 'missingTitle' },
  outdated: { icon: 'arrow-up-circle-outline', tone: 'keep', titleKey: 'updateTitle' },
  failed: { icon: 'alert-circle-outline', tone: 'ng', titleKey: 'errorTitle' },
} as const;

function getErrorKind(error: unknown): keyof typeof APPEARANCES {
  if (NOT_FOUND_CODES.some((code) => hasErrorCode(error, code))) return 'notFound';
  return hasErrorCode(error, 'databaseTooNew') ? 'outdated' : 'failed';
}

interface ErrorStateProps {
  error: unknown;
  /** Not offered for a deleted item, which a retry cannot bring back. */
  onRetry?: () => void;
  /** False on the home screen, and where no navigator is mounted. */
  canGoHome?: boolean;
  onGoHome?: () => void;
}

function goHome(): void {
  router.dismissTo('/');
}

export function ErrorState({
  error,
  onRetry,
  canGoHome = true,
  onGoHome = goHome,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const errorKind = getErrorKind(error);
  const { icon, tone, titleKey } = APPEARANCES[errorKind];

  const actions: ButtonAction[] = [];
  if (onRetry && errorKind !== 'notFound')
    actions.push({ label: t('common.retry'), icon: 'refresh', onPress: onRetry });
  if (canGoHome) actions.push({ label: t('common.goHome'), icon: 'home-outline', onPress: onGoHome });

  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`common.${titleKey}`)}
      message={getErrorMessage(error)}
      primaryAction={actions[0]}
      secondaryAction={actions[1]}
    />
  );
}
