import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme';
import { Logo, Text } from '../ui';

/** What the home screen shows before the first project exists. */
export function Welcome(): ReactNode {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  return (
    <View style={styles.welcome}>
      <Logo size={isLandscape ? 56 : 88} />
      <Text role="heading" variant="display" align="center" style={styles.title}>
        {t('projects.welcomeTitle')}
      </Text>
      <Text variant="callout" tone="secondary" align="center" style={styles.message}>
        {t('projects.welcomeMessage')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  title: { marginTop: SPACING.md },
  message: { maxWidth: 300 },
});
