export interface ExportFiles {
  /** Writes a temporary file, text as UTF-8, and returns its URI. It never replaces an earlier file. */
  writeFile(fileName: string, content: string | Uint8Array): Promise<string>;
  /** A share target may read its file late, so the app calls this only at launch. */
  deleteAllFiles(): Promise<void>;
}
