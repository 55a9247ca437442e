import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { hasErrorCode } from '../../domain/errors';
import type { Session } from '../../domain/sessions/types';
import { isLiveSource } from '../../domain/sync';
import type { Action } from '../../hooks/useAction';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useServices } from '../../hooks/useServices';
import { LtcNotice } from '../ltc/LtcNotice';
import { NoticeBar } from '../ui';
import { WatchNotice } from '../watch/WatchNotice';
import { TimecodeJumpNotice } from './TimecodeJumpNotice';
import { UndoToast } from './UndoToast';

interface SessionNoticesProps {
  session: Session;
  action: Action;
}

/** Shows the most urgent notice. The recent list gives way to it. */
export function SessionNotices({ session, action }: SessionNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { marking } = useServices();
  const isMotionReduced = useReducedMotion();
  const { lastAction, failedTaps } = useStore(marking.store);

  if (failedTaps.length > 0) {
    const isDiskFull = failedTaps.some(({ error }) => hasErrorCode(error, 'diskFull'));
    const message = t('session.failedTaps', { count: failedTaps.length });
    return (
      <NoticeBar
        tone="ng"
        message={isDiskFull ? `${t('session.failedDiskFull')} ${message}` : message}
        action={{ label: t('session.retry'), onPress: marking.retryFailedTaps }}
      />
    );
  }
  if (action.errorMessage !== null) {
    return <NoticeBar tone="ng" message={action.errorMessage} onDismiss={action.clearError} />;
  }
  if (lastAction?.markers[0].sessionId === session.id) {
    return (
      <UndoToast
        key={lastAction.tapId}
        markingAction={lastAction}
        frameRate={session.frameRate}
        action={action}
        isMotionReduced={isMotionReduced}
      />
    );
  }
  return (
    <>
      <LtcNotice session={session} />
      {session.cameras
        .filter(({ source }) => isLiveSource(source))
        .map((camera) => (
          <TimecodeJumpNotice key={camera.id} session={session} camera={camera} action={action} />
        ))}
      <WatchNotice />
    </>
  );
}
