import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, RADII } from '../../theme';
import type { ForegroundTone } from './foregroundColor';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  tone?: ForegroundTone;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  tone,
  iconSize = 24,
  isDisabled,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, style]}
      pressedStyle={{ backgroundColor: colors.neutral.tint }}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
