import type { ReactNode } from 'react';

import type { WatchStatus } from '../../src/adapters/watch/types';
import type { RadioConditions } from '../watch/radio';
import { WatchFace } from '../watch/WatchFace';
import { PanelButton, PanelChoice, PanelSection, type ControlsProps } from './controls';

const STATUS_OPTIONS: [WatchStatus, string][] = [
  ['connected', 'In range'],
  ['unreachable', 'Out of range'],
  ['appNotInstalled', 'No app'],
  ['notPaired', 'Not paired'],
  ['unsupported', 'Unsupported'],
];

const RADIO_OPTIONS: [Partial<RadioConditions>, string][] = [
  [{}, 'Ideal'],
  [{ baseDelayMs: 1000, meanJitterMs: 30 }, 'Delay'],
  [{ repeatProbability: 1 }, 'Repeat'],
  [{ dropProbability: 0.3 }, 'Drop'],
  [{ reorderProbability: 0.5 }, 'Reorder'],
];

export function WatchControls({ fakes: { watch } }: ControlsProps): ReactNode {
  return (
    <PanelSection title="Watch">
      <WatchFace watch={watch} />
      <PanelChoice label="Watch status" options={STATUS_OPTIONS} onChange={watch.setStatus} />
      <PanelChoice label="Watch messages" options={RADIO_OPTIONS} onChange={watch.setConditions} />
      <PanelButton label="Reboot the watch" onPress={watch.rebootWatch} />
    </PanelSection>
  );
}
