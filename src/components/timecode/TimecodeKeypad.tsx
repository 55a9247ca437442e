import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import type { TimecodeEntryControls } from '../../hooks/useTimecodeEntry';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/** In a lower window, four rows would leave no room for the value. */
const TALL_MIN_WINDOW_HEIGHT = 820;

/** 'modifier' is the sign key of an offset, and the 00 key of a timecode. */
const TALL_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['modifier', '0', 'delete'],
];
const SHORT_ROWS = [
  ['1', '2', '3', '4', '5', 'delete'],
  ['6', '7', '8', '9', '0', 'modifier'],
];

interface KeyProps {
  label: string;
  /** Null for the delete key, which shows an icon. */
  glyphs: string | null;
  onPress: () => void;
  onLongPress?: () => void;
}

function Key({ label, glyphs, onPress, onLongPress }: KeyProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.key, { backgroundColor: colors.control }]}
      pressedStyle={{ backgroundColor: colors.border }}
    >
      {glyphs === null ? (
        <Icon name="backspace-outline" size={22} color={colors.text} />
      ) : (
        <Text variant="mono" allowFontScaling={false} style={styles.glyphs}>
          {glyphs}
        </Text>
      )}
    </Touchable>
  );
}

export function TimecodeKeypad({ entry }: { entry: TimecodeEntryControls }): ReactNode {
  const { t } = useTranslation();
  const { height, isShort } = useLayout();
  const isTall = height >= TALL_MIN_WINDOW_HEIGHT;
  const gap = isShort ? SPACING.xs : SPACING.sm;

  function getKeyProps(name: string): KeyProps {
    if (name === 'delete') {
      const label = t('calibrate.deleteDigit');
      return { label, glyphs: null, onPress: entry.deleteDigit, onLongPress: entry.clearDigits };
    }
    if (name === 'modifier' && entry.isSigned) {
      return { label: t('calibrate.changeSign'), glyphs: '+/-', onPress: entry.toggleSign };
    }
    const digits = name === 'modifier' ? '00' : name;
    return { label: digits, glyphs: digits, onPress: () => entry.insertText(digits) };
  }

  return (
    <View style={{ gap }}>
      {(isTall ? TALL_ROWS : SHORT_ROWS).map((row) => (
        <View key={row.join()} style={[styles.row, !isShort && styles.tallRow, { gap }]}>
          {row.map((name) => (
            <Key key={name} {...getKeyProps(name)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tallRow: { height: 50 },
  key: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
  },
  glyphs: { fontSize: 21, lineHeight: 28 },
});
