import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MONO_FONT_FAMILY, MONO_GLYPH_WIDTH_RATIO } from '../../theme';
import { getForegroundColor, type ForegroundTone } from './foregroundColor';

const TIMECODE_LINE_HEIGHT_RATIO = 1.2;

const TIMECODE_LENGTH = 'hh:mm:ss:ff'.length;
const FRAMES_FIELD_LENGTH = ':ff'.length;

/** Returns the largest whole font size at which `glyphCount` glyphs fit in `width`, with 1 pt to spare. */
export function getTimecodeFontSize(width: number, glyphCount = TIMECODE_LENGTH): number {
  return Math.max(1, Math.floor((width - 1) / (glyphCount * MONO_GLYPH_WIDTH_RATIO)));
}

interface TimecodeTextProps extends Omit<TextProps, 'children'> {
  /** A timecode or an offset that ends in its frames field. */
  text: string;
  fontSize: number;
  tone?: ForegroundTone;
}

/** Ignores the system text size, because callers size it to fill its container. */
export function TimecodeText({
  text,
  fontSize,
  tone = 'primary',
  style,
  ...textProps
}: TimecodeTextProps): ReactNode {
  const { colors } = useTheme();
  const lineHeight = Math.round(fontSize * TIMECODE_LINE_HEIGHT_RATIO);
  return (
    <NativeText
      {...textProps}
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={[styles.digits, { color: getForegroundColor(colors, tone), fontSize, lineHeight }, style]}
    >
      {text.slice(0, -FRAMES_FIELD_LENGTH)}
      <NativeText style={{ color: colors.secondaryText }}>{text.slice(-FRAMES_FIELD_LENGTH)}</NativeText>
    </NativeText>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: MONO_FONT_FAMILY, includeFontPadding: false },
});
