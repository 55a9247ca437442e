import { createSqliteFile } from './sqliteFile';
import type { DatabaseFile } from './types';

/** Android, where the manifest turns backup off for the whole app. iOS uses index.ios.ts. */
export function createDeviceDatabase(): DatabaseFile {
  return createSqliteFile();
}
