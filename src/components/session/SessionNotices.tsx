import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { hasErrorCode } from '../../domain/errors';
import type { Session } from '../../domain/sessions/types';
import type { Action } from '../../hooks/useAction';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme';
import { LtcNotice } from '../ltc/LtcNotice';
import { WatchNotice } from '../watch/WatchNotice';
import { NoticeBar } from './NoticeBar';
import { UndoToast } from './UndoToast';

interface SessionNoticesProps {
  session: Session;
  action: Action;
}

/** Shows the most urgent notice over the bottom of the recent list. */
export function SessionNotices({ session, action }: SessionNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { marking } = useServices();
  const isMotionReduced = useReducedMotion();
  const { lastAction, failedTaps } = useStore(marking.store);

  function renderNotice(): ReactNode {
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
        <WatchNotice />
      </>
    );
  }

  return <View style={styles.notices}>{renderNotice()}</View>;
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    zIndex: 2,
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
