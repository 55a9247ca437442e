import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getExpectedLtcRate } from '../domain/ltc';
import type { FrameRate } from '../domain/timecode';
import { formatFrameRate } from '../i18n/formatters';
import { useServices } from './useServices';

/** Returns the warning for a measured LTC rate that does not fit `sessionRate`, or null. */
export function useLtcMismatch(sessionRate: FrameRate): string | null {
  const { t } = useTranslation();
  const ltcRate = useStore(useServices().ltc.statusStore, (status) => status.measuredRate);
  if (ltcRate === null || ltcRate === getExpectedLtcRate(sessionRate)) return null;
  return t('ltc.mismatch', { ltcRate: formatFrameRate(ltcRate), sessionRate: formatFrameRate(sessionRate) });
}
