import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CONTENT_MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '../../theme';
import { getForegroundColor, type ForegroundTone } from './foregroundColor';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ForegroundTone;
  /** Overrides `tone`, for text on a fill. */
  color?: string;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  tone = 'primary',
  color,
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={CONTENT_MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: color ?? getForegroundColor(colors, tone), textAlign: align },
        style,
      ]}
    />
  );
}
