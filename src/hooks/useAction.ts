import { useState } from 'react';

import { useErrorMessage } from './useErrorMessage';

export interface Action {
  /** Runs `work`, and resolves to whether it succeeded. It never rejects. */
  run(work: () => Promise<unknown>): Promise<boolean>;
  isBusy: boolean;
  /** The translated cause of the last failure, until the next run. */
  errorMessage: string | null;
  clearError(): void;
}

/** The busy and error state of something that the user asked for. */
export function useAction(): Action {
  const getErrorMessage = useErrorMessage();
  const [runningCount, setRunningCount] = useState(0);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  async function runWork(work: () => Promise<unknown>): Promise<boolean> {
    setFailure(null);
    setRunningCount((count) => count + 1);
    let hasSucceeded = true;
    try {
      await work();
    } catch (error) {
      setFailure({ error });
      hasSucceeded = false;
    }
    setRunningCount((count) => count - 1);
    return hasSucceeded;
  }

  return {
    run: runWork,
    isBusy: runningCount > 0,
    errorMessage: failure && getErrorMessage(failure.error),
    clearError: () => setFailure(null),
  };
}
