import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OffsetForm } from '../../components/calibrate/OffsetForm';
import { TypedTimecodeForm } from '../../components/calibrate/TypedTimecodeForm';
import { SegmentedControl } from '../../components/ui';

const MODES = ['offset', 'typed'] as const;

export function OffsetTab(): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('offset');
  const modeControl = (
    <SegmentedControl
      label={t('calibrate.mode')}
      options={MODES.map((value) => ({ value, label: t(`calibrate.modes.${value}`) }))}
      value={mode}
      onChange={setMode}
    />
  );
  return mode === 'offset' ? (
    <OffsetForm modeControl={modeControl} />
  ) : (
    <TypedTimecodeForm modeControl={modeControl} />
  );
}
