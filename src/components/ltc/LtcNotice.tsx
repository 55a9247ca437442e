import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Session } from '../../domain/sessions/types';
import { useLtcMismatch } from '../../hooks/useLtcMismatch';
import { useServices } from '../../hooks/useServices';
import { NoticeBar } from '../ui';
import { LtcCameraPrompt } from './LtcCameraPrompt';

/** What the Session screen must say about the LTC input: the camera question, else a rate mismatch. */
export function LtcNotice({ session }: { session: Session }): ReactNode {
  const { ltc, stores } = useServices();
  const isActiveSession = useStore(stores.session, ({ activeSession }) => activeSession?.id === session.id);
  const needsCameraChoice = useStore(ltc.routingStore, (routing) => routing.needsCameraChoice);
  const mismatchMessage = useLtcMismatch(session.frameRate);
  const isMismatchDismissed = useStore(ltc.mismatchDismissalStore);

  if (!isActiveSession) return null;
  if (needsCameraChoice) return <LtcCameraPrompt cameras={session.cameras} />;
  if (mismatchMessage === null || isMismatchDismissed) return null;
  return <NoticeBar tone="keep" message={mismatchMessage} onDismiss={ltc.dismissMismatch} />;
}
