import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_MAX_FONT_SCALE, SPACING } from '../../theme';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the trailing edge. */
  detail?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, trailing, style }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="overline" tone="secondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {title}
      </Text>
      {detail ? (
        <Text
          variant="caption"
          tone="secondary"
          align="right"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={styles.detail}
        >
          {detail}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  detail: { flexShrink: 1 },
});
