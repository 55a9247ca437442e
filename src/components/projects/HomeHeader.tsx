import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEntitlement } from '../../hooks/useEntitlement';
import { CONTROL_MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '../../theme';
import { Badge, IconButton, Logo, Text, Touchable } from '../ui';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { isPro, remainingExportCount } = useEntitlement();
  return (
    <View style={styles.header}>
      <Logo size={28} />
      <Text
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.name}
      >
        {t('common.appName')}
      </Text>
      <Touchable onPress={() => router.navigate('/pro')} style={styles.plan}>
        {isPro ? (
          <Badge tone="accent" icon="infinite" label={t('projects.proBadge')} />
        ) : (
          <Badge
            tone={remainingExportCount > 0 ? 'accent' : 'keep'}
            label={t('projects.freeExports', { count: remainingExportCount })}
          />
        )}
      </Touchable>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 64,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  name: { flex: 1, marginLeft: SPACING.xs },
  plan: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
