import type { FakeDeviceId, FakeDeviceSettings } from '../../../dev/ble/devices';
import type { RadioState } from '../../../src/adapters/ble/types';
import type { Scene, SceneContext } from '../scene';

function openBleTab({ openRoute, sessionIds }: SceneContext): Promise<void> {
  return openRoute(`/sessions/${sessionIds[0]}/calibrate/A/ble`);
}

function updateDevice(
  { page }: SceneContext,
  deviceId: FakeDeviceId,
  settings: Partial<FakeDeviceSettings>,
): Promise<void> {
  return page.evaluate((update) => circletake.fakes.ble.updateDevice(update.deviceId, update.settings), {
    deviceId,
    settings,
  });
}

function setRadioState({ page }: SceneContext, radioState: RadioState): Promise<void> {
  return page.evaluate((state) => circletake.fakes.ble.setRadioState(state), radioState);
}

export const scenes: Scene[] = [
  {
    name: 'ble-scan',
    async run(context) {
      const { page, t, captureState } = context;
      await page.evaluate(() => circletake.fakes.ble.setAllPoweredOn(false));
      await openBleTab(context);
      await captureState('scanning', t('ble.searching'));
      await captureState('none-found', t('ble.noneFound.title'));
      await updateDevice(context, 'headphones-1', { isPoweredOn: true });
      await captureState('unsupported-only', 'Headphones');
      await page.evaluate(() => circletake.fakes.ble.setAllPoweredOn(true));
      await captureState('list', 'Sound bag');
      await setRadioState(context, 'off');
      await captureState('off', t('ble.problems.off.title'));
      await setRadioState(context, 'denied');
      await captureState('denied', t('ble.problems.denied.title'));
    },
  },
  {
    name: 'ble-tentacle',
    async run(context) {
      const { t, pressControl, captureState } = context;
      await openBleTab(context);
      await pressControl(/^A cam/);
      await captureState('locked', t('ble.deviceTimecode'));
      await updateDevice(context, 'tentacle-1', { frameRate: '24', batteryPercent: 14 });
      await captureState('rate-mismatch', '24 fps');
      await setRadioState(context, 'off');
      await captureState('off', t('ble.status.paused'));
    },
  },
  {
    name: 'ble-blackmagic',
    async run(context) {
      const { t, pressControl, captureState } = context;
      await updateDevice(context, 'blackmagic-1', { isBonded: false });
      await openBleTab(context);
      await pressControl(/^B cam/);
      await captureState('connecting', t('ble.status.connecting'));
      await captureState('pairing', t('ble.pairingHelp'));
      await updateDevice(context, 'blackmagic-1', { isBonded: true, clipCounter: 'running' });
      await captureState('clip-counter', t('ble.clipCounterHelp'));
      await updateDevice(context, 'blackmagic-1', { clipCounter: 'off' });
      await captureState('locked', t('ble.deviceTimecode'));
      await updateDevice(context, 'blackmagic-1', { isPoweredOn: false });
      await captureState('lost', t('ble.lostHelp'));
    },
  },
];
