import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncKind, SyncSource } from '../../domain/sync';
import type { Tone } from '../../theme';
import { Badge, type IconName } from '../ui';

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
