import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import type { OfferState } from '../../hooks/usePaywall';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme';
import { Badge, Card, IconTile, Text } from '../ui';

function PlanPrice({ offer }: { offer: OfferState }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (offer === 'unreachable') return null;
  if (offer === 'loading') {
    return <ActivityIndicator accessible aria-label={t('pro.loadingPrice')} color={colors.accent.text} />;
  }
  return (
    <Text variant="heading" accessibilityLabel={t('pro.pricePerYear', { price: offer.displayPrice })}>
      {offer.displayPrice}
      <Text variant="caption" tone="secondary">
        {` ${t('pro.perYear')}`}
      </Text>
    </Text>
  );
}

interface PlanCardProps {
  isPro: boolean;
  proExpiresAt: number | null;
  offer: OfferState;
}

export function PlanCard({ isPro, proExpiresAt, offer }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isCompact } = useLayout();
  return (
    <Card tone={isPro ? 'ok' : 'accent'} style={styles.card}>
      {!isCompact && <IconTile icon="infinite" tone={isPro ? 'ok' : 'accent'} />}
      <View style={styles.plan}>
        <Text variant="heading">{t('pro.planName')}</Text>
        <Text variant="caption" tone="secondary">
          {isPro && proExpiresAt !== null
            ? t('pro.activeUntil', { date: formatDate(proExpiresAt) })
            : t('pro.planPeriod')}
        </Text>
      </View>
      {isPro ? <Badge label={t('pro.active')} tone="ok" /> : <PlanPrice offer={offer} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A long price or large text moves the price to its own line.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 70,
    alignContent: 'center',
  },
  plan: { flexGrow: 1, flexBasis: 140 },
});
