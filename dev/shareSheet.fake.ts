import type { ExportFiles } from '../src/adapters/exportFiles/types';
import type { ShareResult, ShareSheet } from '../src/adapters/shareSheet/types';

export interface SharedFile {
  fileName: string;
  content: string | Uint8Array;
  mimeType: string;
}

/** 'pending' leaves the sheet open until `settlePendingShare`. */
export type FakeShareOutcome = ShareResult | 'failed' | 'pending';

export interface FakeExportFiles extends ExportFiles {
  filesByUri: Map<string, Omit<SharedFile, 'mimeType'>>;
  setIsDiskFull(isDiskFull: boolean): void;
}

export interface FakeShareSheet extends ShareSheet {
  /** The files of completed shares, oldest first. */
  sharedFiles: SharedFile[];
  setOutcome(outcome: FakeShareOutcome): void;
  settlePendingShare(result: ShareResult): void;
}

export function createFakeExportFiles(): FakeExportFiles {
  const filesByUri: FakeExportFiles['filesByUri'] = new Map();
  let isDiskFull = false;
  return {
    filesByUri,
    async writeFile(fileName, content) {
      if (isDiskFull) throw new Error('ENOSPC: No space left on device');
      const fileUri = `memory://exports/${filesByUri.size}/${fileName}`;
      filesByUri.set(fileUri, { fileName, content });
      return fileUri;
    },
    async deleteAllFiles() {
      filesByUri.clear();
    },
    setIsDiskFull(value) {
      isDiskFull = value;
    },
  };
}

export function createFakeShareSheet(
  exportFiles: FakeExportFiles,
  onShared?: (file: SharedFile) => void,
): FakeShareSheet {
  const sharedFiles: SharedFile[] = [];
  let outcome: FakeShareOutcome = 'completed';
  let resolvePendingShare: ((result: ShareResult) => void) | undefined;

  async function waitForResult(): Promise<ShareResult> {
    if (outcome === 'failed') throw new Error('The share target reported an error');
    if (outcome !== 'pending') return outcome;
    return new Promise((resolve) => {
      resolvePendingShare = resolve;
    });
  }

  return {
    sharedFiles,
    async shareFile(fileUri, mimeType) {
      const file = exportFiles.filesByUri.get(fileUri);
      if (file === undefined) throw new Error(`No file exists at fileUri "${fileUri}"`);
      const result = await waitForResult();
      if (result === 'completed') {
        sharedFiles.push({ ...file, mimeType });
        onShared?.({ ...file, mimeType });
      }
      return result;
    },
    setOutcome(value) {
      outcome = value;
    },
    settlePendingShare: (result) => resolvePendingShare?.(result),
  };
}
