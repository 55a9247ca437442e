import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed feedback, which is a lower opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: silent, with a role, and with visible pressed and disabled states. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  role = 'button',
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      android_disableSound
      role={role}
      disabled={disabled}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
