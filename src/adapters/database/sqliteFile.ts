import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from './types';

const DATABASE_NAME = 'circletake.db';

/** `directory` defaults to expo-sqlite's own. */
export function createSqliteFile(directory?: string): DatabaseFile {
  return { openConnection: () => openDatabaseAsync(DATABASE_NAME, {}, directory) };
}
