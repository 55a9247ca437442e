import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getExpectedLtcRate } from '../../domain/ltc';
import type { SyncSource } from '../../domain/sync';
import { formatFields, type FrameRate } from '../../domain/timecode';
import { useServices } from '../../hooks/useServices';
import { formatFrameRate } from '../../i18n/formatters';
import type { ReceiverStatus } from '../../services/ltc';
import { CONTROL_MAX_FONT_SCALE, type Tone } from '../../theme';
import { Badge, ListGroup, ListRow, Text, type IconName } from '../ui';

const NO_VALUE = '–';
const NO_TIMECODE = '--:--:--:--';

type LockStatus = 'locked' | 'locking' | 'freeRunning' | 'waiting';

const STATUS_BADGES: Record<LockStatus, { icon: IconName; tone: Tone }> = {
  locked: { icon: 'lock-closed', tone: 'ok' },
  locking: { icon: 'sync', tone: 'accent' },
  freeRunning: { icon: 'lock-open', tone: 'keep' },
  waiting: { icon: 'lock-open', tone: 'neutral' },
};

function getLockStatus(source: SyncSource, { captureState, signalState }: ReceiverStatus): LockStatus {
  if (source.kind === 'ltc') return source.status === 'locked' ? 'locked' : 'freeRunning';
  const canLock = captureState === null || captureState.status === 'capturing';
  return canLock && (signalState === 'locking' || signalState === 'good') ? 'locking' : 'waiting';
}

/** A component of its own, so that each frame renders these digits and nothing else. */
function DecodedTimecode(): ReactNode {
  const frame = useStore(useServices().ltc.readoutStore, (readout) => readout.lastFrame);
  return (
    <Text
      variant="mono"
      tone={frame ? 'primary' : 'secondary'}
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
    >
      {frame ? formatFields(frame, frame.isDropFrame ? ';' : ':') : NO_TIMECODE}
    </Text>
  );
}

interface SignalDetailsProps {
  source: SyncSource;
  sessionRate: FrameRate;
}

export function SignalDetails({ source, sessionRate }: SignalDetailsProps): ReactNode {
  const { t } = useTranslation();
  const status = useStore(useServices().ltc.statusStore);
  const { captureState, isLocked, measuredRate } = status;
  const lockStatus = getLockStatus(source, status);

  function getRateText(): string {
    if (measuredRate === null) return isLocked ? t('ltc.measuring') : NO_VALUE;
    const ltcRate = formatFrameRate(measuredRate);
    const isHalfRate = measuredRate !== sessionRate && measuredRate === getExpectedLtcRate(sessionRate);
    return isHalfRate ? t('ltc.halfRate', { ltcRate, sessionRate: formatFrameRate(sessionRate) }) : ltcRate;
  }

  function getInputText(): string {
    if (captureState?.status === 'capturing') return captureState.inputName;
    return captureState?.status === 'noInput' ? t('ltc.notConnected') : NO_VALUE;
  }

  return (
    <ListGroup>
      <ListRow
        testID="ltc-status"
        title={t('ltc.status')}
        trailing={<Badge label={t(`ltc.statuses.${lockStatus}`)} {...STATUS_BADGES[lockStatus]} />}
      />
      <ListRow testID="ltc-decoded" title={t('ltc.decoded')} trailing={<DecodedTimecode />} />
      <ListRow testID="ltc-rate" title={t('ltc.rate')} value={getRateText()} />
      <ListRow title={t('ltc.input')} value={getInputText()} />
    </ListGroup>
  );
}
