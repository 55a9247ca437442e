import type { LiveActivity, LiveActivityContent } from '../src/adapters/liveActivity/types';

export interface FakeLiveActivity extends LiveActivity {
  /** What the lock screen shows, or null. */
  getContent(): LiveActivityContent | null;
  /** Counts the calls of `start`, including refused ones. */
  getStartCount(): number;
  /** Whether `start` rejects, as when the user has turned live activities or notifications off. */
  setRefused(isRefused: boolean): void;
  /** Removes the activity, as the user or the system's 8 h limit does. */
  dismissActivity(): void;
  /** Calls `listener` when the content changes, and returns a function that removes it. */
  addContentListener(listener: () => void): () => void;
}

export function createFakeLiveActivity(): FakeLiveActivity {
  const listeners = new Set<() => void>();
  let content: LiveActivityContent | null = null;
  let startCount = 0;
  let isStartRefused = false;

  function setContent(nextContent: LiveActivityContent | null): void {
    content = nextContent;
    listeners.forEach((listener) => listener());
  }

  return {
    isVisible: () => content !== null,
    async start(nextContent) {
      startCount += 1;
      if (isStartRefused) throw new Error('The fake system refused the live activity');
      setContent(nextContent);
    },
    async update(nextContent) {
      if (content !== null) setContent({ ...nextContent, url: content.url });
    },
    async end() {
      setContent(null);
    },
    getContent: () => content,
    getStartCount: () => startCount,
    setRefused(isRefused) {
      isStartRefused = isRefused;
    },
    dismissActivity: () => setContent(null),
    addContentListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
