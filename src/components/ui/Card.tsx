import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING, type Tone } from '../../theme';

interface CardProps extends ViewProps {
  /** Colors the border. */
  tone?: Tone;
  /** False for a card whose children reach its edges, such as rows or a `Touchable`. */
  isPadded?: boolean;
}

export function Card({ tone, isPadded = true, style, ...viewProps }: CardProps): ReactNode {
  const { colors } = useTheme();
  const borderColor = tone ? colors[tone].border : colors.border;
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.lg, borderWidth: 1, overflow: 'hidden' },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
