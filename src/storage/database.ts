import type { SqlConnection, SqlValue } from '../adapters/database/types';
import { AppError } from '../domain/errors';

/** Runs statements. Each failure is an `AppError` with the code 'diskFull' or 'storageFailed'. */
export interface Sql {
  /** Runs one or more statements that have no parameters. */
  execute(statements: string): Promise<void>;
  /** Returns the number of changed rows. */
  run(statement: string, parameters?: SqlValue[]): Promise<number>;
  getAll<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(statement: string, parameters?: SqlValue[]): Promise<Row | null>;
}

/** `work` has the connection to itself until it settles, so it must not call the queue again. */
export type RunQueued = <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;

export interface Database {
  read: RunQueued;
  /** Commits `work` as a whole, or rolls it back and rejects. */
  transact: RunQueued;
}

function throwStorageError(cause: unknown): never {
  const message = String(cause);
  const code = /disk is full|SQLITE_FULL/i.test(message) ? 'diskFull' : 'storageFailed';
  throw new AppError(code, `SQLite statement failed: ${message}`, {}, { cause });
}

function createSql(connection: SqlConnection): Sql {
  function getAll<Row>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return connection.getAllAsync<Row>(statement, parameters).catch(throwStorageError);
  }

  return {
    execute: (statements) => connection.execAsync(statements).catch(throwStorageError),
    run: (statement, parameters = []) =>
      connection.runAsync(statement, parameters).then((result) => result.changes, throwStorageError),
    getAll,
    async getFirst<Row>(statement: string, parameters?: SqlValue[]) {
      const rows = await getAll<Row>(statement, parameters);
      return rows[0] ?? null;
    },
  };
}

/**
 * Puts one queue in front of `connection`. expo-sqlite's own transaction helpers are unsafe here:
 * overlapping calls roll each other back, and the exclusive variant has foreign keys off.
 */
export function createDatabase(connection: SqlConnection): Database {
  const sql = createSql(connection);
  let queueTail: Promise<unknown> = Promise.resolve();

  const enqueue: RunQueued = (work) => {
    const result = queueTail.then(() => work(sql));
    queueTail = result.catch(() => undefined);
    return result;
  };

  const transact: RunQueued = (work) =>
    enqueue(async () => {
      try {
        await sql.execute('BEGIN IMMEDIATE');
        const result = await work(sql);
        await sql.execute('COMMIT');
        return result;
      } catch (error) {
        // After some errors, such as a full disk, SQLite has rolled back already and ROLLBACK fails.
        await sql.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });

  return { read: enqueue, transact };
}
