import type { ReactNode } from 'react';

import type { LtcRate } from '../../src/domain/ltc';
import type { FakeLtcSignal } from '../ltc.fake';
import { PanelButton, PanelChoice, PanelSection, type ControlsProps } from './controls';

type CableState = 'pluggedIn' | 'unplugged' | 'inCall' | 'failing';

export function LtcControls({ fakes: { ltcInput, lifecycle } }: ControlsProps): ReactNode {
  function handleCableChange(state: CableState): void {
    ltcInput.setPluggedIn(state !== 'unplugged');
    ltcInput.setInterrupted(state === 'inCall');
    ltcInput.setFailing(state === 'failing');
  }

  /** On a phone, the permission changes only while the user is away in the system settings. */
  function handlePermissionChange(permission: 'granted' | 'denied'): void {
    lifecycle.setForeground(false);
    ltcInput.setPermission(permission);
    lifecycle.setForeground(true);
  }

  return (
    <PanelSection title="LTC input">
      <PanelChoice<CableState>
        label="Cable"
        options={[
          ['pluggedIn', 'Plugged in'],
          ['unplugged', 'Unplugged'],
          ['inCall', 'In a call'],
          ['failing', 'Input fails'],
        ]}
        onChange={handleCableChange}
      />
      <PanelChoice<FakeLtcSignal>
        label="Signal"
        options={[
          ['ltc', 'LTC'],
          ['clipping', 'Clipping'],
          ['tooQuiet', 'Too quiet'],
          ['silence', 'Silence'],
          ['otherAudio', 'Speech'],
        ]}
        onChange={ltcInput.setSignal}
      />
      <PanelChoice<LtcRate>
        label="Signal rate"
        options={[
          ['25', '25'],
          ['23.976', '23.976'],
          ['24', '24'],
          ['29.97DF', '29.97 DF'],
          ['29.97NDF', '29.97 NDF'],
          ['30', '30'],
        ]}
        onChange={ltcInput.setRate}
      />
      <PanelButton label="Jump the timecode by 1 hour" onPress={() => ltcInput.jumpBySeconds(3600)} />
      <PanelChoice<'granted' | 'denied'>
        label="Microphone"
        options={[
          ['granted', 'Allowed'],
          ['denied', 'Denied'],
        ]}
        onChange={handlePermissionChange}
      />
    </PanelSection>
  );
}
