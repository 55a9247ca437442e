import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Camera } from '../../domain/sessions/types';
import type { FrameRate } from '../../domain/timecode';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useElapsedMs } from '../../hooks/useTicker';
import {
  formatShortOffset,
  formatSyncState,
  getSyncState,
  hasAge,
  type SyncState,
} from '../../i18n/syncStatus';
import { CONTROL_MAX_FONT_SCALE } from '../../theme';
import { Text } from '../ui';

/** After this long without a lock, drift can exceed a few frames. */
const STALE_AGE_MS = 2 * 3_600_000;

interface StatusTextProps {
  offsetText: string | null;
  stateText: string;
  isWarning: boolean;
}

function StatusText({ offsetText, stateText, isWarning }: StatusTextProps): ReactNode {
  return (
    <Text
      variant="caption"
      tone={isWarning ? 'keep' : 'secondary'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      style={styles.status}
    >
      {offsetText === null ? stateText : `${offsetText} · ${stateText}`}
    </Text>
  );
}

interface AgeTextProps {
  offsetText: string | null;
  state: SyncState;
  lastLockMs: number;
}

function AgeText({ offsetText, state, lastLockMs }: AgeTextProps): ReactNode {
  const { t } = useTranslation();
  const ageMs = useElapsedMs(lastLockMs);
  const stateText = formatSyncState(t, state, ageMs);
  return <StatusText offsetText={offsetText} stateText={stateText} isWarning={ageMs >= STALE_AGE_MS} />;
}

interface SyncStatusProps {
  camera: Camera;
  frameRate: FrameRate;
  /** Whether a tap opens Calibrate, which an uncalibrated clock then suggests. */
  isPressable: boolean;
}

/** The line beside the badge: the offset, and the lock state or the age of the calibration. */
export function SyncStatus({ camera, frameRate, isPressable }: SyncStatusProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { isCompact } = useLayout();
  const { lastLockMs } = camera.source;
  const state = getSyncState(camera, clock.hasRestartedSince);
  const offsetText = formatShortOffset(camera.source, frameRate);
  if (hasAge(state) && lastLockMs !== null) {
    return <AgeText offsetText={offsetText} state={state} lastLockMs={lastLockMs} />;
  }
  const promptKey = isCompact ? 'tapToSyncShort' : 'tapToSync';
  const stateText = t(`session.status.${state === 'timeOfDay' && isPressable ? promptKey : state}`);
  return <StatusText offsetText={offsetText} stateText={stateText} isWarning={state === 'estimated'} />;
}

const styles = StyleSheet.create({
  status: { flex: 1 },
});
