import { useIsFocused, useLocalSearchParams, type Href } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FreeFeatureList } from '../components/pro/FreeFeatureList';
import { PaywallActions } from '../components/pro/PaywallActions';
import { PaywallHero } from '../components/pro/PaywallHero';
import { PlanCard } from '../components/pro/PlanCard';
import { Columns, Screen, ScreenHeader } from '../components/ui';
import { useEntitlement } from '../hooks/useEntitlement';
import { useGoBack } from '../hooks/useGoBack';
import { useLayout } from '../hooks/useLayout';
import { usePaywall } from '../hooks/usePaywall';
import { CONTROL_MAX_FONT_SCALE } from '../theme';

/** With a `sessionId`, an export led here. It resumes when this screen closes with Pro active. */
export function PaywallScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>();
  const { isPro, proExpiresAt, remainingExportCount } = useEntitlement();
  const paywall = usePaywall(isPro);
  const isFocused = useIsFocused();
  const { t } = useTranslation();
  const { fontScale, isLandscape } = useLayout();
  const fallbackHref: Href = sessionId
    ? { pathname: '/sessions/[sessionId]/export', params: { sessionId } }
    : '/settings';
  const returnToExport = useEffectEvent(useGoBack(fallbackHref));
  const shouldReturnToExport = Boolean(sessionId) && isPro && isFocused;

  useEffect(() => {
    if (shouldReturnToExport) returnToExport();
  }, [shouldReturnToExport]);

  // With very large text, pinned actions would leave no room for the price.
  const areActionsPinned = fontScale <= CONTROL_MAX_FONT_SCALE;
  const actions = <PaywallActions isPro={isPro} paywall={paywall} />;
  return (
    <Screen
      header={
        <ScreenHeader
          title={isLandscape ? t('pro.title') : undefined}
          navigation="close"
          fallbackHref={fallbackHref}
        />
      }
      isFullWidth={isLandscape}
      footer={areActionsPinned && actions}
    >
      <Columns
        start={
          <>
            <PaywallHero isPro={isPro} remainingExportCount={remainingExportCount} />
            <PlanCard isPro={isPro} proExpiresAt={proExpiresAt} offer={paywall.offer} />
          </>
        }
        end={<FreeFeatureList />}
      />
      {!areActionsPinned && actions}
    </Screen>
  );
}
