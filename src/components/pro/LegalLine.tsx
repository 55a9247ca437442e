import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { Text, Touchable } from '../ui';

function LegalLink({ label, href }: { label: string; href: Href }): ReactNode {
  return (
    <Touchable role="link" aria-label={label} onPress={() => router.navigate(href)} style={styles.link}>
      <Text variant="caption" tone="secondary" style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The renewal terms and the links that both stores require beside a subscription. */
export function LegalLine(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Text variant="caption" tone="secondary" align="center">
        {t('pro.renewalTerms')}
      </Text>
      <View style={styles.links}>
        <LegalLink label={t('pro.terms')} href="/settings/terms" />
        <LegalLink label={t('pro.privacy')} href="/settings/privacy" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  links: { flexDirection: 'row', gap: SPACING.sm },
  link: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  linkLabel: { textDecorationLine: 'underline' },
});
