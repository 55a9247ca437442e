import { defaultDatabaseDirectory } from 'expo-sqlite';

import { backupExclusion } from '../../../modules/backup-exclusion';
import { createSqliteFile } from './sqliteFile';
import type { DatabaseFile } from './types';

export function createDeviceDatabase(): DatabaseFile {
  const sqliteFile = createSqliteFile(defaultDatabaseDirectory);
  return {
    async openConnection() {
      // The directory, so that the write-ahead log is excluded too.
      await backupExclusion.excludeDirectory(defaultDatabaseDirectory);
      return sqliteFile.openConnection();
    },
  };
}
