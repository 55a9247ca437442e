import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { SPACING, type TextVariant, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'testID'
> {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  /** Secondary text at the trailing edge. */
  value?: string;
  icon?: IconName;
  /** Colors the title and the icon. */
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** By default, a row that can be pressed and has no `trailing` element shows a chevron. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleVariant = 'body',
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
      {leading}
      <View style={styles.titles}>
        <Text variant={titleVariant} tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant={onPress ? 'caption' : 'body'} tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
      pressedStyle={{ backgroundColor: colors.control }}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
  value: { maxWidth: '55%' },
});
