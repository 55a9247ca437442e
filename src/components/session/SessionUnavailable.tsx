import type { ReactNode } from 'react';

import { ErrorState, LoadingState, Screen, ScreenHeader } from '../ui';

interface SessionUnavailableProps {
  /** Null while the session is still opening. */
  failure: { error: unknown } | null;
  onRetry: () => void;
}

export function SessionUnavailable({ failure, onRetry }: SessionUnavailableProps): ReactNode {
  return (
    <Screen header={<ScreenHeader fallbackHref="/" />}>
      {failure ? <ErrorState error={failure.error} onRetry={onRetry} /> : <LoadingState />}
    </Screen>
  );
}
