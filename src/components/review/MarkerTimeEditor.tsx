import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RangeEdge } from '../../domain/markers';
import type { Marker } from '../../domain/markers/types';
import { getFrameRateSpec, type FrameRate } from '../../domain/timecode';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { Banner, Button, ButtonRow, SegmentedControl } from '../ui';
import { MarkerTimeCard } from './MarkerTimeCard';

const RANGE_EDGES: RangeEdge[] = ['start', 'end'];

interface MarkerTimeEditorProps {
  marker: Marker;
  frameRate: FrameRate;
}

export function MarkerTimeEditor({ marker, frameRate }: MarkerTimeEditorProps): ReactNode {
  const { t } = useTranslation();
  const { markers } = useServices();
  const action = useAction();
  const [selectedEdge, setSelectedEdge] = useState<RangeEdge>('start');

  const hasEnd = marker.positions[0].endFrames !== null;
  const edge = hasEnd ? selectedEdge : 'start';
  const isEmptyRange = marker.positions.every(({ startFrames, endFrames }) => endFrames === startFrames);
  const { nominalRate } = getFrameRateSpec(frameRate);
  const steps = [
    { name: 'secondEarlier', deltaFrames: -nominalRate },
    { name: 'frameEarlier', deltaFrames: -1 },
    { name: 'frameLater', deltaFrames: 1 },
    { name: 'secondLater', deltaFrames: nominalRate },
  ] as const;

  return (
    <>
      <MarkerTimeCard marker={marker} frameRate={frameRate} selectedEdge={edge} />
      {hasEnd && (
        <SegmentedControl
          label={t('markers.edgeToAdjust')}
          options={RANGE_EDGES.map((value) => ({ value, label: t(`markers.edges.${value}`) }))}
          value={edge}
          onChange={setSelectedEdge}
        />
      )}
      <ButtonRow>
        {steps.map(({ name, deltaFrames }) => (
          <Button
            key={name}
            label={t(`markers.steps.${name}.label`)}
            aria-label={t(`markers.steps.${name}.name`)}
            variant="secondary"
            isDisabled={isEmptyRange && (edge === 'start' ? deltaFrames > 0 : deltaFrames < 0)}
            onPress={() => action.run(() => markers.shiftEdge(marker.id, edge, deltaFrames))}
            style={styles.step}
          />
        ))}
      </ButtonRow>
      {action.errorMessage !== null && <Banner tone="ng" message={action.errorMessage} />}
    </>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: 48, paddingHorizontal: 0 },
});
