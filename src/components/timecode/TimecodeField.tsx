import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import type { TimecodeEntryControls } from '../../hooks/useTimecodeEntry';
import { RADII, SPACING } from '../../theme';
import { AlertText, TimecodeText } from '../ui';

/** Starts the hidden input's text, which tells text that was appended from text that replaced it. */
const INPUT_PREFIX = ' ';

interface TimecodeFieldProps {
  label: string;
  entry: TimecodeEntryControls;
  /** A hint below the field. The entry's error replaces it. */
  children?: ReactNode;
}

/** Shows the entry. A transparent input over it takes a paste and a hardware keyboard. */
export function TimecodeField({ label, entry, children }: TimecodeFieldProps): ReactNode {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const inputText = INPUT_PREFIX + entry.digits;

  function handleChangeText(text: string): void {
    if (text.startsWith(inputText)) entry.insertText(text.slice(inputText.length));
    else if (text === inputText.slice(0, -1)) entry.deleteDigit();
    else {
      entry.clearDigits();
      entry.insertText(text);
    }
  }

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          {
            backgroundColor: colors.surface,
            borderColor: entry.errorMessage ? colors.ng.text : colors.accent.text,
          },
        ]}
      >
        <TimecodeText aria-hidden testID="timecode-entry" text={entry.text} fontSize={isShort ? 26 : 34} />
        <TextInput
          aria-label={`${label}, ${entry.text}`}
          value={inputText}
          onChangeText={handleChangeText}
          selection={{ start: inputText.length, end: inputText.length }}
          showSoftInputOnFocus={false}
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          caretHidden
          allowFontScaling={false}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {entry.errorMessage ? <AlertText message={entry.errorMessage} align="center" /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  field: { alignItems: 'center', paddingVertical: 7, borderRadius: RADII.lg, borderWidth: 1 },
  // Android draws a fully transparent text color as the default color.
  input: { color: '#00000001', textAlign: 'center', borderRadius: RADII.lg },
});
