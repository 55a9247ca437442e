import { useSyncExternalStore, type ReactNode } from 'react';

import { Text } from '../../src/components/ui';
import { PanelButton, PanelChoice, PanelSection, type ControlsProps } from './controls';
import { LiveActivityPreview } from './LiveActivityPreview';

export function LiveActivityControls({ fakes: { liveActivity, clock } }: ControlsProps): ReactNode {
  const content = useSyncExternalStore(liveActivity.addContentListener, liveActivity.getContent);
  return (
    <PanelSection title="Live activity">
      {content === null ? (
        <Text variant="caption" tone="secondary">
          Nothing is on the lock screen. It appears when a session starts recording.
        </Text>
      ) : (
        <>
          <LiveActivityPreview content={content} clock={clock} />
          <PanelButton label="Swipe it away" onPress={liveActivity.dismissActivity} />
        </>
      )}
      <PanelChoice
        label="System setting"
        options={[
          [false, 'Allowed'],
          [true, 'Turned off'],
        ]}
        onChange={liveActivity.setRefused}
      />
    </PanelSection>
  );
}
