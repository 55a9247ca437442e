import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoItem } from '../components/info/InfoItem';
import { Banner, ListGroup, Screen, ScreenHeader } from '../components/ui';

const SECTIONS = [
  { name: 'storage', icon: 'phone-portrait-outline' },
  { name: 'camera', icon: 'camera-outline' },
  { name: 'microphone', icon: 'mic-outline' },
  { name: 'bluetooth', icon: 'bluetooth' },
  { name: 'exports', icon: 'share-outline' },
  { name: 'purchases', icon: 'card-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('info.privacy.title')} fallbackHref="/settings" />}>
      <Banner tone="ok" icon="shield-checkmark" message={t('info.privacy.summary')} />
      <ListGroup>
        {SECTIONS.map(({ name, icon }) => (
          <InfoItem
            key={name}
            icon={icon}
            title={t(`info.privacy.${name}.title`)}
            body={t(`info.privacy.${name}.body`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
