import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatOffset, formatTimecode, getFrameRateSpec } from '../../domain/timecode';
import { useAction } from '../../hooks/useAction';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useServices } from '../../hooks/useServices';
import { useRunningFrames } from '../../hooks/useTicker';
import { useTimecodeEntry } from '../../hooks/useTimecodeEntry';
import { SPACING } from '../../theme';
import { TimecodeField } from '../timecode/TimecodeField';
import { Button, Text } from '../ui';
import { DoneButton } from './DoneButton';
import { KeypadTab } from './KeypadTab';
import { NudgeButtons } from './NudgeButtons';

/** The running clock as it would read with `offsetFrames`. */
function OffsetPreview({ offsetFrames }: { offsetFrames: number | null }): ReactNode {
  const { session, camera } = useCalibrateTarget();
  const framesWithoutOffset = useRunningFrames(camera.source, session.frameRate) - camera.source.offsetFrames;
  return (
    <Text aria-hidden testID="offset-preview" variant="mono">
      {offsetFrames === null
        ? '--:--:--:--'
        : formatTimecode(framesWithoutOffset + offsetFrames, session.frameRate)}
    </Text>
  );
}

export function OffsetForm({ modeControl }: { modeControl: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { calibration } = useServices();
  const { session, camera } = useCalibrateTarget();
  const { frameRate } = session;
  const { offsetFrames, kind } = camera.source;
  const action = useAction();
  const entry = useTimecodeEntry({
    frameRate,
    isSigned: true,
    initialText: formatOffset(offsetFrames, frameRate),
  });
  const [shownOffsetFrames, setShownOffsetFrames] = useState(offsetFrames);

  // Another tab has changed the offset.
  if (offsetFrames !== shownOffsetFrames) {
    setShownOffsetFrames(offsetFrames);
    if (entry.frames !== offsetFrames) entry.setText(formatOffset(offsetFrames, frameRate));
  }

  function handleNudge(deltaFrames: number): void {
    const frames = entry.submitEntry();
    if (frames === null || Math.abs(frames + deltaFrames) >= getFrameRateSpec(frameRate).framesPerDay) return;
    entry.setText(formatOffset(frames + deltaFrames, frameRate));
  }

  function handleApply(): void {
    const frames = entry.submitEntry();
    if (frames !== null) void action.run(() => calibration.applyOffset(camera.id, frames));
  }

  const isApplied = entry.frames === offsetFrames && kind !== 'none';
  return (
    <KeypadTab
      entry={entry}
      modeControl={modeControl}
      errorMessage={action.errorMessage}
      field={
        <TimecodeField label={t('calibrate.offsetField')} entry={entry}>
          <View style={styles.preview}>
            <Text variant="caption" tone={isApplied ? 'ok' : 'secondary'}>
              {t(isApplied ? 'calibrate.offsetApplied' : 'calibrate.clockBecomes')}
            </Text>
            <OffsetPreview offsetFrames={entry.frames} />
          </View>
        </TimecodeField>
      }
      nudgeButtons={<NudgeButtons onNudge={handleNudge} />}
      submitButton={
        isApplied ? (
          <DoneButton />
        ) : (
          <Button label={t('calibrate.applyOffset')} isBusy={action.isBusy} onPress={handleApply} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
