import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useServices } from '../../hooks/useServices';
import { useTimecodeEntry } from '../../hooks/useTimecodeEntry';
import { useTouchDown } from '../../hooks/useTouchDown';
import { TimecodeField } from '../timecode/TimecodeField';
import { Button, Text } from '../ui';
import { CalibratedStep } from './CalibratedStep';
import { KeypadTab } from './KeypadTab';

/** The user types a value that the camera is about to reach, and taps when it gets there. */
export function TypedTimecodeForm({ modeControl }: { modeControl: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { calibration } = useServices();
  const { session, camera } = useCalibrateTarget();
  const action = useAction();
  const entry = useTimecodeEntry({ frameRate: session.frameRate });
  const [isCalibrated, setIsCalibrated] = useState(false);

  async function handleTap(tapMs: number): Promise<void> {
    const refTimecodeFrames = entry.submitEntry();
    if (refTimecodeFrames === null) return;
    const reference = { refTimecodeFrames, refMonotonicMs: tapMs };
    setIsCalibrated(await action.run(() => calibration.calibrateCamera(camera.id, 'offset', reference)));
  }

  function handleRestart(): void {
    entry.clearDigits();
    setIsCalibrated(false);
  }

  const touchDownProps = useTouchDown(handleTap);
  // The step mounts its own buttons, so the release of the touch that set the clock presses none of them.
  if (isCalibrated) {
    return <CalibratedStep restartAction={{ label: t('calibrate.typeAgain'), onPress: handleRestart }} />;
  }
  return (
    <KeypadTab
      entry={entry}
      modeControl={modeControl}
      errorMessage={action.errorMessage}
      field={
        <TimecodeField label={t('calibrate.typedField')} entry={entry}>
          <Text variant="caption" tone="secondary" align="center">
            {t('calibrate.typedInstructions')}
          </Text>
        </TimecodeField>
      }
      submitButton={
        <Button
          label={t('calibrate.setAt', { timecode: entry.text })}
          icon="stopwatch-outline"
          isDisabled={entry.digits === ''}
          {...touchDownProps}
        />
      }
    />
  );
}
