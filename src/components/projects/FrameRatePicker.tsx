import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FRAME_RATES, type FrameRate } from '../../domain/timecode';
import { formatShortFrameRate } from '../../i18n/formatters';
import { SegmentedControl } from '../ui';

const OPTIONS = FRAME_RATES.map((value) => ({ value, label: formatShortFrameRate(value) }));

interface FrameRatePickerProps {
  value: FrameRate;
  onChange: (frameRate: FrameRate) => void;
  isDisabled?: boolean;
}

export function FrameRatePicker(props: FrameRatePickerProps): ReactNode {
  const { t } = useTranslation();
  return <SegmentedControl {...props} label={t('projects.frameRate')} options={OPTIONS} columnCount={3} />;
}
