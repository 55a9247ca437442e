import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CONTROL_MAX_FONT_SCALE, RADII, SPACING, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps extends Omit<ViewProps, 'style'> {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon, ...viewProps }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View {...viewProps} style={[styles.badge, { backgroundColor: colors[tone].tint }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 26,
    paddingHorizontal: 10,
    borderRadius: RADII.full,
  },
});
