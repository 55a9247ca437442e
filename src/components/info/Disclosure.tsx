import type { ReactNode } from 'react';
import { Card, Divider, Icon, IconTile, ListRow, type IconName } from '../ui';

interface DisclosureProps {
  title: string;
  icon?: IconName;
  isExpanded: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A card that shows its children while it is expanded. */
export function Disclosure({ title, icon, isExpanded, onToggle, children }: DisclosureProps): ReactNode {
  return (
    <Card isPadded={false}>
      <ListRow
        title={title}
        titleVariant="bodyStrong"
        aria-expanded={isExpanded}
        leading={icon && <IconTile icon={icon} />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />}
        onPress={onToggle}
      />
      {isExpanded && (
        <>
          <Divider />
          {children}
        </>
      )}
    </Card>
  );
}
