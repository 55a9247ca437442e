import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'value' | 'isDisabled'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      titleVariant="bodyStrong"
      hasChevron={false}
      leading={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={22}
          tone={isChecked ? 'accent' : 'secondary'}
        />
      }
      onPress={() => onChange(!isChecked)}
    />
  );
}
