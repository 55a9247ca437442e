import { useState, type ReactNode } from 'react';
import { ActionSheet, ListRow, type IconName } from '../ui';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  /** Explains the setting in the sheet. */
  hint?: string;
  values: readonly Value[];
  value: Value;
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A setting that shows its value, and opens a sheet of the alternatives. */
export function ChoiceRow<Value>({
  icon,
  title,
  hint,
  values,
  value,
  formatValue,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const actions = values.map((candidate) => ({
    label: formatValue(candidate),
    isSelected: candidate === value,
    onPress() {
      setIsOpen(false);
      onChange(candidate);
    },
  }));
  return (
    <>
      <ListRow icon={icon} title={title} value={formatValue(value)} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isVisible={isOpen}
        title={title}
        message={hint}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
