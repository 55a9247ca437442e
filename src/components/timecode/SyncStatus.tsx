import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Camera } from '../../domain/sessions/types';
import { isSourceOfInput, type SyncKind, type SyncSource } from '../../domain/sync';
import { formatOffset, type FrameRate } from '../../domain/timecode';
import { useServices } from '../../hooks/useServices';
import { useElapsedMs } from '../../hooks/useTicker';
import { CONTROL_MAX_FONT_SCALE, type Tone } from '../../theme';
import { Badge, Text, type IconName } from '../ui';

/** After this long without a lock, drift can exceed a few frames. */
const STALE_AGE_MS = 2 * 3_600_000;

const KIND_ICONS: Record<SyncKind, IconName> = {
  none: 'warning',
  photo: 'camera',
  offset: 'keypad',
  ltc: 'pulse',
  ble: 'bluetooth',
};

function getBadgeTone({ kind, status }: SyncSource): Tone {
  if (kind === 'photo' || kind === 'offset') return 'accent';
  if (status === 'locked') return 'ok';
  return status === 'lost' ? 'ng' : 'keep';
}

export function SyncBadge({ source }: { source: SyncSource }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`session.kinds.${source.kind}`)}
      icon={KIND_ICONS[source.kind]}
      tone={getBadgeTone(source)}
    />
  );
}

function formatAge(t: TFunction, ageMs: number): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes === 0) return t('session.age.seconds', { seconds: Math.floor(ageMs / 1000) });
  if (minutes < 60) return t('session.age.minutes', { minutes });
  const hours = Math.floor(minutes / 60);
  if (hours < 48) return t('session.age.hours', { hours, minutes: minutes % 60 });
  return t('session.age.days', { days: Math.floor(hours / 24) });
}

function getAgeKey({ source, input }: Camera): 'synced' | 'freeRunning' | 'retrying' | 'lost' {
  if (source.kind === 'photo' || source.kind === 'offset') return 'synced';
  if (source.status === 'lost') return 'lost';
  return source.kind === 'ble' && isSourceOfInput(source, input) ? 'retrying' : 'freeRunning';
}

function StatusText({ text, isWarning = false }: { text: string; isWarning?: boolean }): ReactNode {
  return (
    <Text
      variant="caption"
      tone={isWarning ? 'keep' : 'secondary'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      style={styles.status}
    >
      {text}
    </Text>
  );
}

function AgeText({
  camera,
  lastLockMs,
  prefix,
}: {
  camera: Camera;
  lastLockMs: number;
  prefix: string;
}): ReactNode {
  const { t } = useTranslation();
  const ageMs = useElapsedMs(lastLockMs);
  const text = t(`session.status.${getAgeKey(camera)}`, { age: formatAge(t, ageMs) });
  return <StatusText text={prefix + text} isWarning={ageMs >= STALE_AGE_MS} />;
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
  const { source } = camera;
  if (source.lastLockMs === null) {
    return <StatusText text={t(isPressable ? 'session.status.tapToSync' : 'session.status.timeOfDay')} />;
  }
  // Leading zero fields are dropped: +00:00:01:00 reads +01:00.
  const offsetText = formatOffset(source.offsetFrames, frameRate).replace(/^([+-])(00:){1,2}/, '$1');
  const prefix = source.offsetFrames === 0 || source.isTimeOfDay ? '' : `${offsetText} · `;
  if (source.status === 'locked') return <StatusText text={prefix + t('session.status.locked')} />;
  if (clock.hasRestartedSince(source.lastLockMs)) {
    return <StatusText text={prefix + t('session.status.estimated')} isWarning />;
  }
  return <AgeText camera={camera} lastLockMs={source.lastLockMs} prefix={prefix} />;
}

const styles = StyleSheet.create({
  status: { flex: 1 },
});
