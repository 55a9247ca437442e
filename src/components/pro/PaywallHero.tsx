import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_EXPORT_LIMIT } from '../../domain/entitlement';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme';
import { Logo, Text } from '../ui';

interface PaywallHeroProps {
  isPro: boolean;
  remainingExportCount: number;
}

/** In landscape the header carries the title, which keeps the price in view. */
export function PaywallHero({ isPro, remainingExportCount }: PaywallHeroProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isShort, isLandscape } = useLayout();

  function getMessage(): string {
    if (isPro) return t('pro.activeMessage');
    if (remainingExportCount > 0) return t('pro.exportsLeft', { count: remainingExportCount });
    return t('pro.exportsUsed', { limit: FREE_EXPORT_LIMIT });
  }

  return (
    <View style={[styles.hero, !isShort && styles.tallHero]}>
      {!isLandscape && (
        <>
          <Logo size={isCompact ? 48 : 72} />
          <Text role="heading" variant={isCompact ? 'title' : 'display'} align="center">
            {t('pro.title')}
          </Text>
        </>
      )}
      <Text variant="callout" tone="secondary" align="center">
        {getMessage()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.xs },
  tallHero: { gap: SPACING.sm, paddingVertical: SPACING.lg },
});
