import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ExportState {
  isRunning: boolean;
  /** From 0 to 1 while a slow export creates its files, otherwise null. */
  progress: number | null;
}

export function createExportStore(): StoreApi<ExportState> {
  return createStore<ExportState>(() => ({ isRunning: false, progress: null }));
}
