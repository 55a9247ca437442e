import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/useLayout';
import { Text } from '../ui';

/** In landscape, the Calibrate screen shows this line below its clock instead. */
export function FreeRunHint(): ReactNode {
  const { t } = useTranslation();
  if (useLayout().isLandscape) return null;
  return (
    <Text variant="caption" tone="secondary" align="center">
      {t('calibrate.freeRun')}
    </Text>
  );
}
