import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { FrameRate } from '../../domain/timecode';
import { useLtcMismatch } from '../../hooks/useLtcMismatch';
import { useServices } from '../../hooks/useServices';
import type { ReceiverStatus } from '../../services/ltc';
import type { Tone } from '../../theme';
import { Banner, type IconName } from '../ui';

type Problem = 'noInput' | 'interrupted' | 'failed' | 'tooQuiet' | 'clipping' | 'notLtc';

const PROBLEM_BANNERS: Record<Problem, { icon?: IconName; tone: Tone }> = {
  noInput: { icon: 'headset', tone: 'accent' },
  interrupted: { icon: 'call', tone: 'keep' },
  failed: { tone: 'ng' },
  tooQuiet: { icon: 'volume-low', tone: 'keep' },
  clipping: { icon: 'volume-high', tone: 'keep' },
  notLtc: { tone: 'keep' },
};

function findProblem({ captureState, signalState }: ReceiverStatus): Problem | null {
  if (captureState === null) return null;
  if (captureState.status !== 'capturing') return captureState.status;
  return signalState === 'good' || signalState === 'locking' ? null : signalState;
}

export function SignalWarnings({ sessionRate }: { sessionRate: FrameRate }): ReactNode {
  const { t } = useTranslation();
  const { ltc } = useServices();
  const problem = useStore(ltc.statusStore, findProblem);
  const mismatchMessage = useLtcMismatch(sessionRate);
  const retryAction = { label: t('common.retry'), onPress: ltc.retryCapture };
  return (
    <>
      {mismatchMessage !== null && <Banner message={mismatchMessage} />}
      {problem !== null && (
        <Banner
          {...PROBLEM_BANNERS[problem]}
          message={t(`ltc.problems.${problem}`)}
          action={problem === 'failed' ? retryAction : undefined}
        />
      )}
    </>
  );
}
