import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimecodeCandidates } from '../../domain/photo';
import { formatTimecode } from '../../domain/timecode';
import { useAction } from '../../hooks/useAction';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useServices } from '../../hooks/useServices';
import { useTimecodeEntry } from '../../hooks/useTimecodeEntry';
import { CalibrateTab } from '../calibrate/CalibrateTab';
import { TimecodeField } from '../timecode/TimecodeField';
import { TimecodeKeypad } from '../timecode/TimecodeKeypad';
import { Button, ButtonRow } from '../ui';
import { NoTimecodeFound } from './NoTimecodeFound';
import { PhotoWithControls } from './PhotoWithControls';
import { RecognizedValue } from './RecognizedValue';

interface ReviewStepProps {
  photoUri: string;
  /** Null when recognition failed. */
  candidates: TimecodeCandidates | null;
}

/** The user confirms, chooses or types the value that the photo shows. */
export function ReviewStep({ photoUri, candidates }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { photo } = useServices();
  const { session, camera } = useCalibrateTarget();
  const { frameRate } = session;
  const action = useAction();
  const bestFrameCount = candidates?.frameCounts[0];
  const initialText = bestFrameCount === undefined ? undefined : formatTimecode(bestFrameCount, frameRate);
  const entry = useTimecodeEntry({ frameRate, initialText });
  const [isTyping, setIsTyping] = useState(false);

  function handleConfirm(): void {
    const frameCount = entry.submitEntry();
    if (frameCount !== null) void action.run(() => photo.confirmTimecode(camera.id, frameCount));
  }

  if (bestFrameCount === undefined && !isTyping) {
    return <NoTimecodeFound candidates={candidates} onType={() => setIsTyping(true)} />;
  }
  return (
    <CalibrateTab
      errorMessage={action.errorMessage}
      footer={
        <ButtonRow>
          <Button label={t('photo.retake')} variant="secondary" onPress={photo.discardPhoto} />
          <Button
            label={t('common.confirm')}
            isDisabled={entry.digits === ''}
            isBusy={action.isBusy}
            onPress={handleConfirm}
          />
        </ButtonRow>
      }
    >
      <PhotoWithControls photoUri={photoUri}>
        {candidates !== null && !isTyping ? (
          <RecognizedValue
            candidates={candidates}
            timecodeText={entry.text}
            onSelect={entry.setText}
            onEdit={() => setIsTyping(true)}
          />
        ) : (
          <>
            <TimecodeField label={t('photo.valueInPhoto')} entry={entry} />
            <TimecodeKeypad entry={entry} />
          </>
        )}
      </PhotoWithControls>
    </CalibrateTab>
  );
}
