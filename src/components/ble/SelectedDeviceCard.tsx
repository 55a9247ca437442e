import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findProfileById, formatDeviceRate, isRateMismatch } from '../../domain/ble';
import { isSourceOfInput, type SyncSource } from '../../domain/sync';
import { formatTimecode, type FrameRate } from '../../domain/timecode';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SelectedDevice } from '../../hooks/useBleTab';
import { useRunningFrames } from '../../hooks/useTicker';
import { formatFrameRate } from '../../i18n/formatters';
import type { DeviceStatus } from '../../stores/bleStore';
import type { Tone } from '../../theme';
import { Badge, Banner, IconTile, ListGroup, ListRow, SectionHeader, Text } from '../ui';
import { BatteryBadge } from './BatteryBadge';

const STATUS_TONES: Record<DeviceStatus | 'paused', Tone> = {
  connecting: 'accent',
  pairing: 'accent',
  locked: 'ok',
  lost: 'keep',
  clipCounter: 'keep',
  paused: 'neutral',
};

interface DeviceTimecodeProps {
  source: SyncSource;
  frameRate: FrameRate;
}

/** The camera's clock without its offset. */
function DeviceTimecode({ source, frameRate }: DeviceTimecodeProps): ReactNode {
  const frames = useRunningFrames(source, frameRate) - source.offsetFrames;
  return (
    <Text testID="device-timecode" variant="mono">
      {formatTimecode(frames, frameRate)}
    </Text>
  );
}

interface SelectedDeviceCardProps extends DeviceTimecodeProps {
  device: SelectedDevice;
  onRestartPairing: () => void;
}

export function SelectedDeviceCard({
  device,
  source,
  frameRate,
  onRestartPairing,
}: SelectedDeviceCardProps): ReactNode {
  const { t } = useTranslation();
  const { rate, isDropFrame, batteryPercent, isCharging } = device.state;
  const status = device.isListening ? device.state.status : 'paused';
  const statusText = t(`ble.status.${status}`);
  const isReceiving = status === 'locked' || status === 'clipCounter';
  const rateText = rate && formatDeviceRate(rate, isDropFrame);
  const hasRateMismatch = isReceiving && rate !== null && isRateMismatch(rate, isDropFrame, frameRate);
  useAnnouncement(statusText);

  return (
    <>
      <SectionHeader title={t('ble.selected')} />
      <ListGroup testID="selected-device">
        <ListRow
          title={device.input.deviceName}
          titleVariant="bodyStrong"
          subtitle={[findProfileById(device.input.profileId)?.displayName, rateText]
            .filter(Boolean)
            .join(' · ')}
          leading={<IconTile icon="bluetooth" tone={STATUS_TONES[status]} />}
          trailing={
            isReceiving &&
            batteryPercent !== null && <BatteryBadge percent={batteryPercent} isCharging={isCharging} />
          }
        />
        {status === 'locked' && isSourceOfInput(source, device.input) ? (
          <ListRow
            title={t('ble.deviceTimecode')}
            trailing={<DeviceTimecode source={source} frameRate={frameRate} />}
          />
        ) : (
          <ListRow
            title={t('ble.statusTitle')}
            trailing={<Badge label={statusText} tone={STATUS_TONES[status]} />}
          />
        )}
      </ListGroup>
      {status === 'pairing' && (
        <Banner
          tone="accent"
          message={t('ble.pairingHelp')}
          action={{ label: t('ble.pairAgain'), onPress: onRestartPairing }}
        />
      )}
      {status === 'lost' && <Banner message={t('ble.lostHelp')} />}
      {status === 'clipCounter' && <Banner message={t('ble.clipCounterHelp')} />}
      {hasRateMismatch && (
        <Banner
          message={t('ble.rateMismatch', { deviceRate: rateText, sessionRate: formatFrameRate(frameRate) })}
        />
      )}
    </>
  );
}
