import type { ReactNode } from 'react';

import type { RadioState } from '../../src/adapters/ble/types';
import type { FrameRate } from '../../src/domain/timecode';
import type { FakeDeviceId, FakeDeviceSettings } from '../ble/devices';
import { PanelButton, PanelChoice, PanelSection, type ControlsProps } from './controls';

const TIMECODE_DEVICE_IDS: FakeDeviceId[] = ['tentacle-1', 'tentacle-2', 'blackmagic-1'];
const NORMAL: Partial<FakeDeviceSettings> = {
  isPoweredOn: true,
  isMalformed: false,
  isBonded: true,
  clipCounter: 'off',
};

export function BleControls({ fakes: { ble } }: ControlsProps): ReactNode {
  return (
    <PanelSection title="Bluetooth">
      <PanelChoice<RadioState>
        label="Phone’s Bluetooth"
        options={[
          ['on', 'On'],
          ['off', 'Off'],
          ['denied', 'Denied'],
        ]}
        onChange={ble.setRadioState}
      />
      <PanelChoice
        label="All devices"
        options={[
          [true, 'In range'],
          [false, 'None nearby'],
        ]}
        onChange={ble.setAllPoweredOn}
      />
      <PanelChoice<Partial<FakeDeviceSettings>>
        label="Tentacle “A cam”"
        options={[
          [{}, 'On'],
          [{ isPoweredOn: false }, 'Off'],
          [{ isMalformed: true }, 'Malformed'],
        ]}
        onChange={(settings) => ble.updateDevice('tentacle-1', { ...NORMAL, ...settings })}
      />
      <PanelChoice<Partial<FakeDeviceSettings>>
        label="Blackmagic “B cam”"
        options={[
          [{}, 'On'],
          [{ isPoweredOn: false }, 'Off'],
          [{ isBonded: false }, 'Unpaired'],
          [{ clipCounter: 'running' }, 'Clip counter'],
        ]}
        onChange={(settings) => ble.updateDevice('blackmagic-1', { ...NORMAL, ...settings })}
      />
      <PanelChoice<FrameRate>
        label="Device rate"
        options={[
          ['25', '25'],
          ['24', '24'],
          ['29.97DF', '29.97 DF'],
        ]}
        onChange={(frameRate) => TIMECODE_DEVICE_IDS.forEach((id) => ble.updateDevice(id, { frameRate }))}
      />
      <PanelButton
        label="Jam “A cam” to 01:00:00:00"
        onPress={() => ble.setTimecode('tentacle-1', '01:00:00:00')}
      />
    </PanelSection>
  );
}
