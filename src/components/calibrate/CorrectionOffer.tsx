import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Camera } from '../../domain/sessions/types';
import type { CorrectionPlan } from '../../domain/sync/correction';
import type { FrameRate } from '../../domain/timecode';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { formatClockDifference } from '../../i18n/syncStatus';
import { DialogContent, NoticeBar, Overlay } from '../ui';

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
    if (differenceFrames === 0) return t('calibrate.correction.earlierDiffers');
    const amount = formatClockDifference(t, differenceFrames, frameRate);
    return t(differenceFrames > 0 ? 'calibrate.correction.ahead' : 'calibrate.correction.behind', { amount });
  }

  async function handleCorrect(): Promise<void> {
    await action.run(async () => {
      setAppliedPlan(await correction.applyCorrection(camera.id));
      setIsDialogOpen(false);
    });
  }

  async function handleDecline(plan: CorrectionPlan): Promise<void> {
    if (await action.run(() => correction.declineOffer(plan))) setIsDialogOpen(false);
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
  const title = t('calibrate.correction.title', { count, label: camera.label });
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
        onDismiss={() => handleDecline(offer)}
      />
      <Overlay
        isVisible={isDialogOpen}
        label={title}
        placement="center"
        onClose={() => setIsDialogOpen(false)}
      >
        <DialogContent
          title={title}
          message={t('calibrate.correction.explanation', { difference })}
          errorMessage={action.errorMessage}
          cancelLabel={t('calibrate.correction.leave')}
          confirmLabel={t('calibrate.correction.confirm')}
          defaultButton="cancel"
          isBusy={action.isBusy}
          onConfirm={handleCorrect}
          onCancel={() => handleDecline(offer)}
        />
      </Overlay>
    </>
  );
}
