import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Camera } from '../../domain/sessions/types';
import type { CorrectionPlan } from '../../domain/sync/correction';
import { formatTimecode, type FrameRate } from '../../domain/timecode';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { Dialog } from '../ui';
import { NoticeBar } from '../session/NoticeBar';

/** A larger difference is easier to read as a timecode. */
const MAX_DIFFERENCE_IN_FRAMES = 99;

interface CorrectionOfferProps {
  camera: Camera;
  frameRate: FrameRate;
}

/** After a recalibration: how far the clock was off, and the offer to correct the earlier markers. */
export function CorrectionOffer({ camera, frameRate }: CorrectionOfferProps): ReactNode {
  const { t } = useTranslation();
  const { correction } = useServices();
  const action = useAction();
  const offer = useQuery(camera.id, () => correction.findOffer(camera.id)).data;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [appliedPlan, setAppliedPlan] = useState<CorrectionPlan | null>(null);

  function describeDifference(differenceFrames: number): string {
    const count = Math.abs(differenceFrames);
    if (count === 0) return t('calibrate.correction.earlierDiffers');
    const amount =
      count > MAX_DIFFERENCE_IN_FRAMES
        ? formatTimecode(count, frameRate)
        : t('calibrate.correction.frameCount', { count });
    return t(differenceFrames > 0 ? 'calibrate.correction.ahead' : 'calibrate.correction.behind', { amount });
  }

  async function handleCorrect(): Promise<void> {
    await action.run(async () => {
      setAppliedPlan(await correction.applyCorrection(camera.id));
      setIsDialogOpen(false);
    });
  }

  async function handleUndo(plan: CorrectionPlan): Promise<void> {
    if (await action.run(() => correction.undoCorrection(plan))) setAppliedPlan(null);
  }

  if (appliedPlan?.targetSource.calibrationId === camera.source.calibrationId) {
    return (
      <NoticeBar
        tone={action.errorMessage ? 'ng' : 'ok'}
        message={action.errorMessage ?? t('calibrate.correction.done', { count: appliedPlan.markerCount })}
        action={{ label: t('session.undo'), isBusy: action.isBusy, onPress: () => handleUndo(appliedPlan) }}
        onDismiss={() => setAppliedPlan(null)}
      />
    );
  }
  if (!offer) return null;

  const count = offer.markerCount;
  const difference = describeDifference(offer.differenceFrames);
  const reviewAction = {
    label: t('calibrate.correction.review', { count }),
    onPress: () => setIsDialogOpen(true),
  };
  return (
    <>
      <NoticeBar
        tone="accent"
        message={difference}
        action={count > 0 ? reviewAction : undefined}
        onDismiss={() => action.run(() => correction.declineOffer(offer))}
      />
      <Dialog
        isVisible={isDialogOpen}
        title={t('calibrate.correction.title', { count, label: camera.label })}
        message={t('calibrate.correction.explanation', { difference })}
        errorMessage={action.errorMessage}
        cancelLabel={t('calibrate.correction.leave')}
        confirmLabel={t('calibrate.correction.confirm')}
        isBusy={action.isBusy}
        onConfirm={handleCorrect}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
