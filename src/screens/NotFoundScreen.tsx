import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components/ui';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('info.notFound.title')}
        message={t('info.notFound.message')}
        primaryAction={{
          label: t('common.goHome'),
          icon: 'home-outline',
          onPress: () => router.dismissTo('/'),
        }}
      />
    </Screen>
  );
}
