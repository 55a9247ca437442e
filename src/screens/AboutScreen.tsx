import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InfoItem } from '../components/info/InfoItem';
import { Badge, ListGroup, ListRow, Logo, Screen, ScreenHeader, Text } from '../components/ui';
import { useAdapters } from '../hooks/useServices';
import { SPACING } from '../theme';

const FEATURES = [
  { name: 'marking', icon: 'checkmark-circle', tone: 'ok' },
  { name: 'sync', icon: 'pulse', tone: 'range' },
  { name: 'offline', icon: 'lock-closed', tone: 'accent' },
] as const;

const PAGES = [
  { name: 'privacy', icon: 'shield-checkmark-outline' },
  { name: 'terms', icon: 'document-text-outline' },
  { name: 'licenses', icon: 'library-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  return (
    <Screen header={<ScreenHeader title={t('info.about.title')} fallbackHref="/settings" />}>
      <View style={styles.identity}>
        <Logo size={72} />
        <Text role="heading" variant="display">
          {t('common.appName')}
        </Text>
        <Badge tone="accent" label={t('info.about.version', { version: device.appVersion })} />
        <Text variant="callout" tone="secondary" align="center">
          {t('info.about.summary')}
        </Text>
      </View>
      <ListGroup>
        {FEATURES.map(({ name, icon, tone }) => (
          <InfoItem
            key={name}
            icon={icon}
            tone={tone}
            title={t(`info.about.${name}.title`)}
            body={t(`info.about.${name}.body`)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        {PAGES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`info.${name}.title`)}
            onPress={() => router.navigate(`/settings/${name}`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
});
