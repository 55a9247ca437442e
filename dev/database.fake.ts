import type { DatabaseFile, SqlConnection } from '../src/adapters/database/types';

export type DatabaseFault = 'diskFull' | 'ioError' | 'cannotOpen';

export interface FakeDatabase extends DatabaseFile {
  /** 'diskFull' and 'ioError' fail every COMMIT until the fault is cleared. */
  setFault(fault: DatabaseFault | null): void;
  /** Calls `listener` before each statement. If it throws, the statement fails. */
  setStatementListener(listener: ((statement: string) => void) | null): void;
  /** Models a kill: no statement on the open connection settles from now on. */
  abandonConnection(): void;
}

const FAULT_MESSAGES: Record<DatabaseFault, string> = {
  diskFull: 'Error code 13: database or disk is full',
  ioError: 'Error code 10: disk I/O error',
  cannotOpen: 'Error code 14: unable to open database file',
};

/** Adds faults to a real SQLite `file`. */
export function createFakeDatabase(file: DatabaseFile): FakeDatabase {
  let fault: DatabaseFault | null = null;
  let statementListener: ((statement: string) => void) | null = null;
  let liveConnection: SqlConnection | null = null;

  function wrapConnection(connection: SqlConnection): SqlConnection {
    async function runStatement<Result>(statement: string, run: () => Promise<Result>): Promise<Result> {
      if (liveConnection === wrapper) statementListener?.(statement);
      if (liveConnection !== wrapper) return new Promise(() => undefined);
      if (fault !== null && statement === 'COMMIT') throw new Error(FAULT_MESSAGES[fault]);
      return run();
    }
    const wrapper: SqlConnection = {
      execAsync: (sql) => runStatement(sql, () => connection.execAsync(sql)),
      runAsync: (sql, parameters) => runStatement(sql, () => connection.runAsync(sql, parameters)),
      getAllAsync: (sql, parameters) => runStatement(sql, () => connection.getAllAsync(sql, parameters)),
    };
    return wrapper;
  }

  return {
    async openConnection() {
      if (fault === 'cannotOpen') throw new Error(FAULT_MESSAGES[fault]);
      liveConnection = wrapConnection(await file.openConnection());
      return liveConnection;
    },
    setFault(value) {
      fault = value;
    },
    setStatementListener(listener) {
      statementListener = listener;
    },
    abandonConnection() {
      liveConnection = null;
    },
  };
}
