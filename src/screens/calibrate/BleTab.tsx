import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BleProblemNotice } from '../../components/ble/BleProblemNotice';
import { NearbyDeviceList } from '../../components/ble/NearbyDeviceList';
import { SelectedDeviceCard } from '../../components/ble/SelectedDeviceCard';
import { CalibrateTab } from '../../components/calibrate/CalibrateTab';
import { AlertText, Banner, Button, EmptyState, LoadingState, Text } from '../../components/ui';
import { useBleTab } from '../../hooks/useBleTab';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useLayout } from '../../hooks/useLayout';

export function BleTab(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { session, camera } = useCalibrateTarget();
  const { isLandscape } = useLayout();
  const model = useBleTab();
  const { problem, selectedDevice, listedDevices, hasFoundNothing, errorMessage } = model;
  const ltcAction = {
    label: t('ble.useLtc'),
    onPress: () => router.navigate(`/sessions/${session.id}/calibrate/${camera.label}/ltc`),
  };
  const footer = (errorMessage || selectedDevice) && (
    <>
      {errorMessage && <AlertText message={errorMessage} />}
      {selectedDevice && (
        <Button label={t('ble.disconnect')} variant="secondary" onPress={model.disconnectDevice} />
      )}
    </>
  );

  if (model.isStarting) return <LoadingState message={t('ble.starting')} />;
  if (problem !== null && selectedDevice === null) {
    return (
      <CalibrateTab footer={footer}>
        <BleProblemNotice
          problem={problem}
          variant="full"
          ltcAction={ltcAction}
          onOpenSettings={model.openSettings}
        />
      </CalibrateTab>
    );
  }
  if (hasFoundNothing && listedDevices.length === 0) {
    return (
      <CalibrateTab footer={footer}>
        <EmptyState
          icon="search"
          title={t('ble.noneFound.title')}
          message={t('ble.noneFound.message')}
          secondaryAction={ltcAction}
        />
      </CalibrateTab>
    );
  }

  // The key scrolls a newly selected device into view.
  return (
    <CalibrateTab key={selectedDevice?.input.deviceId} footer={footer}>
      {problem && (
        <BleProblemNotice
          problem={problem}
          variant="banner"
          ltcAction={ltcAction}
          onOpenSettings={model.openSettings}
        />
      )}
      {selectedDevice && (
        <SelectedDeviceCard
          device={selectedDevice}
          source={camera.source}
          frameRate={session.frameRate}
          onRestartPairing={model.restartPairing}
        />
      )}
      {hasFoundNothing && (
        <Banner
          tone="accent"
          message={t('ble.problemSummary', {
            title: t('ble.noneFound.title'),
            message: t('ble.noneFound.message'),
          })}
          action={ltcAction}
        />
      )}
      {problem === null && <NearbyDeviceList devices={listedDevices} onSelect={model.selectDevice} />}
      {!isLandscape && (
        <Text variant="caption" tone="secondary">
          {t('calibrate.freeRun')}
        </Text>
      )}
      {selectedDevice === null && (
        <Text variant="caption" tone="secondary">
          {t('ble.supportedDevices')}
        </Text>
      )}
    </CalibrateTab>
  );
}
