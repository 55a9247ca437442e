import type { MarkerType } from '../../domain/markers/types';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

/** A marker type is always shown as its word, its icon and its color. The words are not translated. */
export const MARKER_APPEARANCE: Record<MarkerType, { icon: IconName; tone: Tone }> = {
  OK: { icon: 'checkmark-circle', tone: 'ok' },
  NG: { icon: 'close-circle', tone: 'ng' },
  KEEP: { icon: 'star', tone: 'keep' },
  RANGE: { icon: 'swap-horizontal', tone: 'range' },
};
