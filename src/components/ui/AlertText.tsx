import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text, type TextProps } from './Text';

interface AlertTextProps extends Pick<TextProps, 'align'> {
  message: string;
}

/** An error message beside its control, announced to screen readers. */
export function AlertText({ message, align }: AlertTextProps): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" tone="ng" align={align}>
      {message}
    </Text>
  );
}
