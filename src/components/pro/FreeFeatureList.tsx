import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Icon, SectionHeader, Text } from '../ui';

const FEATURE_KEYS = [
  'pro.freeMarkers',
  'pro.freeSync',
  // The watch app runs on Apple Watch only.
  Platform.OS === 'android' ? 'pro.freeLockScreen' : 'pro.freeWatch',
] as const;

export function FreeFeatureList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      <SectionHeader title={t('pro.alwaysFree')} />
      {FEATURE_KEYS.map((key) => (
        <View key={key} style={styles.feature}>
          <Icon name="checkmark" tone="ok" />
          <Text variant="callout" style={styles.label}>
            {t(key)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingTop: SPACING.sm },
  feature: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
});
