/** `connected` means that a live message can reach the watch app, which is then on screen. */
export type WatchStatus = 'unsupported' | 'notPaired' | 'appNotInstalled' | 'unreachable' | 'connected';

export interface WatchListener {
  /** Called with the current status soon after the listener is added. The same status may repeat. */
  onStatus(status: WatchStatus): void;
  onMessage(text: string): void;
}

/** Carries the text of the protocol in `domain/watch`. It can lose, repeat and reorder messages. */
export interface WatchLink {
  /** Returns a function that removes `listener`. */
  addListener(listener: WatchListener): () => void;
  /** Sends a live message. Resolves with the watch's reply, or with null when there is none. */
  sendMessage(text: string): Promise<string | null>;
  /** Replaces the text that the system delivers when the watch app next runs. */
  updateContext(text: string): void;
}
