import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useGoBack } from '../../hooks/useGoBack';
import { Button } from '../ui';

/** Closes Calibrate from within reach of a thumb. A live input keeps running. */
export function DoneButton(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack(`/sessions/${useCalibrateTarget().session.id}`);
  return <Button label={t('common.done')} onPress={goBack} />;
}
