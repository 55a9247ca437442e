import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ListedDevice } from '../../hooks/useBleTab';
import { useTheme } from '../../hooks/useTheme';
import { ListGroup, ListRow, SectionHeader } from '../ui';
import { NearbyDeviceRow } from './NearbyDeviceRow';

interface NearbyDeviceListProps {
  devices: ListedDevice[];
  onSelect: (device: ListedDevice) => void;
}

export function NearbyDeviceList({ devices, onSelect }: NearbyDeviceListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <SectionHeader title={t('ble.nearby')} detail={t('ble.scanning')} />
      <ListGroup>
        {devices.length === 0 && (
          <ListRow
            title={t('ble.searching')}
            titleVariant="callout"
            leading={<ActivityIndicator aria-hidden color={colors.accent.text} />}
          />
        )}
        {devices.map((device) => (
          <NearbyDeviceRow key={device.deviceId} device={device} onSelect={onSelect} />
        ))}
      </ListGroup>
    </>
  );
}
