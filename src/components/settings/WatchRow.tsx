import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { WatchStatus } from '../../adapters/watch/types';
import { useWatchStatus } from '../../hooks/useWatchStatus';
import { SPACING, type Tone } from '../../theme';
import { Badge, ListRow, Text } from '../ui';

const STATUS_TONES: Record<WatchStatus, Tone> = {
  unsupported: 'neutral',
  notPaired: 'neutral',
  appNotInstalled: 'keep',
  unreachable: 'neutral',
  connected: 'ok',
};

export function WatchRow(): ReactNode {
  const { t } = useTranslation();
  const status = useWatchStatus();
  return (
    <>
      <ListRow
        icon="watch-outline"
        title={t('settings.watch')}
        trailing={<Badge tone={STATUS_TONES[status]} label={t(`settings.watchStatus.${status}`)} />}
      />
      {status !== 'connected' && (
        <Text variant="caption" tone="secondary" style={styles.hint}>
          {t(`settings.watchHint.${status}`)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligned with the row's title.
  hint: {
    marginTop: -SPACING.sm,
    paddingLeft: SPACING.xxxl,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
