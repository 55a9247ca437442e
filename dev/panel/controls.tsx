import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, SectionHeader, SegmentedControl, Text } from '../../src/components/ui';
import { SPACING } from '../../src/theme';
import type { FakeAdapters } from '../fakeAdapters';

export interface ControlsProps {
  fakes: FakeAdapters;
}

const MAX_COLUMN_COUNT = 3;

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

interface PanelChoiceProps<Value> {
  label: string;
  /** Option values with their labels. The first is the fake's initial state. */
  options: readonly (readonly [Value, string])[];
  onChange: (value: Value) => void;
}

export function PanelChoice<Value>({ label, options, onChange }: PanelChoiceProps<Value>): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState(0);

  function handleChange(index: number): void {
    const option = options[index];
    setSelectedIndex(index);
    if (option) onChange(option[0]);
  }

  return (
    <View style={styles.choice}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={options.map(([, optionLabel], index) => ({ value: index, label: optionLabel }))}
        value={selectedIndex}
        onChange={handleChange}
        columnCount={options.length === 4 ? 2 : Math.min(options.length, MAX_COLUMN_COUNT)}
      />
    </View>
  );
}

export function PanelButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return <Button label={label} variant="secondary" size="small" onPress={onPress} />;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  choice: { gap: SPACING.xs },
});
