export interface Lifecycle {
  /** False only in the background. A system dialog over the app still counts as foreground. */
  isForeground(): boolean;
  /** Calls `listener` on each change, and returns a function that removes it. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
}
