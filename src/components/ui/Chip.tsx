import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CONTROL_MAX_FONT_SCALE, MIN_TARGET_SIZE, RADII, SPACING } from '../../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
}

/** A pill of 36 pt inside a 44 pt target, so wrapped rows of chips need no row gap. */
export function Chip({ label, ...touchableProps }: ChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors.neutral.tint }]}>
        <Text variant="label" tone="neutral" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, paddingVertical: SPACING.xs },
  pill: { paddingHorizontal: 14, paddingVertical: SPACING.sm, borderRadius: RADII.full },
});
