import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../domain/errors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';

const NOT_FOUND_CODES = ['projectNotFound', 'sessionNotFound', 'markerNotFound'] as const;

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
  const isNotFound = NOT_FOUND_CODES.some((code) => hasErrorCode(error, code));

  const actions: ButtonAction[] = [];
  if (onRetry && !isNotFound) actions.push({ label: t('common.retry'), icon: 'refresh', onPress: onRetry });
  if (canGoHome) actions.push({ label: t('common.goHome'), icon: 'home-outline', onPress: onGoHome });

  return (
    <EmptyState
      icon={isNotFound ? 'trash-outline' : 'alert-circle-outline'}
      tone={isNotFound ? 'keep' : 'ng'}
      title={isNotFound ? t('common.missingTitle') : t('common.errorTitle')}
      message={getErrorMessage(error)}
      primaryAction={actions[0]}
      secondaryAction={actions[1]}
    />
  );
}
