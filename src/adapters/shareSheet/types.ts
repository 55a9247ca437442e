export type ShareResult = 'completed' | 'cancelled';

export interface ShareSheet {
  /** Presents the system share sheet. Rejects when it cannot be shown or the target reports an error. */
  shareFile(fileUri: string, mimeType: string): Promise<ShareResult>;
}
