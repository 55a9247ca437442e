import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CONTROL_MAX_FONT_SCALE, MIN_TARGET_SIZE, RADII, SPACING, type Colors, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  variant?: ButtonVariant;
  /** The fill of a primary button and the label of a text button. 'ng' marks a destructive action. */
  tone?: Tone;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
}

/** A button that another component renders. */
export type ButtonAction = Pick<ButtonProps, 'label' | 'icon' | 'isBusy' | 'isDisabled'> & {
  onPress: () => void;
};

interface ButtonColors {
  backgroundColor: string;
  borderColor: string;
  labelColor: string;
}

function getButtonColors(colors: Colors, variant: ButtonVariant, tone: Tone): ButtonColors {
  const { fill, onFill, text } = colors[tone];
  switch (variant) {
    case 'primary':
      return { backgroundColor: fill, borderColor: fill, labelColor: onFill };
    case 'secondary':
      return { backgroundColor: colors.control, borderColor: colors.border, labelColor: colors.text };
    case 'text':
      return { backgroundColor: 'transparent', borderColor: 'transparent', labelColor: text };
  }
}

export function Button({
  label,
  variant = 'primary',
  tone = 'accent',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { labelColor, ...frameColors } = getButtonColors(colors, variant, tone);
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[size], frameColors, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={labelColor} />}
      {!isBusy && icon && <Icon name={icon} size={size === 'large' ? 20 : 16} color={labelColor} />}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'label'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
    borderWidth: 1,
  },
  large: { minHeight: 52, paddingHorizontal: SPACING.md },
  small: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
