import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import type { Paywall, PaywallNotice } from '../../hooks/usePaywall';
import { SPACING, type Tone } from '../../theme';
import { Banner, Button, ButtonRow, type IconName } from '../ui';
import { LegalLine } from './LegalLine';

const NOTICE_APPEARANCE: Record<PaywallNotice, { tone: Tone; icon: IconName }> = {
  unreachable: { tone: 'keep', icon: 'cloud-offline' },
  pending: { tone: 'accent', icon: 'time' },
  nothingToRestore: { tone: 'accent', icon: 'information-circle' },
  activated: { tone: 'ok', icon: 'checkmark-circle' },
};

function NoticeBanner({ notice }: { notice: PaywallNotice }): ReactNode {
  const { t } = useTranslation();
  const message = t(`pro.notices.${notice}`);
  useAnnouncement(message);
  return <Banner {...NOTICE_APPEARANCE[notice]} message={message} style={styles.banner} />;
}

interface PaywallActionsProps {
  isPro: boolean;
  paywall: Paywall;
}

function MainButton({ isPro, paywall }: PaywallActionsProps): ReactNode {
  const { t } = useTranslation();
  const { offer, runningRequest } = paywall;
  const isRestoring = runningRequest === 'restore';
  if (isPro) {
    return (
      <Button
        label={t('pro.manage')}
        variant="secondary"
        icon="open-outline"
        isBusy={runningRequest === 'manage'}
        isDisabled={isRestoring}
        onPress={paywall.manageSubscription}
      />
    );
  }
  if (offer === 'unreachable') {
    return (
      <Button
        label={t('common.retry')}
        icon="refresh"
        isDisabled={isRestoring}
        onPress={paywall.reloadOffer}
      />
    );
  }
  return (
    <Button
      label={t('pro.subscribe')}
      isBusy={runningRequest === 'purchase'}
      isDisabled={isRestoring || offer === 'loading'}
      onPress={paywall.purchasePro}
    />
  );
}

export function PaywallActions({ isPro, paywall }: PaywallActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const { notice, errorMessage, runningRequest } = paywall;
  const mainButton = <MainButton isPro={isPro} paywall={paywall} />;
  const restoreButton = (
    <Button
      label={t('pro.restore')}
      variant="text"
      isBusy={runningRequest === 'restore'}
      isDisabled={runningRequest !== null}
      onPress={paywall.restorePro}
    />
  );
  return (
    <View>
      {errorMessage !== null && <Banner tone="ng" message={errorMessage} style={styles.banner} />}
      {notice !== null && <NoticeBanner notice={notice} />}
      {isLandscape ? (
        <ButtonRow>
          {restoreButton}
          {mainButton}
        </ButtonRow>
      ) : (
        <>
          {mainButton}
          {restoreButton}
        </>
      )}
      <LegalLine />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
