import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CONTROL_MAX_FONT_SCALE, MIN_TARGET_SIZE, RADII, SPACING } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wraps the options into a grid. By default they share one row. */
  columnCount?: number;
  role?: 'radiogroup' | 'tablist';
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columnCount = options.length,
  role = 'radiogroup',
  isDisabled,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  // Rounded down, because widths that sum to slightly over 100% would wrap.
  const segmentWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View
      role={role}
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'accent' : 'secondary';
        const roleProps =
          role === 'tablist'
            ? ({ role: 'tab', 'aria-selected': isSelected } as const)
            : ({ role: 'radio', 'aria-checked': isSelected } as const);
        return (
          <Touchable
            key={option.value}
            {...roleProps}
            aria-label={option.accessibilityLabel ?? option.label}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isDisabled && isSelected && styles.fixedValue, { width: segmentWidth }]}
          >
            <View style={[styles.highlight, isSelected && { backgroundColor: colors.accent.tint }]}>
              {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
              <Text
                variant="label"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: RADII.md, borderWidth: 1 },
  segment: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, padding: 2 },
  // A disabled control still has to show its value.
  fixedValue: { opacity: 1 },
  highlight: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.sm,
  },
  label: { flexShrink: 1 },
});
