import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { Dialog } from './Dialog';

/** Asks before a navigation that `guard` holds back. */
export function DiscardDialog({ guard, message }: { guard: DiscardGuard; message?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible={guard.isConfirming}
      title={t('common.discardTitle')}
      message={message}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}
