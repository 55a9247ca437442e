import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findProfileById } from '../../domain/ble';
import type { ListedDevice } from '../../hooks/useBleTab';
import { Badge, IconTile, ListRow } from '../ui';
import { SignalBars } from './SignalBars';

interface NearbyDeviceRowProps {
  device: ListedDevice;
  onSelect: (device: ListedDevice) => void;
}

export function NearbyDeviceRow({ device, onSelect }: NearbyDeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const profileName = device.profileId === null ? undefined : findProfileById(device.profileId)?.displayName;
  const isSupported = profileName !== undefined;
  const title = device.name ?? profileName ?? '';

  function describeSignal(): string | null {
    if (!device.isInRange) return t('ble.outOfRange');
    if (device.cameraLabel !== null) return t('ble.usedByCamera', { label: device.cameraLabel });
    return device.rssi === null ? null : `−${Math.abs(device.rssi)}\u00a0dBm`;
  }

  const details = [profileName, describeSignal()].filter(Boolean);
  return (
    <ListRow
      title={title}
      titleVariant="bodyStrong"
      subtitle={details.join(' · ')}
      aria-label={[title, ...details, ...(isSupported ? [] : [t('ble.unsupported')])].join(', ')}
      role={isSupported ? 'button' : 'group'}
      leading={<IconTile icon="bluetooth" tone={isSupported && device.isInRange ? 'accent' : 'neutral'} />}
      trailing={
        isSupported ? (
          <SignalBars rssi={device.isInRange ? device.rssi : null} />
        ) : (
          <Badge label={t('ble.unsupported')} />
        )
      }
      onPress={isSupported ? () => onSelect(device) : undefined}
    />
  );
}
