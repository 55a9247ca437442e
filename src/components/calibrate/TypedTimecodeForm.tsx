import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useServices } from '../../hooks/useServices';
import { useTimecodeEntry } from '../../hooks/useTimecodeEntry';
import { useTouchDown } from '../../hooks/useTouchDown';
import { TimecodeField } from '../timecode/TimecodeField';
import { TimecodeKeypad } from '../timecode/TimecodeKeypad';
import { AlertText, Button, Text } from '../ui';
import { CalibrateTab } from './CalibrateTab';
import { NudgeButtons } from './NudgeButtons';

/** The user types a value that the camera is about to reach, and taps when it gets there. */
export function TypedTimecodeForm({ modeControl }: { modeControl: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { calibration } = useServices();
  const { session, camera } = useCalibrateTarget();
  const action = useAction();
  const entry = useTimecodeEntry({ frameRate: session.frameRate });
  const [appliedText, setAppliedText] = useState<string | null>(null);
  // A second tap on the same value would set the clock back, so the button waits for a new value.
  const isApplied = appliedText === entry.text;

  async function handleTap(tapMs: number): Promise<void> {
    const refTimecodeFrames = entry.submitEntry();
    if (refTimecodeFrames === null) return;
    const reference = { refTimecodeFrames, refMonotonicMs: tapMs };
    if (await action.run(() => calibration.calibrateCamera(camera.id, 'offset', reference))) {
      setAppliedText(entry.text);
      entry.setText(entry.text);
    }
  }

  const touchDownProps = useTouchDown(handleTap);
  return (
    <CalibrateTab
      footer={
        <>
          {action.errorMessage && <AlertText message={action.errorMessage} />}
          <Button
            label={isApplied ? t('calibrate.clockSet') : t('calibrate.setAt', { timecode: entry.text })}
            icon={isApplied ? 'checkmark' : 'stopwatch-outline'}
            isDisabled={isApplied || entry.digits === ''}
            {...touchDownProps}
          />
        </>
      }
    >
      {modeControl}
      <TimecodeField label={t('calibrate.typedField')} entry={entry} />
      <Text variant="caption" tone={isApplied ? 'ok' : 'secondary'} align="center">
        {t(isApplied ? 'calibrate.compareWithCamera' : 'calibrate.typedInstructions')}
      </Text>
      {isApplied && (
        <NudgeButtons
          onNudge={(deltaFrames) => action.run(() => calibration.nudgeOffset(camera.id, deltaFrames))}
        />
      )}
      <TimecodeKeypad entry={entry} />
      <Text variant="caption" tone="secondary">
        {t('calibrate.freeRun')}
      </Text>
    </CalibrateTab>
  );
}
