import type { DatabaseFile } from '../adapters/database/types';
import { AppError, hasErrorCode } from '../domain/errors';
import { createDatabase, type Database } from './database';
import { LOG_TABLES_SQL } from './schema/logTables';
import { STATE_TABLES_SQL } from './schema/stateTables';
import { WATCH_TABLES_SQL } from './schema/watchTables';

/** Entry N takes the schema from version N to N + 1. A released entry never changes: append a new one. */
export const MIGRATIONS = [LOG_TABLES_SQL + STATE_TABLES_SQL + WATCH_TABLES_SQL];

async function readSchemaVersion(database: Database): Promise<number> {
  const row = await database.read((sql) => sql.getFirst<{ user_version: number }>('PRAGMA user_version'));
  return row?.user_version ?? 0;
}

async function migrateDatabase(database: Database): Promise<void> {
  const storedVersion = await readSchemaVersion(database);
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version is ${storedVersion}; this build supports up to ${MIGRATIONS.length}`,
    );
  }
  await database.read((sql) =>
    sql.execute('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;'),
  );
  for (const [version, migration] of MIGRATIONS.entries()) {
    if (version < storedVersion) continue;
    await database.transact((sql) => sql.execute(`${migration} PRAGMA user_version = ${version + 1};`));
  }
}

/** Opens and migrates the database. A file that cannot be used is left as it is. */
export async function openDatabase(file: DatabaseFile): Promise<Database> {
  try {
    const database = createDatabase(await file.openConnection());
    await migrateDatabase(database);
    return database;
  } catch (cause) {
    if (hasErrorCode(cause, 'databaseTooNew') || hasErrorCode(cause, 'diskFull')) throw cause;
    throw new AppError('databaseUnavailable', `The database did not open: ${String(cause)}`, {}, { cause });
  }
}
