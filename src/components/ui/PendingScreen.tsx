import type { ReactNode } from 'react';
import type { Query } from '../../hooks/useQuery';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

interface PendingScreenProps {
  header: ReactNode;
  query: Query<unknown>;
  canGoHome?: boolean;
}

/** Stands in for a screen whose query is loading or has failed. */
export function PendingScreen({ header, query, canGoHome }: PendingScreenProps): ReactNode {
  return (
    <Screen header={header}>
      {query.status === 'failed' ? (
        <ErrorState error={query.error} onRetry={query.retry} canGoHome={canGoHome} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
