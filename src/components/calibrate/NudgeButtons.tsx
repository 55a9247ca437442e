import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../ui';

export function NudgeButtons({ onNudge }: { onNudge: (deltaFrames: number) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        label={t('calibrate.minusFrame')}
        variant="secondary"
        size="small"
        onPress={() => onNudge(-1)}
      />
      <Button label={t('calibrate.plusFrame')} variant="secondary" size="small" onPress={() => onNudge(1)} />
    </ButtonRow>
  );
}
