import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorState, Screen } from '../components/ui';

interface ErrorScreenProps {
  error: unknown;
  /** Renders the routes again. */
  retry: () => Promise<void>;
}

/** Replaces the routes after one of them throws while rendering. */
export function ErrorScreen({ error, retry }: ErrorScreenProps): ReactNode {
  async function handleGoHome(): Promise<void> {
    await retry();
    router.replace('/');
  }

  return (
    <Screen>
      <ErrorState error={error} onRetry={retry} onGoHome={handleGoHome} />
    </Screen>
  );
}
