import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CONTENT_MAX_FONT_SCALE, RADII, SPACING, TYPOGRAPHY } from '../../theme';
import { AlertText } from './AlertText';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

/** The counter appears once the text has used this fraction of `characterLimit`. */
const COUNTER_THRESHOLD = 0.75;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  /** Leaves `label` to screen readers. */
  isLabelHidden?: boolean;
  /** Secondary text beside the label. */
  detail?: string;
  errorMessage?: string | null;
  /** Shows a counter of code points. Longer text is not cut, so that a paste loses nothing. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  detail,
  errorMessage,
  characterLimit = Infinity,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = [...inputProps.value].length;
  const hasCounter = characterCount >= characterLimit * COUNTER_THRESHOLD;
  const validBorderColor = isFocused ? colors.accent.border : colors.border;
  const borderColor = errorMessage ? colors.ng.text : validBorderColor;

  return (
    <View style={styles.field}>
      {!isLabelHidden && <SectionHeader title={label} detail={detail} />}
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={CONTENT_MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent.border}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.surface, borderColor },
        ]}
      />
      {(Boolean(errorMessage) || hasCounter) && (
        <View style={styles.messages}>
          <View style={styles.error}>{errorMessage ? <AlertText message={errorMessage} /> : null}</View>
          {hasCounter && (
            <Text variant="caption" tone={characterCount > characterLimit ? 'ng' : 'secondary'}>
              {characterCount}/{characterLimit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 128, maxHeight: 240, textAlignVertical: 'top' },
  messages: { flexDirection: 'row', gap: SPACING.md },
  error: { flex: 1 },
});
