import { readFileSync } from 'node:fs';
import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseFile, SqlConnection, SqlValue } from '../../src/adapters/database/types';

const sqlJs = initSqlJs({
  wasmBinary: new Uint8Array(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'))).buffer,
});

export interface MemoryDatabase extends DatabaseFile {
  /** Reads directly, past the app's queue and the injected faults. */
  queryRows<Row = Record<string, SqlValue>>(sql: string, parameters?: SqlValue[]): Row[];
  /** Frees the WebAssembly memory. */
  close(): void;
}

function queryRows<Row>(database: Database, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  const rows: Row[] = [];
  try {
    while (statement.step()) rows.push(statement.getAsObject() as Row);
  } finally {
    statement.free();
  }
  return rows;
}

/** Real SQLite in memory. `initialSql` stands for what an earlier version left in the file. */
export async function createMemoryDatabase(initialSql = ''): Promise<MemoryDatabase> {
  const database = new (await sqlJs).Database();
  database.exec(initialSql);

  const connection: SqlConnection = {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      return { changes: database.run(sql, parameters).getRowsModified() };
    },
    getAllAsync: async (sql, parameters) => queryRows(database, sql, parameters),
  };

  return {
    async openConnection() {
      // A new connection sees no uncommitted work of a killed process, and has foreign keys off.
      database.exec('SAVEPOINT reopen; ROLLBACK; PRAGMA foreign_keys = OFF;');
      return connection;
    },
    queryRows: (sql, parameters = []) => queryRows(database, sql, parameters),
    close: () => database.close(),
  };
}
