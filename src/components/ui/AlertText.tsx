import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

interface AlertTextProps {
  message: string;
}

/** An error message beside its control, announced to screen readers. */
export function AlertText({ message }: AlertTextProps): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" tone="ng">
      {message}
    </Text>
  );
}
