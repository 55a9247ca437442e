import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import { CONTROL_MAX_FONT_SCALE, SPACING } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  navigation?: 'back' | 'close';
  /** Where the navigation button leads when the route has no history. */
  fallbackHref: Href;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigation = 'back',
  fallbackHref,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const goBack = useGoBack(fallbackHref);
  return (
    <View style={[styles.header, isShort && styles.shortHeader]}>
      <IconButton
        icon={navigation === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${navigation}`)}
        onPress={goBack}
      />
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: SPACING.sm,
    gap: SPACING.xs,
  },
  shortHeader: { minHeight: 48 },
  titles: { flex: 1, marginHorizontal: SPACING.xs },
});
