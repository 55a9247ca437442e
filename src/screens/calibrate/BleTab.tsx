import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BleProblemNotice } from '../../components/ble/BleProblemNotice';
import { NearbyDeviceList } from '../../components/ble/NearbyDeviceList';
import { SelectedDeviceCard } from '../../components/ble/SelectedDeviceCard';
import { CalibrateTab } from '../../components/calibrate/CalibrateTab';
import { DoneButton } from '../../components/calibrate/DoneButton';
import { FreeRunHint } from '../../components/calibrate/FreeRunHint';
import { Banner, Button, ButtonRow, EmptyState, LoadingState, Text } from '../../components/ui';
import { useBleTab } from '../../hooks/useBleTab';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';

export function BleTab(): ReactNode {
  const { t } = useTranslation();
  const { session, camera } = useCalibrateTarget();
  const model = useBleTab();
  const { problem, selectedDevice, listedDevices, hasFoundNothing, errorMessage } = model;
  const ltcAction = {
    label: t('ble.useLtc'),
    onPress: () => router.navigate(`/sessions/${session.id}/calibrate/${camera.label}/ltc`),
  };
  const footer = selectedDevice && (
    <ButtonRow>
      <Button label={t('ble.disconnect')} variant="secondary" onPress={model.disconnectDevice} />
      <DoneButton />
    </ButtonRow>
  );

  if (model.isStarting) return <LoadingState message={t('ble.starting')} />;
  if (problem !== null && selectedDevice === null) {
    return (
      <CalibrateTab errorMessage={errorMessage} footer={footer}>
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
      <CalibrateTab errorMessage={errorMessage} footer={footer}>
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
    <CalibrateTab key={selectedDevice?.input.deviceId} errorMessage={errorMessage} footer={footer}>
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
      <FreeRunHint />
      {selectedDevice === null && (
        <Text variant="caption" tone="secondary" align="center">
          {t('ble.supportedDevices')}
        </Text>
      )}
    </CalibrateTab>
  );
}
