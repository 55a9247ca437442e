import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/useLayout';
import { Text } from '../ui';

/** The hint appears once: below the clock in landscape, and in the tab otherwise. */
export function FreeRunHint({ placement = 'tab' }: { placement?: 'tab' | 'clock' }): ReactNode {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  if (placement !== (isLandscape ? 'clock' : 'tab')) return null;
  return (
    <Text variant="caption" tone="secondary" align="center">
      {t('calibrate.freeRun')}
    </Text>
  );
}
