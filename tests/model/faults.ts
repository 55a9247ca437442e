import type { Shoot } from './shoot';

const INJECTED_MESSAGE = 'Injected statement failure';

/** A transaction has about 10 to 30 statements, and a step can cause several. */
const MAX_STATEMENT_INDEX = 24;

/** Reports `error` unless the test injected it. A violated constraint is a storage error too. */
export function checkError(shoot: Shoot, error: unknown): void {
  const message = String(error);
  const isInjected = message.includes(INJECTED_MESSAGE) || message.includes('disk is full');
  if (isInjected) shoot.history.push('failed');
  else shoot.problems.push(`Unexpected rejection: ${message}`);
}

/** Calls `updateModel` only if the app confirms `operation`. After a failure or a kill, nothing may change. */
export function trackOperation<Result>(
  shoot: Shoot,
  description: string,
  operation: Promise<Result>,
  updateModel: (result: Result) => void,
): void {
  shoot.history.push(description);
  operation.then(updateModel).catch((error) => checkError(shoot, error));
}

/** Failed taps and unstored locks live in memory only. */
export function killApp(shoot: Shoot): void {
  shoot.app.kill();
  shoot.isKilled = true;
  shoot.failedTaps.clear();
  shoot.undoCorrection = null;
  for (const camera of shoot.sessions.flatMap((session) => session.cameras)) {
    camera.sources = camera.sources.filter((source) => source.isStored);
  }
}

/** Fails one of the next statements, or kills the app before it. */
export function scheduleFault(shoot: Shoot): void {
  const isKill = shoot.random.pickBoolean(0.4);
  let remainingCount = shoot.random.pickInteger(0, MAX_STATEMENT_INDEX);
  shoot.app.adapters.database.setStatementListener((statement) => {
    // SQLite's ROLLBACK fails only when no transaction is open.
    if (statement === 'ROLLBACK' || remainingCount-- > 0) return;
    cancelFault(shoot);
    const statementStart = statement.replace(/\s+/g, ' ').slice(0, 40);
    shoot.history.push(`${isKill ? 'kill before' : 'error at'} "${statementStart}"`);
    if (isKill) killApp(shoot);
    else throw new Error(INJECTED_MESSAGE);
  });
}

export function cancelFault(shoot: Shoot): void {
  shoot.app.adapters.database.setStatementListener(null);
}
