export { applyFrame, LOCK_TIMEOUT_MS, UNLOCKED_STATE, type LtcLock } from './lock';
export { getExpectedLtcRate } from './rates';
export { createLtcReference } from './reference';
export {
  applyLevel,
  CLIPPING_DBFS,
  createLevelHistory,
  getSignalState,
  MIN_USABLE_DBFS,
  type SignalState,
} from './signalState';
export type { LtcFrame, LtcRate } from './types';
