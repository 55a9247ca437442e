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

async function captureAfterText(
  { page, captureState }: SceneContext,
  text: string,
  stateName: string,
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureState(stateName);
}

export const scenes: Scene[] = [
  {
    name: 'ble-scan',
    async run(context) {
      const { page, t } = context;
      await page.evaluate(() => circletake.fakes.ble.setAllPoweredOn(false));
      await openBleTab(context);
      await captureAfterText(context, t('ble.searching'), 'scanning');
      await captureAfterText(context, t('ble.noneFound.title'), 'none-found');
      await updateDevice(context, 'headphones-1', { isPoweredOn: true });
      await captureAfterText(context, 'Headphones', 'unsupported-only');
      await page.evaluate(() => circletake.fakes.ble.setAllPoweredOn(true));
      await captureAfterText(context, 'Sound bag', 'list');
      await setRadioState(context, 'off');
      await captureAfterText(context, t('ble.problems.off.title'), 'off');
      await setRadioState(context, 'denied');
      await captureAfterText(context, t('ble.problems.denied.title'), 'denied');
    },
  },
  {
    name: 'ble-tentacle',
    async run(context) {
      const { t, pressControl } = context;
      await openBleTab(context);
      await pressControl(/^A cam/);
      await captureAfterText(context, t('ble.deviceTimecode'), 'locked');
      await updateDevice(context, 'tentacle-1', { frameRate: '24', batteryPercent: 14 });
      await captureAfterText(context, '24 fps', 'rate-mismatch');
      await setRadioState(context, 'off');
      await captureAfterText(context, t('ble.status.paused'), 'off');
    },
  },
  {
    name: 'ble-blackmagic',
    async run(context) {
      const { t, pressControl } = context;
      await updateDevice(context, 'blackmagic-1', { isBonded: false });
      await openBleTab(context);
      await pressControl(/^B cam/);
      await captureAfterText(context, t('ble.status.connecting'), 'connecting');
      await captureAfterText(context, t('ble.pairingHelp'), 'pairing');
      await updateDevice(context, 'blackmagic-1', { isBonded: true, clipCounter: 'running' });
      await captureAfterText(context, t('ble.clipCounterHelp'), 'clip-counter');
      await updateDevice(context, 'blackmagic-1', { clipCounter: 'off' });
      await captureAfterText(context, t('ble.deviceTimecode'), 'locked');
      await updateDevice(context, 'blackmagic-1', { isPoweredOn: false });
      await captureAfterText(context, t('ble.lostHelp'), 'lost');
    },
  },
];
