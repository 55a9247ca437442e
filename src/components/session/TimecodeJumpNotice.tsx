import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Camera, Session } from '../../domain/sessions/types';
import type { Action } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { formatClockDifference } from '../../i18n/syncStatus';
import { getCalibrateHref } from '../calibrate/calibrateHref';
import { NoticeBar } from '../ui';

interface TimecodeJumpNoticeProps {
  session: Session;
  camera: Camera;
  action: Action;
}

/** Says that the camera's LTC or Bluetooth timecode jumped, until the user answers here or in Calibrate. */
export function TimecodeJumpNotice({ session, camera, action }: TimecodeJumpNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { correction } = useServices();
  // Finding the offer counts the camera's markers, which must not delay a tap.
  const query = useQuery(camera.source.calibrationId, () => correction.findOffer(camera.id), {
    reloadsOnCommit: false,
  });
  const offer = query.data;
  if (!offer?.isTimecodeJump) return null;

  const message = t(offer.jumpFrames > 0 ? 'session.jumpedAhead' : 'session.jumpedBack', {
    label: camera.label,
    amount: formatClockDifference(t, offer.jumpFrames, session.frameRate),
  });
  return (
    <NoticeBar
      tone="keep"
      message={message}
      action={{
        label: t('session.reviewJump'),
        onPress: () => router.navigate(getCalibrateHref(session.id, camera)),
      }}
      onDismiss={() => action.run(() => correction.declineOffer(offer).then(query.retry))}
    />
  );
}
