import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Services } from '../services';
import { useServices } from './useServices';

type QueryOutcome<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'ready'; data: Data }
  | { status: 'failed'; data?: undefined; error: unknown };

export type Query<Data> = QueryOutcome<Data> & { retry(): void };

/**
 * Reads from the services when the screen gains focus, and after each commit while it has focus.
 * A hidden screen reads nothing, so it never slows marking down. `key` identifies what `load` reads.
 */
export function useQuery<Data>(
  key: string,
  load: (services: Services) => Promise<Data>,
  { reloadsOnCommit = true } = {},
): Query<Data> {
  const services = useServices();
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ key: string; outcome: QueryOutcome<Data> } | null>(null);
  const loadData = useEffectEvent(() => load(services));

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    function refreshData(): void {
      loadData().then(
        (data) => isCurrent && setResult({ key, outcome: { status: 'ready', data } }),
        (error: unknown) => isCurrent && setResult({ key, outcome: { status: 'failed', error } }),
      );
    }
    refreshData();
    const unsubscribe = reloadsOnCommit ? services.stores.session.subscribe(refreshData) : undefined;
    return () => {
      isCurrent = false;
      unsubscribe?.();
    };
  }, [services, key, isFocused, attemptCount, reloadsOnCommit]);

  const outcome: QueryOutcome<Data> = result?.key === key ? result.outcome : { status: 'loading' };
  return { ...outcome, retry: () => setAttemptCount((count) => count + 1) };
}
