import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { WatchStatus } from '../../adapters/watch/types';
import { useServices } from '../../hooks/useServices';
import type { Tone } from '../../theme';
import { Badge, ListRow } from '../ui';

const STATUS_TONES: Record<WatchStatus, Tone> = {
  unsupported: 'neutral',
  notPaired: 'neutral',
  appNotInstalled: 'keep',
  unreachable: 'keep',
  connected: 'ok',
};

export function WatchRow(): ReactNode {
  const { t } = useTranslation();
  const status = useStore(useServices().watch.store, (state) => state.status);
  return (
    <ListRow
      icon="watch-outline"
      title={t('settings.watch')}
      subtitle={status === 'connected' ? undefined : t(`settings.watchHint.${status}`)}
      trailing={<Badge tone={STATUS_TONES[status]} label={t(`settings.watchStatus.${status}`)} />}
    />
  );
}
