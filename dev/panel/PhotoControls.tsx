import type { ReactNode } from 'react';

import type { PermissionStatus } from '../../src/adapters/device/types';
import { useLaunchState } from '../../src/hooks/useServices';
import type { CameraCondition, CameraSubject } from '../camera.fake';
import { PanelChoice, PanelSection, type ControlsProps } from './controls';

export function PhotoControls({ fakes }: ControlsProps): ReactNode {
  const launchState = useLaunchState();

  function handlePermissionChange(status: PermissionStatus): void {
    fakes.camera.setPermissionStatus(status);
    if (launchState.status === 'ready') void launchState.services.photo.refreshPermission();
  }

  return (
    <PanelSection title="Photo">
      <PanelChoice<PermissionStatus>
        label="Camera permission"
        options={[
          ['granted', 'Granted'],
          ['undetermined', 'Not asked'],
          ['denied', 'Denied'],
        ]}
        onChange={handlePermissionChange}
      />
      <PanelChoice<CameraCondition>
        label="Camera"
        options={[
          ['working', 'Working'],
          ['unavailable', 'Does not start'],
          ['failing', 'Capture fails'],
          ['hanging', 'Capture hangs'],
        ]}
        onChange={fakes.camera.setCondition}
      />
      <PanelChoice<CameraSubject>
        label="Pointed at"
        options={[
          ['slate', 'Slate'],
          ['blankPaper', 'Blank paper'],
        ]}
        onChange={fakes.camera.setSubject}
      />
      <PanelChoice<string | null>
        label="Recognized text"
        options={[
          [null, 'As in the photo'],
          ['', 'Nothing'],
          ['TC 10:00:00:00\nDUR 00:00:12:03', 'Two timecodes'],
          ['10:00:00:59', 'Frame 59'],
        ]}
        onChange={fakes.textRecognition.setRecognizedText}
      />
      <PanelChoice
        label="Recognition"
        options={[
          [false, 'Works'],
          [true, 'Fails'],
        ]}
        onChange={fakes.textRecognition.setFailing}
      />
    </PanelSection>
  );
}
