import type { ReactNode } from 'react';

import { useLaunchState } from '../../src/hooks/useServices';
import type { DatabaseFault } from '../database.fake';
import { loadSampleProject } from '../sampleProject';
import type { FakeShareOutcome } from '../shareSheet.fake';
import { PanelButton, PanelChoice, PanelSection, type ControlsProps } from './controls';

export function DeviceControls({ fakes }: ControlsProps): ReactNode {
  const launchState = useLaunchState();
  return (
    <PanelSection title="Device">
      {launchState.status === 'ready' && (
        <PanelButton
          label="Load the sample project"
          onPress={() => loadSampleProject(launchState.services)}
        />
      )}
      <PanelChoice<DatabaseFault | null>
        label="Storage"
        options={[
          [null, 'Working'],
          ['diskFull', 'Disk full'],
          ['ioError', 'I/O error'],
        ]}
        onChange={fakes.database.setFault}
      />
      <PanelChoice<FakeShareOutcome>
        label="Share sheet"
        options={[
          ['completed', 'Completes'],
          ['cancelled', 'Is cancelled'],
          ['failed', 'Fails'],
        ]}
        onChange={fakes.shareSheet.setOutcome}
      />
      <PanelChoice
        label="App state"
        options={[
          [true, 'Foreground'],
          [false, 'Background'],
        ]}
        onChange={fakes.lifecycle.setForeground}
      />
    </PanelSection>
  );
}
