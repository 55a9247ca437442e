import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoItem } from '../components/info/InfoItem';
import { Banner, ListGroup, Screen, ScreenHeader } from '../components/ui';
import { FREE_EXPORT_LIMIT } from '../domain/entitlement';

const SECTION_NAMES = ['use', 'free', 'pro', 'data', 'warranty'] as const;

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('info.terms.title')} fallbackHref="/settings" />}>
      <Banner tone="accent" icon="document-text" message={t('info.terms.summary')} />
      <ListGroup>
        {SECTION_NAMES.map((name) => (
          <InfoItem
            key={name}
            title={t(`info.terms.${name}.title`)}
            body={t(`info.terms.${name}.body`, { limit: FREE_EXPORT_LIMIT })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
